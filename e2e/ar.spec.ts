import { createAdmin, getDemoAccount, SERVER_URL } from './support/api';
import { expect, findButton, findInput, findText, openApp, readStoredText, test } from './support/fixtures';

async function openNavigation(page, changes = {}) {
  const tech = await getDemoAccount('tech');
  const [{ site_id: siteId, x, y, name: label }] = (await tech.get('/devices?q=P-101')).results;
  await openApp(page, tech, `/navigate?${new URLSearchParams({ siteId, x, y, label, ...changes })}`);
}

async function scanFirstAisle(page) {
  await findButton(page, 'Start scanning').click();
  await expect(findText(page, 'Start walking slowly')).toBeVisible();
  await findButton(page, 'Simulator: walk').click();
  await expect(findText(page, /^[1-9]\d m$/)).toBeVisible();
}

const setFault = (page, fault) => page.addInitScript((value) => (globalThis.arStandInFault = value), fault);
const findFloor = (page) => page.getByRole('img', { name: /Pump house|Boiler room/ });

async function tapFloor(page, xFraction, yFraction) {
  const { width, height } = await findFloor(page).boundingBox();
  await findFloor(page).click({ position: { x: width * xFraction, y: height * yFraction } });
}

test('a scan gives a floor image on the map, and a rescan extends it', async ({ page }) => {
  const admin = await createAdmin();
  await admin.post('/markers', {});
  await openApp(page, admin, '/site-scan');
  await findButton(page, 'Start scanning').click();
  await expect(findText(page, 'Marker 1 recorded')).toBeVisible();
  await findButton(page, 'Simulator: walk').click();
  await expect(findText(page, /^[1-9]\d m$/)).toBeVisible();
  await findButton(page, 'Finish').click();
  await findInput(page, 'Site name').fill('Boiler room');
  await findButton(page, 'Save site').click();

  await expect(findFloor(page)).toBeVisible({ timeout: 60_000 });
  await expect
    .poll(() =>
      page
        .locator('img[src*="/media/"]')
        .first()
        .evaluate((image) => image.naturalWidth),
    )
    .toBeGreaterThan(100);

  const [site] = (await admin.get('/sites')).results;
  const { results: expectedMarkers } = await admin.get('/markers');
  await page.goto(`/site-scan/${site.id}`);
  await findButton(page, 'Start scanning').click();
  await expect(findText(page, 'Start walking slowly')).toBeVisible();
  await page.evaluate(() => globalThis.arSimulator.moveTo({ x: 9, y: 12, yaw: 1.57 }));
  await findButton(page, 'Simulator: walk').click();
  await findButton(page, 'Finish').click();
  await findButton(page, 'Add to the site').click();

  const getArea = ({ bounds }) => (bounds.max_x - bounds.min_x) * (bounds.max_y - bounds.min_y);
  await expect
    .poll(async () => getArea(await admin.get(`/sites/${site.id}`)), { timeout: 60_000 })
    .toBeGreaterThan(getArea(site));
  expect((await admin.get('/markers')).results[0].x).toBe(expectedMarkers[0].x);
});

test('a scan survives a failed upload and a restart', async ({ page }) => {
  const admin = await createAdmin();
  await openApp(page, admin, '/site-scan');
  await scanFirstAisle(page);
  await findButton(page, 'Finish').click();
  await page.route('**/sites', (route) => route.abort());
  await findInput(page, 'Site name').fill('Boiler room');
  await findButton(page, 'Save site').click();
  await expect(findText(page, 'Can’t reach the server')).toBeVisible();

  await page.unroute('**/sites');
  await page.reload();
  await expect(findText(page, 'isn’t uploaded yet')).toBeVisible();
  await findInput(page, 'Site name').fill('Boiler room');
  await findButton(page, 'Save site').click();
  await expect.poll(async () => (await admin.get('/sites')).results.length).toBe(1);
});

