import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { createAdmin, createEmail } from './support/api';
import { expect, findButton, findInput, findText, openApp, test } from './support/fixtures';
import { getEmails } from './support/plant';

/** Returns the text of each base64 attachment, by file name. */
function getAttachments(source) {
  const parts = [...source.matchAll(/filename="([^"]+)"\n\n([\w+/=\n]+)/g)];
  return Object.fromEntries(
    parts.map(([, name, content]) => [name, Buffer.from(content, 'base64').toString()]),
  );
}

/** Completes a work order that took 70 minutes, at a rate of 80, with a reading of 6.2 bar. */
async function completeWorkOrder(admin) {
  const steps = [{ type: 'data', text: 'Read the pressure', required: true, unit: 'bar' }];
  const procedure = await admin.post('/procedures', { title: 'Pump check', steps });
  const now = new Date();
  const workOrder = await admin.post('/work-orders', {
    procedure_id: procedure.id,
    assignee_ids: [admin.user.id],
    due_at: now,
    rate_per_hour: '80.00',
  });
  const postChange = (name, body) =>
    admin.post(`/work-orders/${workOrder.id}/${name}`, { id: randomUUID(), ...body });
  await postChange('start', { started_at: new Date(now.getTime() - 70 * 60_000) });
  await postChange('results', { step_id: workOrder.steps[0].id, value: '6.2', recorded_at: now });
  return postChange('complete', { completed_at: now });
}

async function readSharedFile(page, button) {
  const [download] = await Promise.all([page.waitForEvent('download'), button.click()]);
  return { name: download.suggestedFilename(), content: await readFile(await download.path(), 'utf8') };
}

test('generating an invoice gives a PDF with the next number, and only once', async ({ page }) => {
  const admin = await createAdmin();
  await admin.post(`/work-orders/${(await completeWorkOrder(admin)).id}/invoice`, { lines: [] });
  const workOrder = await completeWorkOrder(admin);
  await openApp(page, admin, `/work-orders/${workOrder.id}`);
  await findButton(page, 'Invoice').click();
  await expect(findText(page, /1\.25 h × .\$80\.00/)).toBeVisible();

  await findButton(page, 'Add an item').click();
  await findInput(page, 'Description').fill('Seal kit');
  await findInput(page, 'Quantity').fill('2');
  await findInput(page, 'Unit price').fill('19,5');
  await findButton(page, 'Done').click();
  await expect(findText(page, '$139.00')).toBeVisible();
  await findButton(page, 'Generate invoice').click();

  await expect(page.getByTitle('INV-2.pdf')).toBeVisible();
  const pdf = await readSharedFile(page, findButton(page, 'Share'));
  expect(pdf).toEqual({ name: 'INV-2.pdf', content: expect.stringMatching(/^%PDF-/) });
  await page.reload();
  await expect(findText(page, 'Issued')).toBeVisible();
  await expect(findButton(page, 'Generate invoice')).toHaveCount(0);
  await expect(admin.post(`/work-orders/${workOrder.id}/invoice`, {})).rejects.toThrow('already_invoiced');
});

test('completion e-mails the three CSV files to the configured addresses, and logs it', async ({ page }) => {
  const admin = await createAdmin();
  const addresses = [createEmail(), createEmail()];
  await openApp(page, admin, '/organization');
  await findInput(page, 'CSV addresses').fill(addresses.join('; '));
  await findButton(page, 'Save').click();
  await expect(findText(page, 'Settings saved')).toBeVisible();

  await completeWorkOrder(admin);

  await page.goto('/email-log');
  await expect(findText(page, /^Sent$/)).toBeVisible();
  for (const address of addresses) {
    await expect(findText(page, address)).toBeVisible();
    expect(getEmails(address).map(getAttachments)).toEqual([
      {
        'WO-1-step-results.csv': expect.stringContaining('Read the pressure,TRUE,,,bar,TRUE,6.2,'),
        'WO-1-tag-samples.csv': expect.stringMatching(/^\ufefftag,.*\r\n$/),
        'WO-1-alarm-log.csv': expect.stringMatching(/^\ufefftriggered_at,.*\r\n$/),
      },
    ]);
  }
});

test('records that had no address at completion are sent later', async ({ page }) => {
  const admin = await createAdmin();
  const workOrder = await completeWorkOrder(admin);
  const address = createEmail();
  await admin.patch('/organization', { csv_emails: [address] });
  await openApp(page, admin, `/records/${workOrder.id}`);
  await expect(findText(page, 'Not e-mailed')).toBeVisible();

  await findButton(page, 'Send by e-mail').click();

  await expect(findText(page, /^Sent$/)).toBeVisible();
  expect(getEmails(address)).toHaveLength(1);
});

test('a manager shares the step results as a file', async ({ page }) => {
  const admin = await createAdmin();
  await openApp(page, admin, `/records/${(await completeWorkOrder(admin)).id}`);

  const file = await readSharedFile(page, findButton(page, /Step results/));

  expect(file).toEqual({ name: 'WO-1-step-results.csv', content: expect.stringContaining(',6.2,') });
});
