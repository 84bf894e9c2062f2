import type { ExpoConfig } from 'expo/config';

const BRAND_COLOR = '#DBEE69';
const APPLICATION_ID = 'app.gaugewalk';

// The Meta Quest build requires headset features in its manifest, so no phone can install it.
const isHeadset = process.env.APP_VARIANT === 'quest';

const androidFirebaseFile = process.env.GOOGLE_SERVICES_JSON;
const iosFirebaseFile = process.env.GOOGLE_SERVICES_PLIST;
const hasCrashReporting = Boolean(androidFirebaseFile && iosFirebaseFile);

// Firebase's plugins fail without its configuration files; react-native.config.js unlinks it likewise.
const crashReportingPlugins: ExpoConfig['plugins'] = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  ['expo-build-properties', { ios: { useFrameworks: 'static' } }],
];

const config: ExpoConfig = {
  name: 'Gaugewalk',
  slug: 'gaugewalk',
  scheme: 'gaugewalk',
  version: '0.1.0',
  platforms: isHeadset ? ['android'] : ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    googleServicesFile: iosFirebaseFile,
    // Without it, iOS withholds urgent alarms during a Focus such as Sleep.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: {
      NSLocalNetworkUsageDescription: 'Gaugewalk connects to your plant’s server on this network.',
    },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: androidFirebaseFile,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: BRAND_COLOR,
    },
  },
  plugins: [
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: BRAND_COLOR }],
    ['expo-notifications', { icon: './assets/notification-icon.png' }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Gaugewalk uses the camera for photos of your work, markers and AR guidance.',
        microphonePermission: 'Gaugewalk records sound with the videos that you take.',
        photosPermission: 'Gaugewalk attaches the photos and videos that you choose.',
      },
    ],
    ['expo-camera', { recordAudioAndroid: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Gaugewalk stops sharing your position when you leave the site.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    ['expo-audio', { enableBackgroundPlayback: false }],
    ['./plugins/with-viro', { android: { xRMode: isHeadset ? ['AR', 'QUEST'] : ['AR'] } }],
    ...(isHeadset ? ['./plugins/with-headset-window'] : []),
    ['expo-localization', { supportedLocales: ['en', 'ar'] }],
    ...(hasCrashReporting ? crashReportingPlugins : []),
  ],
  experiments: { reactCompiler: true },
  extra: { hasCrashReporting },
};

export default config;
