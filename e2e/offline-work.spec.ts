import { SERVER_URL } from './support/api';
import { expect, findButton, findText, openApp, test } from './support/fixtures';
import {
  assignWork,
  createCrew,
  enterReading,
  getResults,
  PHOTO_STEP,
  PRESSURE_STEP,
  takePhoto,
  waitUntilCached,
} from './support/work';

/** Cuts the app off from the API and the socket at its next start. The preview itself can still load. */
async function createNetworkSwitch(page) {
  const network = { isDown: false };
  await page.route(`${SERVER_URL}/**`, (route) => (network.isDown ? route.abort() : route.fallback()));
  await page.routeWebSocket(/socket\.io/, (socket) =>
    network.isDown ? socket.close() : socket.connectToServer(),
  );
  return network;
}

async function uploadImage(page, account) {
  const buffer = await page.screenshot({ type: 'jpeg' });
  const response = await page.request.post(`${SERVER_URL}/media`, {
    headers: { Authorization: `Bearer ${account.tokens.access}` },
    multipart: { kind: 'image', file: { name: 'guard.jpg', mimeType: 'image/jpeg', buffer } },
  });
  return response.json();
}

/** Counts media files; the query cache is a stored file too. */
function countStoredFiles(page) {
  return page.evaluate(async () => {
    const requests = await (await caches.open('stand-in-files')).keys();
    return requests.filter(({ url }) => !decodeURIComponent(url).includes('document/queries/')).length;
  });
}

test('work done in airplane mode syncs with no duplicates', async ({ page, context }) => {
  const { admin, worker } = await createCrew();
  const workOrder = await assignWork(admin, worker, [PRESSURE_STEP, PHOTO_STEP]);
  await openApp(page, worker, `/work-orders/${workOrder.id}`);
  await findButton(page, 'Start').click();
  await findText(page, 'Expected').waitFor();

  await context.setOffline(true);
  await enterReading(page, '7');
  await takePhoto(page);
  await findButton(page, 'Next').click();
  await findButton(page, 'Complete').click();
  await expect(findText(page, /changes (will sync later|are waiting to sync)/)).toBeVisible();
  expect(await getResults(admin, workOrder)).toEqual([]);
  await context.setOffline(false);

  await expect
    .poll(() => admin.get(`/work-orders/${workOrder.id}`), { timeout: 70_000 })
    .toMatchObject({ state: 'completed' });
  expect(await getResults(admin, workOrder)).toMatchObject([{ value: '7' }, { photo: { kind: 'image' } }]);
});

test('an order that was never opened runs, with its attachment, through cold starts with no network', async ({
  page,
}) => {
  const { admin, worker } = await createCrew();
  const attachments = [{ kind: 'image', media_id: (await uploadImage(page, admin)).id }];
  const workOrder = await assignWork(admin, worker, [
    { type: 'instruction', text: 'Check the guard', attachments },
    PHOTO_STEP,
  ]);
  const network = await createNetworkSwitch(page);
  await openApp(page, worker, '/work');
  await waitUntilCached(page, 'Check the guard');
  await expect.poll(() => countStoredFiles(page)).toBe(1);

  network.isDown = true;
  await page.reload();
  await findButton(page, /Pump check/).click();
  await findButton(page, 'Start').click();
  await expect(page.locator('img[src^="blob:"]').first()).toBeVisible();
  await findButton(page, 'Done, next').click();
  await takePhoto(page);
  await page.goto('/work');
  await expect(findText(page, '2 of 2')).toBeVisible();
  await expect(findText(page, 'Offline. 3 changes will sync later.')).toBeVisible();

  network.isDown = false;
  await page.reload();
  await expect
    .poll(() => getResults(admin, workOrder))
    .toMatchObject([{ photo: null }, { photo: { kind: 'image' } }]);
});

test('a cancelled order, an expired token and a lost response lose and duplicate nothing', async ({
  page,
}) => {
  const { admin, worker } = await createCrew();
  const cancelledOrder = await assignWork(admin, worker, [PRESSURE_STEP], 'Mixer check');
  const openOrder = await assignWork(admin, worker, [PRESSURE_STEP]);
  const network = await createNetworkSwitch(page);
  await openApp(page, worker, '/work');
  for (const { steps } of [cancelledOrder, openOrder]) await waitUntilCached(page, steps[0].id);
  network.isDown = true;
  for (const { id } of [cancelledOrder, openOrder]) {
    await page.goto(`/work-orders/${id}/run`);
    await enterReading(page, '5');
    await findText(page, 'Review and complete').waitFor();
  }

  await page.goto('/metadata.json'); // Closes the app, and stays on its origin.
  await admin.post(`/work-orders/${cancelledOrder.id}/cancel`, {});
  await page.evaluate((token) => {
    const key = 'stand-in-secure.session';
    localStorage.setItem(key, localStorage.getItem(key).replace(token, token.slice(0, -2)));
  }, worker.tokens.access);
  const statuses: number[] = [];
  await page.route(`${SERVER_URL}/work-orders/${openOrder.id}/results`, async (route) => {
    const response = await route.fetch();
    statuses.push(response.status());
    return response.status() === 201 ? route.abort() : route.fulfill({ response });
  });
  network.isDown = false;
  await page.goto('/sync');

  await expect(findText(page, /This work order was cancelled\. Your manager can see it/)).toBeVisible();
  await expect.poll(() => statuses.slice(-2)).toEqual([201, 200]);
  expect(await getResults(admin, openOrder)).toMatchObject([{ value: '5', late_reason: null }]);
  expect(await getResults(admin, cancelledOrder)).toMatchObject([{ value: '5', late_reason: 'cancelled' }]);
});

test('a new hire starts and completes training offline, and a manager sees the version', async ({ page }) => {
  const { admin, worker } = await createCrew('trainee');
  const steps = [{ type: 'instruction', text: 'Find the emergency stop' }];
  const procedure = await admin.post('/procedures', { title: 'Induction', is_training: true, steps });
  const network = await createNetworkSwitch(page);
  await openApp(page, worker, '/work');
  await waitUntilCached(page, 'Find the emergency stop');

  network.isDown = true;
  await page.reload();
  await page.getByRole('tab', { name: 'Training' }).click();
  await findButton(page, /^Induction/).click();
  await findButton(page, 'Start training').click();
  await findButton(page, 'Done, next').click();
  await findButton(page, 'Complete').click();
  await findText(page, 'Training completed').waitFor();
  network.isDown = false;
  await page.goto('/work');

  const listRuns = async () =>
    (await admin.get(`/work-orders?state=completed&procedure_id=${procedure.id}`)).results;
  await expect.poll(listRuns).toMatchObject([{ procedure_version: 1, assignees: [{ id: worker.user.id }] }]);
});

test('signing out with unsent work warns that it stays on the phone', async ({ page, context }) => {
  const { admin, worker } = await createCrew();
  const workOrder = await assignWork(admin, worker, [PRESSURE_STEP]);
  await context.route('**/results', (route) => route.abort());
  await openApp(page, worker, `/work-orders/${workOrder.id}/run`);
  await enterReading(page, '5');
  await findText(page, 'Review and complete').waitFor();

  await page.goto('/settings');
  await findButton(page, 'Sign out').click();

  await expect(page.getByRole('dialog')).toContainText('1 change hasn’t been sent. It stays on this phone');
});
