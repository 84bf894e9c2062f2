import { expect, findButton, findInput, findText, openApp, test } from './support/fixtures';
import { importSignal, setSignal } from './support/plant';
import { createCrew, PRESSURE_STEP } from './support/work';

const SIGNAL_NAME = 'T2.Temperature';

test('a manager schedules a procedure, then pauses it', async ({ page }) => {
  const { admin } = await createCrew();
  await admin.post('/procedures', { title: 'Pump check', steps: [PRESSURE_STEP] });
  await openApp(page, admin, '/work');
  await findButton(page, 'Automatic work').click();
  await findButton(page, 'New trigger').first().click();

  await page.getByRole('tab', { name: 'Calendar' }).click();
  await findInput(page, 'Repeat every').fill('3');
  await page.getByRole('tab', { name: 'Months' }).click();
  await findButton(page, /^Procedure:/).click();
  await page.getByRole('radio', { name: /Pump check/ }).click();
  await findButton(page, /^Assigned to/).click();
  await page.getByRole('checkbox', { name: /Musa Okafor/ }).click();
  await findButton(page, 'Done').click();
  await findButton(page, 'Save trigger').click();
  await expect(findText(page, /^Next order .* 08:00$/)).toBeVisible();

  await findButton(page, /Every 3 months/).click();
  await page.getByRole('switch').click();
  await findButton(page, 'Save trigger').click();
  await expect(findText(page, /^Paused$/)).toBeVisible();
});

test('a technician raises an order from an alarm, and the next with one tap', async ({ page }) => {
  const { admin, worker } = await createCrew();
  await admin.post('/procedures', { title: 'Cool the tank', steps: [PRESSURE_STEP] });
  await setSignal(SIGNAL_NAME, 85);
  const device = await admin.post('/devices', { name: 'Tank T-9' });
  const tag = await importSignal(admin, SIGNAL_NAME, { device_id: device.id });
  const rule = { condition: 'gt', threshold: 80, deadband: 2, priority: 3, recipient_ids: [] };
  await admin.post('/alarms', { name: 'Tank hot', tag_id: tag.id, ...rule });
  await expect.poll(async () => (await admin.get('/alarm-events')).results).toHaveLength(1);
  const [event] = (await admin.get('/alarm-events')).results;
  const listOrders = async () => (await admin.get(`/work-orders?alarm_event_id=${event.id}`)).results;

  await openApp(page, worker, `/alarm-events/${event.id}`);
  await findButton(page, 'Take on the repair').click();
  await page.getByRole('radio', { name: /Cool the tank/ }).click();
  await expect(findButton(page, 'Start')).toBeVisible();
  await admin.post(`/work-orders/${(await listOrders())[0].id}/cancel`, {});

  await page.goto(`/alarm-events/${event.id}`);
  await findButton(page, 'Take on “Cool the tank”').click();
  await expect(findButton(page, 'Start')).toBeVisible();
  expect(await listOrders()).toMatchObject([
    { state: 'assigned', device_name: 'Tank T-9', assignees: [{ id: worker.user.id }] },
    { state: 'cancelled' },
  ]);
});
