import { execFileSync } from 'node:child_process';
import { cpSync, mkdirSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from './environment';

const PROJECT_FILES = ['package.json', 'app.config.ts', 'react-native.config.js', 'assets', 'plugins'];

export type NativeProject = { androidManifest: string; readFile(relativePath: string): string };

/** Runs `expo prebuild` on a copy of the project, so that a developer's own native projects stay as they are. */
export function prebuildCopy(name: string, environment: Record<string, string> = {}): NativeProject {
  const projectDirectory = path.join(ROOT_DIRECTORY, 'build', `prebuild-${name}`);
  rmSync(projectDirectory, { recursive: true, force: true });
  mkdirSync(projectDirectory, { recursive: true });
  for (const fileName of readdirSync(ROOT_DIRECTORY).filter((entry) => PROJECT_FILES.includes(entry))) {
    cpSync(path.join(ROOT_DIRECTORY, fileName), path.join(projectDirectory, fileName), { recursive: true });
  }
  symlinkSync(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(projectDirectory, 'node_modules'));
  execFileSync('expo', ['prebuild', '--no-install'], {
    cwd: projectDirectory,
    stdio: 'inherit',
    env: { ...process.env, EXPO_NO_GIT_STATUS: '1', ...environment },
  });

  const readFile = (relativePath: string) => readFileSync(path.join(projectDirectory, relativePath), 'utf8');
  return { androidManifest: readFile('android/app/src/main/AndroidManifest.xml'), readFile };
}
