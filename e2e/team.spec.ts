import { createAdmin, createEmail, createTeammate, PASSWORD } from './support/api';
import { expect, findButton, findInput, findText, openApp, test } from './support/fixtures';
import { getEmails } from './support/plant';

function confirmDialog(page, label) {
  return findButton(page.getByRole('dialog'), label).click();
}

test('an admin invites by e-mail, then revokes the invite', async ({ page }) => {
  const email = createEmail();
  await openApp(page, await createAdmin(), '/team');

  await findButton(page, 'Invite someone').click();
  await findInput(page, 'E-mail (optional)').fill(email);
  await findButton(page, 'Send invite').click();
  await expect.poll(() => getEmails(email)).toHaveLength(1);
  await findButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Invites' }).click();
  await findButton(page, 'Revoke').click();
  await confirmDialog(page, 'Revoke');

  await expect(findText(page, 'No pending invites')).toBeVisible();
});

test('deactivation signs the user out and shows the work that they leave behind', async ({
  page,
  browser,
}) => {
  const admin = await createAdmin();
  const tech = await createTeammate(admin, 'tech', 'Musa Okafor');
  const steps = [{ type: 'instruction', text: 'Check the guard', required: true }];
  const procedure = await admin.post('/procedures', { title: 'Pump check', steps });
  await admin.post('/work-orders', {
    procedure_id: procedure.id,
    assignee_ids: [tech.user.id],
    due_at: new Date(),
  });
  const techPage = await browser.newPage();
  await openApp(techPage, tech);
  await findButton(techPage, 'My work orders: 1').waitFor();
  await openApp(page, admin, '/team');

  await findButton(page, /Musa Okafor/).click();
  await findText(page, 'Depends on Musa Okafor alone').waitFor();
  await findButton(page, 'Deactivate').click();
  await confirmDialog(page, 'Deactivate');

  await expect(findButton(techPage, 'Sign in')).toBeVisible();
  await expect(findText(page, 'Needs a person')).toBeVisible();
  await expect(findButton(page, /Pump check/)).toBeVisible();
  await techPage.close();
});

test('a role change appears in the audit log', async ({ page }) => {
  const admin = await createAdmin();
  const tech = await createTeammate(admin, 'tech', 'Musa Okafor');
  await openApp(page, admin, `/team/${tech.user.id}`);

  await findButton(page, 'Role: Technician').click();
  await page.getByRole('radio', { name: /^Manager/ }).click();
  await confirmDialog(page, 'Change role');
  await findButton(page, 'Role: Manager').waitFor();
  await findButton(page, 'Account history').click();

  await expect(findText(page, 'Technician → Manager')).toBeVisible();
});

test('a user deletes their account', async ({ page }) => {
  const tech = await createTeammate(await createAdmin(), 'tech', 'Musa Okafor');
  await openApp(page, tech, '/delete-account');

  await findInput(page, 'Password').fill(PASSWORD);
  await findButton(page, 'Delete account').click();
  await confirmDialog(page, 'Delete');

  await expect(findButton(page, 'Sign in')).toBeVisible();
  await expect(tech.get('/me')).rejects.toThrow('401');
});

test('a denied notification permission is explained in the inbox', async ({ page }) => {
  await page.addInitScript(() => localStorage.setItem('stand-in.notifications-denied', 'true'));

  await openApp(page, await createAdmin(), '/notifications');

  await expect(findText(page, 'Notifications are off')).toBeVisible();
  await expect(findButton(page, 'Open settings')).toBeVisible();
});
