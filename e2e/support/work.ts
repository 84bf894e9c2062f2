import { createAdmin, createTeammate } from './api';
import { expect, findButton, findText, readStoredText } from './fixtures';

export const PRESSURE_STEP = {
  type: 'data',
  text: 'Read the pressure',
  required: true,
  min: 0,
  max: 10,
  unit: 'bar',
};
export const PHOTO_STEP = { type: 'photo', text: 'Photograph the seal', required: true };

/** Returns a new organization's admin and a user of `role`. */
export async function createCrew(role = 'tech') {
  const admin = await createAdmin();
  return { admin, worker: await createTeammate(admin, role, 'Musa Okafor') };
}

export async function assignWork(admin, worker, steps, title = 'Pump check') {
  const procedure = await admin.post('/procedures', { title, steps });
  const due_at = new Date(Date.now() + 3_600_000).toISOString();
  return admin.post('/work-orders', { procedure_id: procedure.id, assignee_ids: [worker.user.id], due_at });
}

export async function getResults(admin, workOrder) {
  return (await admin.get(`/work-orders/${workOrder.id}/results`)).results;
}

export async function enterReading(page, digits) {
  for (const digit of digits) await findButton(page, digit).click();
  await findButton(page, /^Save /).click();
}

export async function takePhoto(page) {
  const buffer = await page.screenshot({ type: 'jpeg', clip: { x: 0, y: 0, width: 200, height: 150 } });
  const fileChooser = page.waitForEvent('filechooser');
  await findButton(page, 'Take photo').click();
  await (await fileChooser).setFiles({ name: 'seal.jpg', mimeType: 'image/jpeg', buffer });
  await expect(findText(page, /^Done by/)).toBeVisible();
}

export async function waitUntilCached(page, text) {
  await expect.poll(() => readStoredText(page)).toContain(text);
}
