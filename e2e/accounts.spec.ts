import { createAdmin, createEmail, PASSWORD } from './support/api';
import { expect, findButton, findInput, findText, openApp, readStoredText, test } from './support/fixtures';
import { getEmails } from './support/plant';

async function fillAccount(page, name) {
  await findInput(page, 'Your name').fill(name);
  await findInput(page, 'E-mail').fill(createEmail());
  await findInput(page, 'Password').fill(PASSWORD);
}

async function submitSignIn(page, email, password) {
  await findInput(page, 'E-mail').fill(email);
  await findInput(page, 'Password').fill(password);
  await findButton(page, 'Sign in').click();
}

test('a new user creates an organization, becomes its admin and sees zero counts', async ({ page }) => {
  await openApp(page);

  await findButton(page, 'Create an organization').click();
  await findInput(page, 'Organization name').fill('Northside Dairy');
  await fillAccount(page, 'Amal Haddad');
  await findButton(page, 'Create organization').click();

  for (const label of ['Active alarms', 'My work orders', 'Unread']) {
    await expect(findButton(page, `${label}: 0`)).toBeVisible();
  }
  await expect(findText(page, 'Set up your plant')).toBeVisible();
  await findButton(page, 'Profile and settings').click();
  await expect(findText(page, /^Admin$/)).toBeVisible();
});

test('a teammate joins with an invite code', async ({ page }) => {
  const { code } = await (await createAdmin()).post('/invites', { role: 'tech' });
  await openApp(page);

  await page.getByRole('tab', { name: 'Invite code' }).click();
  await findInput(page, 'Invite code').fill(code.toLowerCase());
  await fillAccount(page, 'Musa Okafor');
  await findButton(page, 'Join your team').click();

  await expect(findText(page, /^Good .*, Musa$/)).toBeVisible();
});

test('a wrong password is explained, and the input is kept', async ({ page }) => {
  const { user } = await createAdmin();
  await openApp(page);

  await submitSignIn(page, user.email, 'wrong');

  await expect(findText(page, 'That e-mail and password don’t match.')).toBeVisible();
  await expect(findInput(page, 'E-mail')).toHaveValue(user.email);
});

test('a sign-in without a network offers a retry', async ({ page, context }) => {
  const { user } = await createAdmin();
  await openApp(page);
  await findInput(page, 'E-mail').waitFor();
  await context.setOffline(true);
  await submitSignIn(page, user.email, PASSWORD);
  await expect(findText(page, 'Can’t reach the server')).toBeVisible();

  await context.setOffline(false);
  await findButton(page, 'Try again').click();

  await expect(findText(page, /^Good .*, Rana$/)).toBeVisible();
});

test('an e-mailed code resets the password', async ({ page }) => {
  const { user } = await createAdmin();
  await openApp(page);

  await findButton(page, 'Forgot password').click();
  await findInput(page, 'E-mail').fill(user.email);
  await findButton(page, 'Send code').click();
  await expect.poll(() => getEmails(user.email)).toHaveLength(1);
  await findInput(page, 'Code from the e-mail').fill(getEmails(user.email)[0].match(/^(\w{8})\r?$/m)[1]);
  await findInput(page, 'New password').fill('new-gasket-today');
  await findButton(page, 'Set password and sign in').click();

  await expect(findText(page, /^Good .*, Rana$/)).toBeVisible();
});

test('signing out removes the tokens and cached data from the phone', async ({ page }) => {
  const admin = await createAdmin();
  const readStorage = () => readStoredText(page);
  await openApp(page, admin, '/settings');
  await expect.poll(readStorage).toContain('active_alarm_count');

  await findButton(page, 'Sign out').click();
  await findButton(page.getByRole('dialog'), 'Sign out').click();

  await expect(findButton(page, 'Sign in')).toBeVisible();
  await expect.poll(readStorage).not.toMatch(/active_alarm_count|"refresh|plant\.example/);
});
