import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import {
  DATABASE_URL,
  exitWithMessage,
  getPorts,
  PORT_OFFSET,
  ROOT_DIRECTORY,
  runManagementCommand,
} from './environment';
import { getServerCommands, runTogether } from './server-processes';

const { values: options } = parseArgs({
  options: { lan: { type: 'boolean' }, 'production-entry': { type: 'boolean' } },
});

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  const address = addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
  return address ?? exitWithMessage('This computer has no network address that a phone could reach.');
}

const ports = getPorts(PORT_OFFSET);
const host = options.lan ? findLanAddress() : '127.0.0.1';
const serverUrl = `http://${host}:${ports.api}`;
const appUrl = `http://${options.lan ? host : 'localhost'}:${ports.app}`;

runManagementCommand(['prepare_database']);

console.log(`
Gaugewalk
  App      ${appUrl}  (${options.lan ? 'enter it in a development build' : 'open it in Chromium'})
  Server   ${serverUrl}
  Plant    opc.tcp://127.0.0.1:${ports.opcua}
  Logins   admin@plant.example, also manager@, tech@, trainee@ and contractor@; password gaugewalk-demo
  Alarm    npm run manage set_signal P101.BearingTemperature 85
`);
if (options.lan) {
  console.log(
    `Anyone on this network can reach the server and the app's source over plain HTTP, and use the test logins.\n`,
  );
}

runTogether([
  ...getServerCommands({ databaseUrl: DATABASE_URL, portOffset: PORT_OFFSET, host }),
  {
    name: 'app',
    command: `expo start ${options['production-entry'] ? '.' : 'dev'} --dev-client --port ${ports.app} --host ${options.lan ? 'lan' : 'localhost'}`,
    cwd: ROOT_DIRECTORY,
    env: { EXPO_PUBLIC_SERVER_URL: serverUrl },
  },
]);
