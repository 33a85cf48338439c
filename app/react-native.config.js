/* global module, process */
const { GOOGLE_SERVICES_JSON, GOOGLE_SERVICE_INFO_PLIST } = process.env;

// Firebase's native half is left out of a platform that has no services file, since its build steps need one.
const firebase = {
  platforms: {
    ...(!GOOGLE_SERVICES_JSON && { android: null }),
    ...(!GOOGLE_SERVICE_INFO_PLIST && { ios: null }),
  },
};

module.exports = {
  dependencies: { '@react-native-firebase/app': firebase, '@react-native-firebase/crashlytics': firebase },
};
