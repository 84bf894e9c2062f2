import { readFileSync } from 'node:fs';

import { createAdmin, getDemoAccount } from './support/api';
import { expect, findButton, findInput, findText, openApp, test } from './support/fixtures';
import { importSignal, setSignal } from './support/plant';

const SIGNAL_NAME = 'T2.Temperature';

/** Returns an admin who has one active priority 1 event for each of `names`. */
async function triggerAlarms(...names) {
  const admin = await createAdmin();
  await setSignal(SIGNAL_NAME, 85);
  const tag = await importSignal(admin, SIGNAL_NAME, { unit: '°C' });
  for (const name of names)
    await admin.post('/alarms', { name, tag_id: tag.id, condition: 'gt', threshold: 80, priority: 1 });
  await expect.poll(async () => (await admin.get('/home')).active_alarm_count).toBe(names.length);
  return admin;
}

async function readDownload(page, button) {
  const [download] = await Promise.all([page.waitForEvent('download'), button.click()]);
  return readFileSync(await download.path(), 'utf8');
}

test('the banner sounds on any screen and leads to an acknowledgement with a note', async ({ page }) => {
  const admin = await triggerAlarms('Tank hot');
  const soundStarted = page.waitForEvent('console', (message) => message.text() === 'Annunciator started');
  await openApp(page, admin, '/settings');
  await soundStarted;

  await findButton(page, /^Unacknowledged alarm: Tank hot/).click();
  await findInput(page, 'Note (optional)').fill('Opened the cooler');
  await findButton(page, 'Acknowledge').click();

  await expect(findText(page, /Acknowledged by Rana Khalil[^]*Opened the cooler/)).toBeVisible();
  await expect(findButton(page, /^Unacknowledged alarm/)).toBeHidden();
});

test('a shelved alarm moves to the shelved list, and returns when unshelved', async ({ page }) => {
  const admin = await triggerAlarms('Tank hot');
  await openApp(page, admin, '/alarms');
  await findButton(page, /^Unacknowledged alarm/).click();

  await findButton(page, 'Shelve').click();
  await findInput(page, 'Reason').fill('Probe is being replaced');
  await findButton(page, 'Shelve alarm').click();
  await expect(findText(page, /^Shelved by Rana Khalil until/)).toBeVisible();
  await findButton(page, 'Back').click();
  await expect(findText(page, 'Nothing needs attention')).toBeVisible();
  await page.getByRole('tab', { name: 'Shelved 1' }).click();
  await findButton(page, 'Unshelve').click();

  await expect(findButton(page, /^Unacknowledged alarm: Tank hot/)).toBeVisible();
});

test('only the selected alarms are acknowledged together', async ({ page }) => {
  const admin = await triggerAlarms('First', 'Second', 'Third');
  await openApp(page, admin, '/alarms');

  await findButton(page, 'Acknowledge several').click();
  await page.getByRole('checkbox', { name: /Second/ }).click();
  await findButton(page, 'Acknowledge 2').click();

  await expect(findButton(page, /^Unacknowledged alarm: Second, priority 1, T2/)).toBeVisible();
  expect((await admin.get('/alarm-events?state=acknowledged')).results).toHaveLength(2);
});

test('the history is searched by note and exported', async ({ page }) => {
  await openApp(page, await getDemoAccount('tech'), '/alarms');
  await page.getByRole('tab', { name: 'History' }).click();
  await findButton(page, 'Search and filter').click();
  await findInput(page, 'Alarm, device, tag or note').fill('flushing');
  await expect(findText(page, 'Vibration high')).toBeHidden();
  await expect(findText(page, 'Tank level low')).toBeVisible();

  await findButton(page, 'More actions').click();
  const csv = await readDownload(page, findButton(page, 'Export history as CSV'));

  expect(csv.trim().split('\r\n').slice(1)).toEqual([expect.stringContaining('Tank level low')]);
});

test('the editor counts fewer triggers with a wider deadband', async ({ page }) => {
  const manager = await getDemoAccount('manager');
  const [tag] = (await manager.get('/tags?q=Steam pressure')).results;
  await openApp(page, manager, `/alarm-editor?tagId=${tag.id}`);
  await findInput(page, 'Limit').fill('9.5');
  await expect(findText(page, /^Would have triggered \d+ times$/)).toBeVisible();

  await findInput(page, 'Deadband').fill('5');

  await expect(findText(page, 'Would have triggered once')).toBeVisible();
});

test('a custom period of a tag is charted and exported', async ({ page }) => {
  const tech = await getDemoAccount('tech');
  const [tag] = (await tech.get('/tags?q=Steam pressure')).results;
  const day = await page.evaluate(() => new Date(Date.now() - 3 * 86_400_000).toLocaleDateString('sv'));
  await openApp(page, tech, `/tags/${tag.id}`);

  await page.getByRole('tab', { name: 'Custom' }).click();
  for (const [label, time] of [
    ['From', '10:00'],
    ['To', '11:00'],
  ]) {
    await findButton(page, new RegExp(`^${label}:`)).click();
    await findInput(page, label).fill(`${day} ${time}`);
    await findButton(page, 'Done').click();
    await expect(findButton(page, 'Done')).toBeHidden();
  }
  await findButton(page, 'Show').click();
  await expect(findText(page, /10:00 to .*11:00$/)).toBeVisible();
  await expect(page.getByRole('img', { name: /^Trend, between/ })).toBeVisible();
  const csv = await readDownload(page, findButton(page, 'Export this period as CSV'));

  // The demo history has a sample every 2 minutes.
  expect(csv.trim().split('\r\n').slice(1)).toHaveLength(30);
});

test('a shorter retention is saved only after a confirmation', async ({ page }) => {
  const admin = await createAdmin();
  await openApp(page, admin, '/history-storage');

  await page.getByRole('radio', { name: '90 days' }).click();
  await findButton(page, 'Delete older values').click();

  await expect(page.getByRole('radio', { name: '90 days' })).toBeChecked();
  expect((await admin.get('/history-storage')).retention_days).toBe(90);
});
