import { createAdmin, createTeammate } from './support/api';
import { expect, findButton, findInput, findText, openApp, test } from './support/fixtures';
import { importSignal, setSignal } from './support/plant';

const SIGNAL_NAME = 'M3.Speed';

/** Returns an admin whose hub has one gauge at 120 rpm. */
async function createHubWithGauge() {
  const admin = await createAdmin();
  await setSignal(SIGNAL_NAME, 120);
  const tag = await importSignal(admin, SIGNAL_NAME, { name: 'Mixer speed', unit: 'rpm' });
  const hub = await admin.post('/hubs', { name: 'Mixing' });
  await admin.post('/widgets', {
    kind: 'gauge',
    hub_id: hub.id,
    tag_id: tag.id,
    config: { max: 200, precision: 1 },
  });
  return { admin, hub };
}

/** Returns a site of one room, with a marker where the AR stand-in starts. */
async function createSite(admin) {
  const floor = {
    id: 'floor',
    vertices: [
      [0, 0, 0],
      [20, 0, 0],
      [20, 16, 0],
      [0, 16, 0],
    ],
  };
  const scan = {
    trajectory: [
      [9, 1, 1.4],
      [9, 15, 1.4],
    ],
    points: [],
    planes: [floor],
    markers: [],
  };
  const site = await admin.post('/sites', { name: 'Hall', scan });
  await admin.post('/markers', { site_id: site.id, x: 9, y: 0, z: 1.5, yaw: 1.5708 });
  await expect.poll(async () => (await admin.get(`/sites/${site.id}`)).floor_status).toBe('ready');
  return site;
}

async function getPanelPosition(page, nodeId) {
  const panel = page.getByTestId(`ar-node-${nodeId}`).getByTestId(/^ar-panel-at:/);
  return (await panel.getAttribute('data-testid')).split(':')[1].split(',').map(Number);
}

function moveCamera(page, pose) {
  return page.evaluate((cameraPose) => globalThis.arSimulator.moveTo(cameraPose), pose);
}

test('a gauge built in the app follows the plant', async ({ page }) => {
  const admin = await createAdmin();
  await setSignal(SIGNAL_NAME, 120);
  await importSignal(admin, SIGNAL_NAME, { name: 'Mixer speed', unit: 'rpm' });
  await openApp(page, admin, '/hmi');

  await findButton(page, 'New hub').click();
  await findInput(page, 'Name').fill('Mixing');
  await findButton(page, 'Create hub').click();
  await findButton(page, 'Add widget').click();
  await findButton(page, /^Tag:/).click();
  await page.getByRole('radio', { name: /Mixer speed/ }).click();
  await expect(findInput(page, 'Unit')).toHaveValue('rpm');
  await findInput(page, 'Decimals').fill('2');
  await expect(page.getByRole('group', { name: 'Preview' })).toContainText('120.00');
  await findButton(page, 'Save').click();
  await expect(findButton(page, /Mixer speed.*120\.00/)).toBeVisible();
  await setSignal(SIGNAL_NAME, 135.5);

  await expect(findButton(page, /Mixer speed.*135\.50/)).toBeVisible();
});

test('bad quality turns a gauge grey and removes its number', async ({ page }) => {
  const { admin } = await createHubWithGauge();
  await openApp(page, admin, '/hmi');
  await expect(findText(page, '120.0')).toBeVisible();

  await setSignal(SIGNAL_NAME, 120, 'bad');

  const gauge = findButton(page, /Mixer speed/);
  await expect(gauge).toContainText('Bad signal');
  await expect(gauge.getByText('—')).toHaveCSS('color', 'rgb(102, 102, 111)');
});

