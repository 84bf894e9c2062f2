import { createAdmin } from './support/api';
import { expect, findButton, findInput, findText, openApp, test } from './support/fixtures';
import { importSignal, setSignal } from './support/plant';

test('a device note reaches the timeline and the handover, which is shared with a group', async ({
  page,
}) => {
  const admin = await createAdmin();
  const device = await admin.post('/devices', { name: 'Mixer M-3' });
  await admin.post('/groups', { name: 'Day shift', member_ids: [admin.user.id] });
  await openApp(page, admin, `/devices/${device.id}`);

  await page.getByRole('tab', { name: 'Timeline' }).click();
  await findButton(page, 'Add a note').click();
  await findInput(page, 'Note').fill('The seal weeps.');
  await findButton(page, 'Save').click();
  await expect(findButton(page, 'Add a note')).toBeVisible();
  await expect(findText(page, 'The seal weeps.')).toBeVisible();
  await page.goto('/handover');
  await findButton(page, 'Share with a group').click();
  await findButton(page, 'Day shift').click();

  await expect(findInput(page, 'Message')).toHaveValue(/Notes \(1\)\n• Mixer M-3 · The seal weeps\./);
});

test('the most frequent alarm in a report opens its editor', async ({ page }) => {
  const admin = await createAdmin();
  await setSignal('T2.Temperature', 50);
  const tag = await importSignal(admin, 'T2.Temperature');
  await admin.post('/alarms', {
    name: 'Tank warm',
    tag_id: tag.id,
    condition: 'gt',
    threshold: 40,
    deadband: 1,
    priority: 4,
  });
  await expect.poll(async () => (await admin.get('/home')).active_alarm_count).toBe(1);
  await openApp(page, admin, '/reports');

  await findButton(page, /Tank warm/).click();

  await expect(findInput(page, 'Name')).toHaveValue('Tank warm');
});
