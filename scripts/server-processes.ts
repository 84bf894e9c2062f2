import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';

import { findPython, getPorts, SERVER_DIRECTORY } from './environment';

type ServerOptions = { databaseUrl: string; portOffset: number; host: string };

/** Returns every process of the server and the demo plant, under the development settings. */
export function getServerCommands({
  databaseUrl,
  portOffset,
  host,
}: ServerOptions): ConcurrentlyCommandInput[] {
  const python = findPython();
  const pythonArguments = {
    web: `-m uvicorn config.asgi:application --host ${host} --port ${getPorts(portOffset).api} --log-level warning`,
    collector: 'manage.py run_demo_collector',
    worker:
      '-m celery --quiet -A config worker --pool threads --concurrency 4 --without-mingle --without-gossip',
    beat: '-m celery --quiet -A config beat',
    plant: 'manage.py run_simulator',
    mail: 'manage.py run_smtp_sink',
  };
  const env = {
    DJANGO_SETTINGS_MODULE: 'dev.settings',
    DATABASE_URL: databaseUrl,
    PORT_OFFSET: String(portOffset),
  };
  return Object.entries(pythonArguments).map(([name, text]) => ({
    name,
    command: `"${python}" ${text}`,
    cwd: SERVER_DIRECTORY,
    env,
  }));
}

/** Runs `commands` until Ctrl-C or until one of them exits, which stops the others. */
export function runTogether(commands: ConcurrentlyCommandInput[]): void {
  const { result } = concurrently(commands, { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] });
  result.then(
    () => process.exit(0),
    () => process.exit(1),
  );
}
