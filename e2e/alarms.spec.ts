import { createAdmin, createTeammate } from './support/api';
import { expect, findButton, findInput, findText, openApp, test } from './support/fixtures';
import { getPushes, importSignal, OPCUA_ENDPOINT, setSignal } from './support/plant';

const SIGNAL_NAME = 'P102.BearingTemperature';

/** Returns a technician who receives an alarm of `gt 80`, deadband 2, that has just triggered. */
async function triggerAlarm() {
  const admin = await createAdmin();
  const tech = await createTeammate(admin, 'tech', 'Musa Okafor');
  await setSignal(SIGNAL_NAME, 85);
  const tag = await importSignal(admin, SIGNAL_NAME, { unit: '°C' });
  const rule = { condition: 'gt', threshold: 80, deadband: 2, priority: 1 };
  await admin.post('/alarms', {
    name: 'Bearing hot',
    tag_id: tag.id,
    recipient_ids: [tech.user.id],
    ...rule,
  });
  await expect.poll(async () => (await tech.get('/home')).active_alarm_count).toBe(1);
  const [event] = (await tech.get('/alarm-events')).results;
  return { tech, eventPath: `/alarm-events/${event.id}` };
}

test('an admin connects a source and sets an alarm; a crossed limit pushes and shows it', async ({
  page,
}) => {
  const admin = await createAdmin();
  await setSignal(SIGNAL_NAME, 60);
  await openApp(page, admin);

  await findButton(page, /Connect a data source/).click();
  await findButton(page, 'Add data source').click();
  await findInput(page, 'Name').fill('Pump house PLC');
  await findInput(page, 'Address').fill(OPCUA_ENDPOINT);
  await findButton(page, 'Save').click();
  await findButton(page, 'Trust this certificate').click();
  await expect(findButton(page, 'Import tags')).toBeVisible();
  await findButton(page, 'Test connection').click();
  await expect(findText(page, 'Pump house PLC answers.')).toBeVisible();
  await findButton(page, 'Import tags').click();
  await findButton(page, /Pump P-102/).click();
  await page.getByRole('checkbox', { name: /Bearing temperature/ }).click();
  await findButton(page, 'Import 1 tag').click();
  await expect(findText(page, /^1 tag$/)).toBeVisible();

  await page.goto('/alarms');
  await findButton(page, 'New alarm').click();
  await findInput(page, 'Name').fill('Bearing hot');
  await findButton(page, /^Tag:/).click();
  await page.getByRole('radio', { name: /Bearing temperature/ }).click();
  await findInput(page, 'Limit').fill('80');
  await findInput(page, 'Deadband').fill('2');
  await findButton(page, /^Priority:/).click();
  await page.getByRole('radio', { name: /Critical/ }).click();
  await findButton(page, 'Save alarm').click();
  await expect(findText(page, 'Nothing needs attention')).toBeVisible();

  await setSignal(SIGNAL_NAME, 85);

  await expect(findText(page, 'Priority 1 · Bearing temperature · 85 °C')).toBeVisible();
  await expect(findText(page, /^Active for/)).toBeVisible();
  expect(getPushes(admin.user).map((push) => push.title)).toEqual(['Bearing hot']);
});

test('acknowledging records the user and time, and the event clears at the deadband', async ({ page }) => {
  const { tech, eventPath } = await triggerAlarm();
  await openApp(page, tech, eventPath);

  await findButton(page, 'Acknowledge').click();
  await expect(findText(page, /Acknowledged by Musa Okafor in \d+ s/)).toBeVisible();
  await setSignal(SIGNAL_NAME, 78.1);
  await expect(findText(page, '78.1 °C')).toBeVisible();
  await expect(findText(page, /^Active \d+ s/)).toBeVisible();
  await setSignal(SIGNAL_NAME, 78);

  await expect(findText(page, /^Cleared after/)).toBeVisible();
});

test('offline, a value shows its last-seen time and acknowledging is refused', async ({ page, context }) => {
  const { tech, eventPath } = await triggerAlarm();
  await openApp(page, tech, eventPath);
  await expect(findText(page, /^85 °C$/)).toBeVisible();

  await context.setOffline(true);
  await expect(findText(page, /^Offline · \d\d:\d\d$/)).toBeVisible();
  await findButton(page, 'Acknowledge').click();

  await expect(findText(page, 'Acknowledging needs a connection')).toBeVisible();
  expect((await tech.get(eventPath)).ack_at).toBeNull();
});

test('changes that were missed offline appear after reconnection', async ({ page, context }) => {
  const { tech, eventPath } = await triggerAlarm();
  await openApp(page, tech, eventPath);
  await expect(findText(page, /^85 °C$/)).toBeVisible();
  await context.setOffline(true);
  await expect(findText(page, /^Offline · /)).toBeVisible();
  await setSignal(SIGNAL_NAME, 70);
  await expect.poll(async () => (await tech.get(eventPath)).state).toBe('cleared');

  await context.setOffline(false);

  await expect(findText(page, /^Cleared after/)).toBeVisible();
  await expect(findText(page, /^70 °C$/)).toBeVisible();
});
