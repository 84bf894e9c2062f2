import { randomUUID } from 'node:crypto';

import { createAdmin, createTeammate } from './support/api';
import { expect, findButton, findInput, findText, openApp, readStoredText, test } from './support/fixtures';

const PHOTO_PATH = 'assets/icon.png';
const FLOOR_SCAN = {
  trajectory: [0, 2, 4, 6, 8].flatMap((x) => [0, 2, 4, 6, 8].map((y) => [x, y, 1.5])),
  points: [],
  planes: [],
  markers: [],
};

async function createNightShift() {
  const admin = await createAdmin();
  const tech = await createTeammate(admin, 'tech', 'Musa Okafor');
  const group = await admin.post('/groups', {
    name: 'Night shift',
    member_ids: [admin.user.id, tech.user.id],
  });
  const conversation = await admin.post('/conversations', { group_id: group.id });
  return { admin, tech, group, path: `/conversations/${conversation.id}` };
}

function postMessage(account, path, text) {
  return account.post(`${path}/messages`, { id: randomUUID(), text });
}

async function sendText(page, text) {
  await findInput(page, 'Message').fill(text);
  await findButton(page, 'Send').click();
}

test('a photo with a picked location reaches the group and marks that spot on the map', async ({
  page,
  browser,
}) => {
  const { admin, tech, path } = await createNightShift();
  const site = await admin.post('/sites', { name: 'Pump house', scan: FLOOR_SCAN });
  await expect.poll(async () => (await admin.get(`/sites/${site.id}`)).floor_image_url).toBeTruthy();
  const techPage = await browser.newPage();
  await openApp(techPage, tech, path);
  await expect(findText(techPage, 'Say something')).toBeVisible();
  await openApp(page, admin, '/messages');

  await findButton(page, /Night shift/).click();
  await findButton(page, 'Add a photo or video').click();
  const fileChooser = page.waitForEvent('filechooser');
  await findButton(page, 'Take a photo').click();
  await (await fileChooser).setFiles(PHOTO_PATH);
  await findButton(page, /^Remove /).waitFor();
  await findButton(page, 'Pick a spot on the map').click();
  await findButton(page, /centre/i).click();
  await findButton(page, 'Use this spot').click();
  await sendText(page, 'Leak under the seal');

  await expect(findText(techPage, 'Leak under the seal')).toBeVisible();
  await expect(findButton(techPage, 'Photo').locator('img')).toHaveJSProperty('complete', true);
  const [{ location }] = (await tech.get(`${path}/messages`)).results;
  const { messages: markers } = await tech.get(`/sites/${site.id}/map`);
  expect(location).toMatchObject({ custom: true, x: expect.closeTo(4, 0), y: expect.closeTo(4, 0) });
  expect(markers).toMatchObject([{ x: location.x, y: location.y }]);
  await techPage.goto('/map');
  await findButton(techPage, /Message from Rana Khalil/).click();
  await findButton(techPage, 'Details').click();
  await expect(findText(techPage, 'Leak under the seal')).toBeVisible();
  await techPage.close();
});

test('a message written offline is stored encrypted and sent once', async ({ page, context }) => {
  const { tech, path } = await createNightShift();
  await openApp(page, tech, path);
  await findText(page, 'Say something').waitFor();
  await context.setOffline(true);

  await sendText(page, 'Gate code 4711');
  await expect(findText(page, /Waiting for a connection|Sending…/)).toBeVisible();
  await findInput(page, 'Message').fill('Draft code 4711');
  const readStorage = () => readStoredText(page);
  await expect.poll(readStorage).toContain('message-draft');
  expect(await readStorage()).not.toContain('code 4711');
  await context.setOffline(false);
  await page.reload();

  await expect(findButton(page, /^Sent /)).toHaveCount(1);
  await expect(findInput(page, 'Message')).toHaveValue('Draft code 4711');
  expect((await tech.get(`${path}/messages`)).results).toHaveLength(1);
});

test('a message counts on Home until its notification is opened', async ({ page }) => {
  const { admin, tech, path } = await createNightShift();
  await postMessage(admin, path, 'Handover at six');
  const [notification] = (await tech.get('/notifications')).results;
  // The receipt keeps the preview's banner from covering the bell.
  await tech.post(`/notifications/${notification.id}/receipt`);
  await openApp(page, tech);
  await expect(findButton(page, 'Unread: 1')).toBeVisible();

  await findButton(page, 'Notifications: 1').click();
  await findButton(page, /Night shift.*Unread/).click();

  await expect(findText(page, 'Handover at six')).toBeVisible();
  await expect
    .poll(() => tech.get('/home'))
    .toMatchObject({ unread_message_count: 0, unread_notification_count: 0 });
});

test('loading older messages leaves the visible ones in place', async ({ page }) => {
  const { tech, path } = await createNightShift();
  for (let number = 1; number <= 60; number++) await postMessage(tech, path, `Reading ${number}.`);
  let releaseOlderPage;
  const olderPageGate = new Promise((resolve) => (releaseOlderPage = resolve));
  await page.route(/messages\?cursor=/, (route) => olderPageGate.then(() => route.continue()));
  await openApp(page, tech, path);
  await expect(findText(page, 'Reading 60.')).toBeInViewport();
  const anchor = findText(page, 'Reading 13.');
  await page.getByTestId('thread').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(page.getByRole('progressbar')).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass();
  await anchor.hover();
  const { y: initialY } = await anchor.boundingBox();

  releaseOlderPage();

  await expect(page.getByText('Reading 10.')).toBeAttached();
  await expect.poll(async () => Math.abs((await anchor.boundingBox()).y - initialY)).toBeLessThan(2);
});

test('removal from the group closes an open thread', async ({ page }) => {
  const { admin, tech, group, path } = await createNightShift();
  await openApp(page, tech, path);
  await findText(page, 'Say something').waitFor();
  await postMessage(admin, path, 'Handover at six');
  await findText(page, 'Handover at six').waitFor();

  await admin.patch(`/groups/${group.id}`, { member_ids: [admin.user.id] });

  await expect(findText(page, 'you don’t have access to it')).toBeVisible();
  await expect(page.getByText('Handover at six')).toHaveCount(0);
});

test('a shared device opens for a technician and stays closed to a contractor', async ({ page }) => {
  const admin = await createAdmin();
  const contractor = await createTeammate(admin, 'contractor', 'Carlos Vega');
  const device = await admin.post('/devices', { name: 'Feed pump P-101' });
  await openApp(page, admin, `/devices/${device.id}`);

  await findButton(page, 'Send in a message').click();
  await findButton(page, 'New conversation').click();
  await page.getByRole('checkbox', { name: /Carlos Vega/ }).click();
  await findButton(page, 'Write to 1 person').click();
  await findButton(page, 'Send').click();

  await expect(findButton(page, /^Sent /)).toBeVisible();
  await expect(findButton(page, /Feed pump P-101/)).toBeEnabled();
  const [{ id }] = (await contractor.get('/conversations')).results;
  const contractorPage = await page.context().browser().newPage();
  await openApp(contractorPage, contractor, `/conversations/${id}`);
  await expect(findText(contractorPage, 'Not available to you')).toBeVisible();
  await contractorPage.close();
});
