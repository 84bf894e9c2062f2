import { DATABASE_URL, getPorts, PORT_OFFSET } from './environment';

/** The journeys have their own ports and database, so they can run beside `npm run dev`. */
export const E2E_PORT_OFFSET = PORT_OFFSET + 10;
export const E2E_PORTS = getPorts(E2E_PORT_OFFSET);

const databaseUrl = new URL(DATABASE_URL);
databaseUrl.pathname += '_e2e';

export const E2E_DATABASE_URL = databaseUrl.href;
export const E2E_DATABASE_NAME = databaseUrl.pathname.slice(1);
