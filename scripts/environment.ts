import { execFileSync, spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');

const environmentFile = path.join(ROOT_DIRECTORY, '.env');
if (existsSync(environmentFile)) process.loadEnvFile(environmentFile);

export const DATABASE_URL = process.env.DATABASE_URL ?? 'postgres://postgres@127.0.0.1:5432/gaugewalk';
export const PORT_OFFSET = Number(process.env.PORT_OFFSET ?? 0);

export type Ports = {
  api: number;
  app: number;
  opcua: number;
  mqtt: number;
  modbus: number;
  simulatorControl: number;
};

/** The simulator's ports match server/dev/ports.py. */
export function getPorts(offset: number): Ports {
  return {
    api: 8000 + offset,
    app: 8081 + offset,
    opcua: 4840 + offset,
    mqtt: 1884 + offset,
    modbus: 5020 + offset,
    simulatorControl: 4841 + offset,
  };
}

export function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

/** Returns the interpreter of the server's Poetry environment. */
export function findPython(): string {
  try {
    return execFileSync('poetry', ['env', 'info', '--executable'], {
      cwd: SERVER_DIRECTORY,
      encoding: 'utf8',
    }).trim();
  } catch {
    return exitWithMessage(
      'The server has no environment: install Poetry and run `poetry -C server install`.',
    );
  }
}

/** Runs a Django command under the development settings, and exits if it fails. */
export function runManagementCommand(
  commandArguments: string[],
  environment: Record<string, string> = {},
): void {
  const { status } = spawnSync(
    findPython(),
    [path.join(SERVER_DIRECTORY, 'manage.py'), ...commandArguments],
    {
      stdio: 'inherit',
      env: { ...process.env, DJANGO_SETTINGS_MODULE: 'dev.settings', ...environment },
    },
  );
  if (status !== 0) process.exit(status ?? 1);
}
