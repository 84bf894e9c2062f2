// Serves the output of `npm run build:preview` and a server with a fresh demo plant.
import { createServer } from 'node:http';
import path from 'node:path';

import serveFiles from 'serve-handler';

import { E2E_DATABASE_URL, E2E_PORT_OFFSET, E2E_PORTS } from './e2e-stack';
import { ROOT_DIRECTORY, runManagementCommand } from './environment';
import { getServerCommands, runTogether } from './server-processes';

runManagementCommand(['prepare_database', '--reset'], {
  DATABASE_URL: E2E_DATABASE_URL,
  PORT_OFFSET: String(E2E_PORT_OFFSET),
});

const options = {
  public: path.join(ROOT_DIRECTORY, 'dev/build'),
  rewrites: [{ source: '**', destination: '/index.html' }],
};
createServer((request, response) => serveFiles(request, response, options)).listen(
  E2E_PORTS.app,
  '127.0.0.1',
);

runTogether(
  getServerCommands({ databaseUrl: E2E_DATABASE_URL, portOffset: E2E_PORT_OFFSET, host: '127.0.0.1' }),
);
