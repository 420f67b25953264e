const { hasFirebase } = require('./plugins/firebase-files');

const UNLINKED = { platforms: { ios: null, android: null } };

// The native Firebase packages cannot be built without their configuration files.
module.exports = {
  dependencies: hasFirebase
    ? {}
    : { '@react-native-firebase/app': UNLINKED, '@react-native-firebase/crashlytics': UNLINKED },
};
