// An MQTT broker on loopback, without persistence. It exits when its standard input closes.
// The argument is JSON: { port, tls?: { cert, key }, login?: { username, password }, deniedTopic? }.
import { createServer } from 'node:net';
import { createServer as createTlsServer } from 'node:tls';

import { Aedes } from 'aedes';

const { port, tls, login, deniedTopic } = JSON.parse(process.argv[2]);

const broker = await Aedes.createBroker({
  authenticate(client, username, password, done) {
    done(null, !login || (username === login.username && password?.toString() === login.password));
  },
  authorizeSubscribe(client, subscription, done) {
    done(null, subscription.topic === deniedTopic ? null : subscription);
  },
});
const server = tls ? createTlsServer(tls, broker.handle) : createServer(broker.handle);
server.listen(port, '127.0.0.1', () => console.log('ready'));

process.stdin.resume().on('end', () => process.exit());
