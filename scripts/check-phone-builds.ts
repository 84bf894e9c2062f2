// Exports both phone bundles and generates both native projects. Neither step needs a phone SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from './environment';
import { prebuildCopy } from './prebuild';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/phone');

function exportBundles() {
  // Expo ships no Hermes compiler for Linux on Arm.
  const bytecodeArguments = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  execFileSync('expo', ['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY, ...bytecodeArguments], {
    cwd: ROOT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function checkBundle(platform: string) {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const mapName = readdirSync(directory).find((name) => name.endsWith('.map'));
  assert(mapName, `The ${platform} export has no source map.`);
  const mapPath = path.join(directory, mapName);
  const { sources } = JSON.parse(readFileSync(mapPath, 'utf8')) as { sources: string[] };

  assert(sources.includes('/src/root.tsx'), `The ${platform} source map does not list /src/root.tsx.`);
  const developmentSources = sources.filter((source) => /^\/(dev|tests|e2e|server)\//.test(source));
  assert.deepEqual(developmentSources, [], `The ${platform} bundle holds development files.`);
  const megabytes = statSync(mapPath.replace(/\.map$/, '')).size / 1e6;
  console.log(`${platform} bundle: ${megabytes.toFixed(2)} MB, ${sources.length} modules, none from dev/`);
}

function checkPhoneProject() {
  const { androidManifest } = prebuildCopy('phone');
  assert.match(
    androidManifest,
    /<queries>.*android:scheme="https".*<\/queries>/s,
    'The https query is missing.',
  );
  assert.doesNotMatch(androidManifest, /vr\.headtracking/, 'The phone manifest requires a headset.');
}

function checkHeadsetProject() {
  const { androidManifest, readFile } = prebuildCopy('quest', { APP_VARIANT: 'quest' });
  for (const expectedText of [
    'android.hardware.vr.headtracking',
    'com.oculus.feature.PASSTHROUGH',
    'com.oculus.intent.category.VR',
    'com.oculus.supportedDevices',
    'android:defaultWidth="1200dp"',
    'android:scheme="https"',
  ]) {
    assert(androidManifest.includes(expectedText), `The headset manifest lacks ${expectedText}.`);
  }
  const application = readFile('android/app/src/main/java/app/gaugewalk/MainApplication.kt');
  assert.match(application, /ViroPlatform\.QUEST/, 'The headset build does not register the Quest renderer.');
}

exportBundles();
checkBundle('ios');
checkBundle('android');
checkPhoneProject();
checkHeadsetProject();
