import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { expect } from '@playwright/test';

import { E2E_DATABASE_NAME, E2E_PORTS } from '../../scripts/e2e-stack';
import { SERVER_DIRECTORY } from '../../scripts/environment';

const OUTPUT_DIRECTORY = path.join(SERVER_DIRECTORY, 'var', E2E_DATABASE_NAME);

export const OPCUA_ENDPOINT = `opc.tcp://127.0.0.1:${E2E_PORTS.opcua}`;

export async function setSignal(name, value, quality = 'good') {
  const url = `http://127.0.0.1:${E2E_PORTS.simulatorControl}/signals/${name}`;
  // The simulator can start later than the API, which is all that Playwright waits for.
  await expect(() => fetch(url)).toPass({ timeout: 60_000 });
  const response = await fetch(url, { method: 'PUT', body: JSON.stringify({ values: [value], quality }) });
  if (!response.ok) throw new Error(await response.text());
}

/** Connects the simulator to the organization of `admin`, and imports one signal. */
export async function importSignal(admin, signalName, tag = {}) {
  const source = await admin.post('/datasources', {
    name: 'PLC',
    kind: 'opcua',
    endpoint: OPCUA_ENDPOINT,
    security_mode: 'none',
  });
  const definition = { node_id: `ns=2;s=${signalName}`, name: signalName, data_type: 'number', ...tag };
  return (await admin.post(`/datasources/${source.id}/tags`, { tags: [definition] })).tags[0];
}

export function getPushes(user) {
  const filePath = path.join(OUTPUT_DIRECTORY, 'pushes.jsonl');
  const lines = existsSync(filePath) ? readFileSync(filePath, 'utf8').trim().split('\n') : [];
  return lines.map((line) => JSON.parse(line)).filter((push) => push.user_id === user.id);
}

/** Returns the raw messages that the SMTP sink has received for `address`. */
export function getEmails(address) {
  const directory = path.join(OUTPUT_DIRECTORY, 'mail');
  const names = existsSync(directory) ? readdirSync(directory).sort() : [];
  return names
    .map((name) => readFileSync(path.join(directory, name), 'utf8'))
    .filter((text) => text.includes(address));
}
