const { withPlugins } = require('expo/config-plugins')
const { hasFirebaseFiles } = require('./firebaseFiles')

/** In one place, because a second use of expo-build-properties clears what the first one set. */
module.exports = function withIosBuild(config) {
  const ios = {
    // An app built with Xcode 27 crashes at launch without the scene life cycle.
    enableSceneSupport: true,
    // Firebase comes through Swift Package Manager, which needs dynamic frameworks.
    ...(hasFirebaseFiles(config._internal.projectRoot) && { useFrameworks: 'dynamic' }),
  }
  return withPlugins(config, [['expo-build-properties', { ios }]])
}
