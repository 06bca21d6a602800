const firebaseFiles = require('./firebase-files');

const unlinked = { platforms: { ios: null, android: null } };

// Firebase's native code stops a build that has no Firebase files.
module.exports = {
  dependencies: firebaseFiles
    ? {}
    : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};
