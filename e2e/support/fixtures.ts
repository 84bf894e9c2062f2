import { test as baseTest, expect } from '@playwright/test';

import { SERVER_URL } from './api';

// The browser itself logs each refused or offline request.
const EXPECTED_CONSOLE_ERROR = /Failed to load resource|WebSocket connection to/;

/** Opens the app at `path`, signed in as `account` if there is one. A reload keeps the app's storage. */
export async function openApp(page, account?, path = '/', preferences = {}) {
  const session = account && { ...account.tokens, receivedAt: Date.now() };
  await page.addInitScript(
    ([preferencesState, sessionState]) => {
      // The script also runs in the frame of the browser's PDF viewer, which has no storage.
      if (window !== window.top || localStorage.getItem('preferences')) return;
      localStorage.setItem('preferences', JSON.stringify({ state: preferencesState, version: 0 }));
      if (sessionState)
        localStorage.setItem(
          'stand-in-secure.session',
          JSON.stringify({ state: { session: sessionState }, version: 0 }),
        );
    },
    [{ serverUrl: SERVER_URL, ...preferences }, session],
  );
  await page.goto(path);
}

/** Screens below the top of the stack stay in the page, hidden. */
export function findText(page, text) {
  return page.getByText(text).filter({ visible: true }).first();
}

export function findButton(page, name) {
  return page.getByRole('button', { name, exact: typeof name === 'string' });
}

export function findInput(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Returns the preview's key-value storage and the query cache files, as one text. */
export function readStoredText(page) {
  return page.evaluate(async () => {
    const cache = await caches.open('stand-in-files');
    const requests = (await cache.keys()).filter(({ url }) => url.includes('document%2Fqueries%2F'));
    const texts = await Promise.all(requests.map(async (request) => (await cache.match(request))?.text()));
    return [JSON.stringify(localStorage), ...texts].join('\n');
  });
}

/** Every journey fails on an uncaught error or a console error. */
export const test = baseTest.extend({
  context: async ({ context }, runTest) => {
    const errors: string[] = [];
    context.on('weberror', (webError) => errors.push(String(webError.error().stack)));
    context.on('console', (message) => {
      if (message.type() === 'error' && !EXPECTED_CONSOLE_ERROR.test(message.text()))
        errors.push(message.text());
    });
    await runTest(context);
    expect(errors).toEqual([]);
  },
});

export { expect };