test('a shared hub appears for a colleague, and goes when it is revoked', async ({ page, browser }) => {
  const { admin } = await createHubWithGauge();
  const tech = await createTeammate(admin, 'tech', 'Musa Okafor');
  const techPage = await browser.newPage();
  await openApp(techPage, tech, '/hmi');
  await openApp(page, admin, '/hmi');

  await findButton(page, 'Share hub').click();
  await findButton(page, /^People:/).click();
  await page.getByRole('checkbox', { name: /Musa Okafor/ }).click();
  await findButton(page, 'Done').click();
  await findButton(page, 'Save').click();
  await expect(findText(techPage, 'Shared by Rana Khalil · view only')).toBeVisible();
  await expect(findText(techPage, '120.0')).toBeVisible();
  await findButton(page, 'Share hub').click();
  await findButton(page, 'Stop sharing').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Stop sharing' }).click();

  await expect(findText(techPage, 'Build your own control room')).toBeVisible();
  await techPage.close();
});

test('a step anchored in AR stands at the same spot in the runner, from another origin', async ({ page }) => {
  const admin = await createAdmin();
  await createSite(admin);
  const steps = [{ type: 'instruction', text: 'Open the drain valve', required: true }];
  const procedure = await admin.post('/procedures', { title: 'Drain the boiler', steps });
  await openApp(page, admin, `/procedure-editor/${procedure.id}`);

  await findText(page, 'Open the drain valve').click();
  await findButton(page, /^Place on site:/).click();
  await findButton(page, 'In AR').click();
  await expect(findButton(page, 'Place here')).toBeVisible();
  await moveCamera(page, { x: 9, y: 2, yaw: -Math.PI / 2 });
  await findButton(page, 'Place here').click();
  const placedPosition = await getPanelPosition(page, 'anchor');
  await findButton(page, 'Use this place').click();
  await findButton(page, 'Done').click();
  await findButton(page, 'Save as version 2').click();
  await expect.poll(async () => (await admin.get(`/procedures/${procedure.id}`)).version).toBe(2);
  const dueAt = new Date(Date.now() + 86_400_000).toISOString();
  const workOrder = await admin.post('/work-orders', {
    procedure_id: procedure.id,
    assignee_ids: [admin.user.id],
    due_at: dueAt,
  });
  // Every mount of the stand-in starts from a random origin.
  await page.goto(`/work-orders/${workOrder.id}/run`);
  await findButton(page, 'Show in AR').click();

  await expect(page.getByTestId('ar-node-step')).toContainText('Open the drain valve');
  expect(await getPanelPosition(page, 'step')).toEqual(
    placedPosition.map((value) => expect.closeTo(value, 1)),
  );
});

test('a tablet shows a procedure beside the list', async ({ page }) => {
  const admin = await createAdmin();
  await admin.post('/procedures', {
    title: 'Drain the boiler',
    steps: [{ type: 'instruction', text: 'Open the valve' }],
  });
  await page.setViewportSize({ width: 1180, height: 820 });
  await openApp(page, admin, '/work');

  await page.getByRole('tab', { name: 'Procedures' }).click();
  await findButton(page, /Drain the boiler/).click();

  await expect(findText(page, 'Open the valve')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Procedures' })).toBeVisible();
});

test('a new hire follows an anchored training from step to step, offline', async ({ page, context }) => {
  const admin = await createAdmin();
  const trainee = await createTeammate(admin, 'trainee', 'Lena Fischer');
  const site = await createSite(admin);
  const createStep = (text, y) => ({ type: 'instruction', text, anchor: { site_id: site.id, x: 9, y } });
  const steps = [createStep('Find the eyewash', 2), createStep('Find the emergency stop', 12)];
  await admin.post('/procedures', { title: 'Induction', is_training: true, steps });
  const gridResponse = page.waitForResponse(/\/grid/, { timeout: 0 });
  await openApp(page, trainee, '/work');
  await page.getByRole('tab', { name: 'Training' }).click();
  await findButton(page, /Induction/).click();
  await expect(findText(page, 'Find the eyewash')).toBeVisible();
  await (await gridResponse).finished();
  await context.setOffline(true);

  await findButton(page, /^Start/).click();
  await findButton(page, 'Show in AR').click();
  await expect(findText(page, 'You are at the step.')).toBeVisible();
  await findButton(page, 'Done, next').click();
  await moveCamera(page, { x: 9, y: 2, yaw: Math.PI / 2 });

  await expect(page.getByTestId('ar-arrow').first()).toBeAttached();
  await expect(page.getByTestId('ar-node-step')).toContainText('Find the emergency stop');
});
