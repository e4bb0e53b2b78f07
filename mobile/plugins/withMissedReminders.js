const { AndroidConfig, withAndroidManifest, withMainApplication } = require('expo/config-plugins')
const { editOnce, replaceAnchor } = require('./patch')

const IMPORTS = `import android.content.BroadcastReceiver
import android.content.Context
import android.content.Intent
import expo.modules.notifications.notifications.interfaces.SchedulableNotificationTrigger
import expo.modules.notifications.service.delegates.ExpoSchedulingDelegate
`

const RECEIVER = `// An alarm leaves the list when it rings, so one that is past and still listed was missed.
class MissedReminders : BroadcastReceiver() {
  override fun onReceive(context: Context, intent: Intent) {
    val alarms = ExpoSchedulingDelegate(context)
    for (request in alarms.getAllScheduledNotifications()) {
      val trigger = request.trigger as? SchedulableNotificationTrigger ?: continue
      if (trigger.nextTriggerDate() == null) alarms.triggerNotification(request.identifier)
    }
  }
}

`

const STARTS = ['BOOT_COMPLETED', 'QUICKBOOT_POWERON', 'MY_PACKAGE_REPLACED']

/** @param {string} source */
function patchApplication(source) {
  source = replaceAnchor(source, /^import android\.app\.Application\n/m, `$&${IMPORTS}`)
  return replaceAnchor(source, /^class MainApplication /m, `${RECEIVER}$&`)
}

/**
 * When Android starts, expo-notifications drops the alarms that fell due while it was off. Only
 * until then can they be told from those that rang, so this shows them first.
 */
module.exports = function withMissedReminders(config) {
  config = withMainApplication(config, editOnce('MissedReminders', patchApplication))
  return withAndroidManifest(config, mod => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults)
    const name = '.MissedReminders'
    const action = STARTS.map(start => ({
      $: { 'android:name': `android.intent.action.${start}` },
    }))
    application.receiver = [
      ...(application.receiver ?? []).filter(({ $ }) => $['android:name'] !== name),
      {
        $: { 'android:name': name, 'android:exported': 'false' },
        // The library's receiver has -1.
        'intent-filter': [{ $: { 'android:priority': '1' }, action }],
      },
    ]
    return mod
  })
}
module.exports.patchApplication = patchApplication
