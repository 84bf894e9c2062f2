import { parseServerUrl } from '@/lib/server-url';

const RELEASE = { isHttpAllowed: false };

test.each([
  [' Plant.Example ', 'https://plant.example'],
  ['plant.example:8443/', 'https://plant.example:8443'],
  ['https://plant.example/gaugewalk/', 'https://plant.example/gaugewalk'],
])('%s becomes %s', (text, expected) => {
  expect(parseServerUrl(text, RELEASE)).toBe(expected);
});

test('a release build refuses http', () => {
  expect(() => parseServerUrl('http://plant.example', RELEASE)).toThrow('server_url_insecure');
});

test.each(['ftp://plant.example', 'rana@plant.example', 'two words'])('%s is refused', (text) => {
  expect(() => parseServerUrl(text, RELEASE)).toThrow('server_url_invalid');
});
