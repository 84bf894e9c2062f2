import { mkdir, truncate, writeFile } from 'node:fs/promises';

import { createAdmin } from './support/api';
import { expect, findButton, findInput, findText, openApp, test } from './support/fixtures';

// An APP1 segment whose only EXIF tag is orientation 6: rotate 90° clockwise.
const SIDEWAYS_EXIF = Buffer.from(
  'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
  'hex',
);

/** Returns a photo as a phone held upright saves it: 4000 × 3000 pixels, with an EXIF rotation. */
async function createPhoto(page) {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 4000, height: 3000 });
    return canvas.toDataURL('image/jpeg');
  });
  const jpeg = Buffer.from(dataUrl.split(',')[1], 'base64');
  const buffer = Buffer.concat([jpeg.subarray(0, 2), SIDEWAYS_EXIF, jpeg.subarray(2)]);
  return { name: 'Seal.jpg', mimeType: 'image/jpeg', buffer };
}

async function createVideo(page) {
  const bytes = await page.evaluate(async () => {
    const canvas = document.createElement('canvas');
    const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: 'video/webm' });
    const chunks: Blob[] = [];
    recorder.ondataavailable = ({ data }) => chunks.push(data);
    recorder.start(100);
    while (chunks.filter(({ size }) => size > 100).length < 5) {
      canvas.getContext('2d')?.fillText(String(performance.now()), 20, Math.random() * canvas.height);
      await new Promise(requestAnimationFrame);
    }
    await new Promise((resolve) => Object.assign(recorder, { onstop: resolve }).stop());
    return [...new Uint8Array(await new Blob(chunks).arrayBuffer())];
  });
  return { name: 'Leak.webm', mimeType: 'video/webm', buffer: Buffer.from(bytes) };
}

async function openStepEditor(page) {
  const admin = await createAdmin();
  await openApp(page, admin, '/procedure-editor');
  await findInput(page, 'Title').fill('Pump check');
  await findButton(page, 'Add step').click();
  await findInput(page, 'What to do').fill('Inspect the seal');
  return admin;
}

async function attachFile(page, sourceLabel, file) {
  await findButton(page, 'Add file').click();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    findButton(page, sourceLabel).click(),
  ]);
  await chooser.setFiles(file);
}

/** Returns the step's attachment as the server stored it, and opens the step in the runner. */
async function saveAndRun(page, admin) {
  await expect(findButton(page, /^Remove /)).toBeVisible();
  await findButton(page, 'Done').click();
  await findButton(page, 'Save procedure').click();
  await expect.poll(async () => (await admin.get('/procedures')).results).toHaveLength(1);
  const [{ id }] = (await admin.get('/procedures')).results;
  const workOrder = await admin.post('/work-orders', {
    procedure_id: id,
    assignee_ids: [admin.user.id],
    due_at: new Date(),
  });
  await page.goto(`/work-orders/${workOrder.id}/run`);
  return workOrder.steps[0].attachments[0].media;
}

test('a sideways photo is compressed, stored upright and opens full screen', async ({ page }) => {
  const admin = await openStepEditor(page);

  await attachFile(page, 'Take a photo', await createPhoto(page));

  expect(await saveAndRun(page, admin)).toMatchObject({ name: 'Seal.jpg', width: 1536, height: 2048 });
  await findButton(page, 'Open Seal.jpg full screen').click();
  await expect(page.getByRole('dialog').getByRole('img', { name: 'Seal.jpg' })).toHaveJSProperty(
    'naturalHeight',
    2048,
  );
});

test('an attached video loads in the runner', async ({ page }) => {
  const admin = await openStepEditor(page);

  await attachFile(page, 'Record a video', await createVideo(page));

  expect(await saveAndRun(page, admin)).toMatchObject({ content_type: 'video/webm' });
  await expect(page.locator('video')).toHaveJSProperty('videoWidth', 300);
});

test('a file that is not a PDF is refused with the reason', async ({ page }) => {
  await openStepEditor(page);

  await attachFile(page, 'Choose a PDF', {
    name: 'Manual.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('<html>'),
  });

  await expect(findText(page, 'That file is damaged or of another type')).toBeVisible();
});

test('a PDF over 50 MB is refused before any upload', async ({ page }, testInfo) => {
  const filePath = testInfo.outputPath('Manual.pdf');
  await mkdir(testInfo.outputDir, { recursive: true });
  await writeFile(filePath, '%PDF-1.7');
  await truncate(filePath, 51 * 1024 * 1024);
  const requestUrls: string[] = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  await openStepEditor(page);

  await attachFile(page, 'Choose a PDF', filePath);

  await expect(findText(page, 'A PDF can be up to 50 MB')).toBeVisible();
  expect(requestUrls.filter((url) => url.endsWith('/media'))).toEqual([]);
});
