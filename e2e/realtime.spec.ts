import { createAdmin } from './support/api';
import { expect, findText, openApp, test } from './support/fixtures';
import { importSignal, setSignal } from './support/plant';

const SIGNAL_NAME = 'B1.FlueTemperature';

/** Passes socket traffic through, and records what the app sends. `suspend` silences the open sockets. */
async function interceptSockets(page) {
  const sentMessages: string[] = [];
  let generation = 0;
  await page.routeWebSocket(/socket\.io/, (client) => {
    const server = client.connectToServer();
    const socketGeneration = generation;
    client.onMessage((message) => {
      sentMessages.push(String(message));
      if (socketGeneration === generation) server.send(message);
    });
    server.onMessage((message) => socketGeneration === generation && client.send(message));
  });
  const getTokens = () =>
    sentMessages.flatMap((message) => message.match(/^40.*"token":"([^"]+)"/)?.[1] ?? []);
  return { getTokens, suspend: () => (generation += 1) };
}

function setVisibility(page, visibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

test('on resume the app shows an alarm that triggered in the background, with a live value', async ({
  page,
}) => {
  const admin = await createAdmin();
  await setSignal(SIGNAL_NAME, 180);
  const tag = await importSignal(admin, SIGNAL_NAME, { unit: '°C' });
  const rule = { condition: 'gt', threshold: 220, deadband: 5, priority: 3 };
  await admin.post('/alarms', { name: 'Flue hot', tag_id: tag.id, ...rule });
  const sockets = await interceptSockets(page);
  await openApp(page, admin, '/alarms');
  await expect.poll(sockets.getTokens).toHaveLength(1);
  await setVisibility(page, 'hidden');
  sockets.suspend();
  await setSignal(SIGNAL_NAME, 230);
  await expect.poll(async () => (await admin.get('/home')).active_alarm_count).toBe(1);

  await setVisibility(page, 'visible');

  await expect(findText(page, 'Flue hot')).toBeVisible();
  await setSignal(SIGNAL_NAME, 231);
  await expect(findText(page, /^231 °C$/)).toBeVisible();
});

test('a socket that reconnects after the token expired refreshes the token first', async ({ page }) => {
  const admin = await createAdmin();
  const sockets = await interceptSockets(page);
  await openApp(page, admin);
  await expect.poll(sockets.getTokens).toHaveLength(1);
  await setVisibility(page, 'hidden');
  await page.clock.setSystemTime(Date.now() + 16 * 60_000);

  await setVisibility(page, 'visible');

  await expect.poll(sockets.getTokens).toHaveLength(2);
  expect(sockets.getTokens()[1]).not.toBe(admin.tokens.access);
});

test('an ended session returns to sign-in with the reason', async ({ page }) => {
  const admin = await createAdmin();
  const sockets = await interceptSockets(page);
  await openApp(page, admin);
  await expect.poll(sockets.getTokens).toHaveLength(1);

  await admin.post('/auth/logout');

  await expect(findText(page, 'You were signed out. Sign in again.')).toBeVisible();
});
