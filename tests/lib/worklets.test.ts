import { readdirSync, readFileSync } from 'node:fs';

import { transformFileSync } from '@babel/core';

const WORKLET_PATTERN = /'worklet'|useAnimated[A-Z]|useDerivedValue|useFrameCallback|Gesture\./;
const METRO_CALLER = { name: 'metro', bundler: 'metro', platform: 'ios', supportsReactCompiler: true };

// The first compilation loads every Babel plugin.
jest.setTimeout(120_000);

const workletPaths = readdirSync('src', { recursive: true })
  .map((path) => `src/${path}`)
  .filter((path) => /\.tsx?$/.test(path) && WORKLET_PATTERN.test(readFileSync(path, 'utf8')));

// React Compiler moves a callback that captures nothing to a module-level `_temp` function, which is not a
// worklet. Calling it on the UI thread throws, and only on a phone: the browser has one thread.
test.each(workletPaths)('no worklet in %s captures a function outlined by React Compiler', (path) => {
  const { code } = transformFileSync(path, { caller: METRO_CALLER });

  expect(code.match(/__closure\s*=\s*\{[^}]*\b_temp[^}]*\}/g)).toBeNull();
});