test('searching for a tag leads to its device in AR', async ({ page }) => {
  await openApp(page, await getDemoAccount('tech'), '/search');
  await page.getByRole('searchbox').or(page.getByRole('textbox')).fill('p101 bearing');
  await expect(findText(page, 'Bearing temperature')).toBeVisible();
  await findButton(page, /^Navigate/)
    .first()
    .click();

  await expect(findText(page, /Aligned to marker 1/)).toBeVisible();
  await expect(findText(page, 'to Feed pump P-101')).toBeVisible();
  await expect(page.getByTestId('ar-arrow').first()).toBeVisible();
  await findButton(page, 'Simulator: walk').click();
  await expect(findText(page, 'You’re there')).toBeVisible({ timeout: 60_000 });

  const { x, y } = await page.evaluate(() => globalThis.arSimulator.store.getState().pose);
  expect(Math.hypot(x - 17, y - 24.45)).toBeLessThan(4.5);
  await findButton(page, 'Arrived').click();
  await expect(page.getByTestId('ar-scene')).toHaveCount(0);
});

test('with tracking lost, the route is on the map', async ({ page }) => {
  await openNavigation(page);
  await expect(page.getByTestId('ar-arrow').first()).toBeVisible();
  await findButton(page, 'Simulator: cover the camera').click();
  await expect(page.getByTestId('ar-arrow')).toHaveCount(0);
  await findButton(page, 'Use the map').click();
  await expect(findFloor(page)).toBeVisible();
  await expect(findText(page, /^2\d m$/)).toBeVisible();
});

test('with no marker in view, two map points align the camera', async ({ page }) => {
  await openNavigation(page);
  await expect(findText(page, /Aligned to marker/)).toBeVisible();
  await page.evaluate(() => globalThis.arSimulator.moveTo({ x: 10, y: 10, yaw: 1.57 }));
  await findButton(page, 'Align again').click();
  await findButton(page, 'No marker here').click();
  await tapFloor(page, 0.5, 0.55);
  await expect(findText(page, 'Tap a corner')).toBeVisible();
  await tapFloor(page, 0.5, 0.2);
  await findButton(page, 'Align').click();
  await expect(findText(page, /Aligned on the map/)).toBeVisible();
  await expect(page.getByTestId('ar-arrow').first()).toBeVisible();
});

test('a phone without AR routes on the map while the server is out of reach', async ({ page }) => {
  await setFault(page, 'unsupported');
  await openNavigation(page);
  await expect(findText(page, 'This phone has no AR')).toBeVisible();
  await expect(findFloor(page)).toBeVisible();
  await expect.poll(() => readStoredText(page), { timeout: 30_000 }).toContain('floor_status');

  await page.route(`${SERVER_URL}/**`, (route) => route.abort());
  await page.reload();
  await tapFloor(page, 0.47, 0.65);
  await expect(findText(page, 'to Feed pump P-101')).toBeVisible();
});

test('a destination off the floor has no route and no arrows', async ({ page }) => {
  await openNavigation(page, { x: 40 });
  await expect(findText(page, 'No walkable route')).toBeVisible();
  await expect(page.getByTestId('ar-arrow')).toHaveCount(0);
});

test('a denied camera explains itself and links to settings', async ({ page }) => {
  await setFault(page, 'denied');
  await openApp(page, await createAdmin(), '/site-scan');
  await findButton(page, 'Start scanning').click();
  await expect(findText(page, 'Allow the camera')).toBeVisible();
  await expect(findButton(page, 'Open settings')).toBeVisible();
});

test('a device is placed where the camera points', async ({ page }) => {
  const admin = await getDemoAccount('admin');
  const site = (await admin.get('/sites')).results.find(({ name }) => name === 'Pump house');
  const device = await admin.post('/devices', { name: 'Door heater' });
  await openApp(page, admin, `/device-placement-ar/${site.id}/${device.id}`);
  await findButton(page, 'Place here').click();
  await findButton(page, 'Save').click();
  await expect(findText(page, 'Door heater is on the map')).toBeVisible();

  const { x, y } = await admin.get(`/devices/${device.id}`);
  await admin.delete(`/devices/${device.id}`);
  expect(Math.hypot(x - 9, y)).toBeLessThan(0.1);
});
