const hasCrashReporting = Boolean(process.env.GOOGLE_SERVICES_JSON && process.env.GOOGLE_SERVICES_PLIST);
const unlinked = { platforms: { android: null, ios: null } };

module.exports = {
  dependencies: hasCrashReporting
    ? {}
    : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};
