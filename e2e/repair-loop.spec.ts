import { spawn } from 'node:child_process';
import path from 'node:path';

import { E2E_DATABASE_URL, E2E_PORT_OFFSET } from '../scripts/e2e-stack';
import { findPython, SERVER_DIRECTORY } from '../scripts/environment';
import { getDemoAccount } from './support/api';
import { expect, findButton, findText, openApp, test } from './support/fixtures';
import { getEmails } from './support/plant';
import { enterReading, getResults } from './support/work';

let scenario;

test.beforeEach(() => {
  scenario = spawn(findPython(), [path.join(SERVER_DIRECTORY, 'manage.py'), 'overheat_bearing'], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      DJANGO_SETTINGS_MODULE: 'dev.settings',
      DATABASE_URL: E2E_DATABASE_URL,
      PORT_OFFSET: String(E2E_PORT_OFFSET),
    },
  });
});

test.afterEach(() => scenario.kill('SIGINT'));

test('an overheated bearing leads from its alarm through a verified repair to an invoice', async ({
  page,
  context,
}) => {
  test.slow();
  const [tech, manager] = await Promise.all([getDemoAccount('tech'), getDemoAccount('manager')]);
  const findOrder = async () => (await tech.get('/work-orders?state=open&q=overheated')).results[0];
  await expect.poll(findOrder, { timeout: 90_000 }).toBeDefined();
  const order = await findOrder();

  await test.step('the alarm leads to its automatic order', async () => {
    await openApp(page, tech, `/alarm-events/${order.alarm_event_id}`);
    await findButton(page, 'Acknowledge').click();
    await findButton(page, /Cool an overheated bearing.*0 of 3/).click();
    await expect(findButton(page, 'Start')).toBeVisible();
  });

  await test.step('navigation leads to the pump', async () => {
    await findButton(page, /^Navigate/).click();
    await expect(page.getByTestId('ar-arrow').first()).toBeVisible();
    await findButton(page, 'Simulator: walk').click();
    await expect(findText(page, 'You’re there')).toBeVisible({ timeout: 60_000 });
    await findButton(page, 'Arrived').click();
  });

  await test.step('the repair clears the alarm', async () => {
    await findButton(page, 'Start').click();
    await expect(findText(page, 'Sensor now')).toBeVisible();
    await expect(findText(page, /^\W*88\b/)).toBeVisible();
    await enterReading(page, '87');
    await findButton(page, 'Done, next').click();
    await expect
      .poll(() => tech.get(`/alarm-events/${order.alarm_event_id}`))
      .toMatchObject({ state: 'cleared', clear_reason: 'recovered' });
    await enterReading(page, '68');
    await expect(findText(page, /Bearing temperature high.* has cleared/)).toBeVisible();
    await findButton(page, 'Complete').click();
    await expect.poll(() => tech.get(`/work-orders/${order.id}`)).toMatchObject({ state: 'completed' });
    const [firstResult] = await getResults(tech, order);
    expect(firstResult).toMatchObject({ value: '87', sensor_value: 88, has_sensor_mismatch: false });
  });

  await test.step('the CSV files are e-mailed', async () => {
    const [address] = (await manager.get('/organization')).csv_emails;
    await expect.poll(() => getEmails(address).join()).toContain(`${order.reference}-step-results.csv`);
  });

  await test.step('the manager invoices it', async () => {
    const managerPage = await context.newPage();
    await page.evaluate(() => localStorage.clear());
    await page.close();
    await openApp(managerPage, manager, `/work-orders/${order.id}`);
    await findButton(managerPage, 'Invoice').click();
    await expect(findText(managerPage, /0\.25 h × .*85\.00/)).toBeVisible();
    await findButton(managerPage, 'Generate invoice').click();
    await expect(managerPage.getByTitle(/\.pdf$/)).toBeVisible();
  });
});
