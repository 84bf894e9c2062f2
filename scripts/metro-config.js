const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
// Not all of server/: the AR stand-in reads the demo plant's geometry from it.
const IGNORED_DIRECTORIES = ['server/.venv', 'server/.mypy_cache', 'server/var', 'build', 'dev/build'];

/** Returns the Metro configuration of the production project or the development project. */
function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  config.watchFolders = [ROOT_DIRECTORY];
  config.resolver.blockList = [
    ...config.resolver.blockList,
    ...IGNORED_DIRECTORIES.map(
      (name) => new RegExp(`^${escapeRegExp(path.join(ROOT_DIRECTORY, name, path.sep))}`),
    ),
  ];
  return withNativeWind(config, {
    input: path.join(ROOT_DIRECTORY, 'src/global.css'),
    // NativeWind's default is 14 on phones and 16 in browsers.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

function escapeRegExp(text) {
  return text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
}

module.exports = { createMetroConfig };
