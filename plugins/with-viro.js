const withViroPlugin = require('@reactvision/react-viro/app.plugin').default;
const { withAndroidManifest } = require('expo/config-plugins');

/**
 * Applies Viro's plugin and keeps the manifest's `<queries>`, which that plugin overwrites. Without the
 * https intent there, Android 11 and later report that no app can open a link.
 */
module.exports = function withViro(config, options) {
  let originalQueries = [];

  // Manifest mods run in the reverse order of their registration.
  config = withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const queries = [...originalQueries, ...(manifest.queries ?? [])];
    manifest.queries = [...new Map(queries.map((query) => [JSON.stringify(query), query])).values()];
    return modConfig;
  });
  const viroOptions = { ...options, provider: 'none' };
  // Viro reads `xRMode` from the entry that has its own name, not from its argument.
  config.plugins = [...config.plugins, ['@reactvision/react-viro', viroOptions]];
  config = withViroPlugin(config, viroOptions);
  return withAndroidManifest(config, (modConfig) => {
    originalQueries = modConfig.modResults.manifest.queries ?? [];
    return modConfig;
  });
};
