const { hasFirebaseFiles } = require('./plugins/firebaseFiles')

const unlinked = { platforms: { ios: null, android: null } }

module.exports = {
  dependencies: {
    // On Android this library is a Google Drive client, and the app syncs only through iCloud.
    'react-native-cloud-storage': { platforms: { android: null } },
    ...(!hasFirebaseFiles(__dirname) && {
      '@react-native-firebase/app': unlinked,
      '@react-native-firebase/crashlytics': unlinked,
    }),
  },
}
