import { createTeammate } from './support/api';
import { expect, findButton, findInput, findText, openApp, test } from './support/fixtures';
import {
  assignWork,
  createCrew,
  enterReading,
  getResults,
  PHOTO_STEP,
  PRESSURE_STEP,
  takePhoto,
} from './support/work';

async function addStep(page, type, text, fields = {}) {
  await findButton(page, 'Add step').click();
  await page.getByRole('checkbox', { name: type }).click();
  for (const [label, value] of Object.entries({ 'What to do': text, ...fields }))
    await findInput(page, label).fill(value);
  await findButton(page, 'Done').click();
}

test('a manager writes a procedure, reorders it and assigns it', async ({ page }) => {
  const { admin, worker } = await createCrew();
  await openApp(page, admin, '/work');
  await page.getByRole('tab', { name: 'Procedures' }).click();
  await findButton(page, 'New procedure').first().click();

  await findInput(page, 'Title').fill('Pump check');
  await addStep(page, 'Photo', 'Photograph the seal');
  await addStep(page, 'Data entry', 'Read the pressure', { Minimum: '0', Maximum: '10,5', Unit: 'bar' });
  await findButton(page, 'Move step 2 up').click();
  await findButton(page, 'Save procedure').click();
  await findButton(page, /^Pump check/).click();
  await findButton(page, 'Create work order').click();
  await findButton(page, /^Assigned to/).click();
  await page.getByRole('checkbox', { name: /Musa Okafor/ }).click();
  await findButton(page, 'Done').click();
  await findButton(page, 'Assign').click();

  await expect(findText(page, 'WO-1')).toBeVisible();
  const [{ id }] = (await worker.get('/work-orders')).results;
  expect((await worker.get(`/work-orders/${id}`)).steps).toMatchObject([
    { min: 0, max: 10.5 },
    { type: 'photo' },
  ]);
});

test('a step is reordered by dragging', async ({ page }) => {
  const { admin } = await createCrew();
  const { id } = await admin.post('/procedures', { title: 'Pump check', steps: [PRESSURE_STEP, PHOTO_STEP] });
  await openApp(page, admin, `/procedure-editor/${id}`);

  await findButton(page, 'Drag step 1').hover();
  const { x, y } = await findButton(page, 'Drag step 2').boundingBox();
  await page.mouse.down();
  await expect(async () => {
    await page.mouse.move(x + 24, y + 60, { steps: 10 });
    expect((await findButton(page, 'Drag step 1').boundingBox()).y).toBeGreaterThan(
      (await findButton(page, 'Drag step 2').boundingBox()).y,
    );
  }).toPass({ timeout: 20_000 });
  await page.mouse.up();

  await expect(findText(page, 'Step 1 · Photo')).toBeVisible();
});

test('unsaved edits survive a restart, and a colleague’s save is not overwritten silently', async ({
  page,
}) => {
  const { admin } = await createCrew();
  const colleague = await createTeammate(admin, 'manager', 'Dana Whitfield');
  const { id } = await admin.post('/procedures', { title: 'Pump check', steps: [PRESSURE_STEP] });
  await openApp(page, admin, `/procedure-editor/${id}`);
  await findInput(page, 'Title').fill('Daily pump check');
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage).join())).toContain('drafts.');
  await page.reload();
  await expect(findInput(page, 'Title')).toHaveValue('Daily pump check');

  await findButton(page, 'Save as version 2').waitFor();
  await colleague.post(`/procedures/${id}/versions`, { version: 1, title: 'Theirs', steps: [PHOTO_STEP] });
  await page.reload();
  await expect(findText(page, /Dana Whitfield saved version 2/)).toBeVisible();
  await findButton(page, 'Keep mine').click();
  await findButton(page, 'Save as version 3').click();

  await expect
    .poll(() => admin.get(`/procedures/${id}`))
    .toMatchObject({ version: 3, title: 'Daily pump check' });
});

test('a reading of 12 on a 0 to 10 step asks for confirmation and is marked out of range', async ({
  page,
}) => {
  const { admin, worker } = await createCrew();
  const workOrder = await assignWork(admin, worker, [PRESSURE_STEP]);
  await openApp(page, worker, `/work-orders/${workOrder.id}`);
  await findButton(page, 'Start').click();

  await enterReading(page, '12');
  await expect(page.getByRole('dialog')).toContainText('is out of range');
  expect(await getResults(admin, workOrder)).toEqual([]);
  await findButton(page, /^Confirm /).click();

  await expect(findText(page, 'Review and complete')).toBeVisible();
  await expect(findText(page, /^Out of range$/)).toBeVisible();
  await expect.poll(() => getResults(admin, workOrder)).toMatchObject([{ value: '12', out_of_range: true }]);
});

test('Complete stays disabled until the required photo is taken', async ({ page }) => {
  const { admin, worker } = await createCrew('contractor');
  const workOrder = await assignWork(admin, worker, [PHOTO_STEP]);
  await openApp(page, worker, `/work-orders/${workOrder.id}/run`);

  await findButton(page, 'All steps').click();
  await findButton(page, 'Review and complete').click();
  await expect(findButton(page, 'Complete')).toBeDisabled();
  await expect(findText(page, '1 required step is missing: 1')).toBeVisible();

  await findButton(page, /Photograph the seal.*Required/).click();
  await takePhoto(page);
  await findButton(page, 'Next').click();
  await findButton(page, 'Complete').click();

  await expect.poll(() => admin.get(`/work-orders/${workOrder.id}`)).toMatchObject({ state: 'completed' });
});
