const { existsSync } = require('node:fs');

const FIREBASE_FILES = {
  android: 'android/app/google-services.json',
  ios: 'ios/GoogleService-Info.plist',
};

const withoutFirebase = Object.keys(FIREBASE_FILES).filter(
  (platform) => !existsSync(`${__dirname}/${FIREBASE_FILES[platform]}`),
);

const unlinkedOn = (platforms) => ({
  platforms: Object.fromEntries(platforms.map((platform) => [platform, null])),
});

module.exports = {
  dependencies: {
    // Its build steps fail without a Firebase project.
    '@react-native-firebase/crashlytics': unlinkedOn(withoutFirebase),
    // Its Android half does not build, and Wear OS has a bridge of our own.
    'react-native-watch-connectivity': unlinkedOn(['android']),
  },
};
