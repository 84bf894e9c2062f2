const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Opens the app's window on a headset at a tablet's size, so that it gets the two-pane layouts. */
module.exports = function withHeadsetWindow(config) {
  return withAndroidManifest(config, (modConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    activity.layout = [{ $: { 'android:defaultWidth': '1200dp', 'android:defaultHeight': '800dp' } }];
    return modConfig;
  });
};
