import { readFileSync } from 'node:fs';

import { E2E_PORTS } from '../scripts/e2e-stack';
import { createAdmin } from './support/api';
import { expect, findButton, findInput, findText, openApp, test } from './support/fixtures';
import { setSignal } from './support/plant';

const MODBUS_SOURCE = { name: 'Meter', kind: 'modbus', endpoint: `127.0.0.1:${E2E_PORTS.modbus}` };

async function addSource(page, protocol, port) {
  await page.getByRole('tab', { name: protocol }).click();
  await findInput(page, 'Name').fill('Line 2');
  await findInput(page, 'Address').fill(`127.0.0.1:${port}`);
  await findButton(page, 'Save').click();
}

async function chooseCsv(page, text) {
  const chooser = page.waitForEvent('filechooser');
  await findButton(page, /^Choose/).click();
  await (await chooser).setFiles({ name: 'tags.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
}

test('an admin corrects an MQTT source that fails, then imports a JSON field', async ({ page }) => {
  await setSignal('CT1.Conductivity', 1500);
  await openApp(page, await createAdmin(), '/source-editor');

  await addSource(page, 'MQTT', E2E_PORTS.mqtt);
  await expect(findText(page, /That port doesn’t speak TLS/)).toBeVisible();
  await findButton(page, 'More actions').click();
  await findButton(page, 'Edit data source').click();
  await page.getByRole('switch', { name: 'Encrypt with TLS' }).click();
  await findButton(page, 'Save').click();
  await findButton(page, 'Import tags').click();
  await page.getByRole('checkbox', { name: /^Conductivity value/ }).click();
  await findButton(page, 'Import 1 tag').click();

  await expect(findText(page, 'MQTT')).toBeVisible();
  await expect(findText(page, /^1500$/)).toBeVisible();
});

test('an admin finds the byte order of a Modbus register from its preview', async ({ page }) => {
  await setSignal('C1.Power', 85);
  await openApp(page, await createAdmin(), '/source-editor');

  await addSource(page, 'Modbus TCP', E2E_PORTS.modbus);
  await findButton(page, 'Import tags').click();
  await findButton(page, /^40005/).click();
  await findInput(page, 'Name').fill('Power');
  await findButton(page, /^Stored as:/).click();
  await page.getByRole('radio', { name: '32-bit float' }).click();
  await findInput(page, 'Multiply by').fill('0,1');
  await page.getByRole('radio', { name: /8\.5\u2069.*CDAB/ }).click();
  await findButton(page, 'Add tag').click();
  await expect(findText(page, '1 tag imported')).toBeVisible();
  await findButton(page, 'Back').click();

  await expect(findText(page, /^8\.5$/)).toBeVisible();
});

test('a tag at an address that the device lacks says so until it is corrected', async ({ page }) => {
  const admin = await createAdmin();
  const source = await admin.post('/datasources', MODBUS_SOURCE);
  const tags = [{ node_id: 'holding:900', name: 'Spare', data_type: 'number' }];
  await admin.post(`/datasources/${source.id}/tags`, { tags });
  await openApp(page, admin, `/sources/${source.id}`);

  await expect(findText(page, 'The source has no such address.')).toBeVisible();
  await findButton(page, 'Edit address').click();
  await findInput(page, 'Register number').fill('40101');
  await findButton(page, 'Save').click();

  await expect(findText(page, /^0$/)).toBeVisible();
  await expect(findText(page, 'The source has no such address.')).toBeHidden();
});

test('a CSV file is previewed, refused for one bad row, then imported and exported', async ({ page }) => {
  const admin = await createAdmin();
  await admin.post('/datasources', MODBUS_SOURCE);
  await openApp(page, admin, '/csv/tags');
  const header = 'Source;Node ID;Name;Scale\n';

  await chooseCsv(page, `${header}Meter;40001;Kühlwasser;0,1\nMeter;7;Flow;1\n`);
  await expect(findText(page, 'Row 3 · node_id')).toBeVisible();
  await chooseCsv(page, `${header}Meter;40001;Kühlwasser;0,1\n`);
  await findButton(page, 'Import 1 row').click();
  await expect(findText(page, '1 row imported')).toBeVisible();

  await page.goto('/csv/tags');
  const download = page.waitForEvent('download');
  await findButton(page, 'Export CSV').click();
  expect(readFileSync(await (await download).path(), 'utf8')).toContain(
    'Meter,holding:0?scale=0.1,Kühlwasser',
  );
});
