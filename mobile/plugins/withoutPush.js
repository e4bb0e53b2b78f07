const { AndroidConfig, withAndroidManifest, withEntitlementsPlist } = require('expo/config-plugins')

/** Reminders are local, but expo-notifications always prepares for push. List this before it. */
module.exports = function withoutPush(config) {
  config = withEntitlementsPlist(config, mod => {
    delete mod.modResults['aps-environment']
    return mod
  })
  return withAndroidManifest(config, mod => {
    // With Firebase set up for crash reports, its messaging would otherwise fetch a push token.
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults),
      'firebase_messaging_auto_init_enabled',
      'false'
    )
    return mod
  })
}
