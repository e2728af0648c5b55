const { existsSync } = require("node:fs");
const path = require("node:path");

const FIREBASE_CONFIG_FILES = {
  android: "android/app/google-services.json",
  ios: "ios/GoogleService-Info.plist"
};

// Firebase fails without its configuration file, so a platform that has none does not link it.
const unlinkedPlatforms = Object.fromEntries(
  Object.entries(FIREBASE_CONFIG_FILES)
    .filter(([, file]) => !existsSync(path.join(__dirname, file)))
    .map(([platform]) => [platform, null])
);

module.exports = {
  dependencies: {
    "@react-native-firebase/app": { platforms: unlinkedPlatforms },
    "@react-native-firebase/crashlytics": { platforms: unlinkedPlatforms }
  }
};
