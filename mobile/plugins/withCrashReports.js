const { withPlugins } = require('expo/config-plugins')
const { FIREBASE_FILES, hasFirebaseFiles } = require('./firebaseFiles')

/** Firebase's own plugins stop a prebuild when its files are missing, so they run only with them. */
module.exports = function withCrashReports(config) {
  const crashReports = hasFirebaseFiles(config._internal.projectRoot)
  config.extra = { ...config.extra, crashReports }
  if (!crashReports) return config

  config.ios.googleServicesFile = FIREBASE_FILES.ios
  config.android.googleServicesFile = FIREBASE_FILES.android
  return withPlugins(config, ['@react-native-firebase/app', '@react-native-firebase/crashlytics'])
}
