const { withMainActivity } = require('expo/config-plugins')
const { editOnce, replaceAnchor } = require('./patch')

const IMPORTS = `import android.content.Intent
import expo.modules.shareintent.ExpoShareIntentSingleton
import java.io.File
`

const ON_CREATE = `    // Android hands an old intent to an activity that is restored, or opened from the recent apps.
    val fromRecents = (intent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || fromRecents) setIntent(Intent(Intent.ACTION_MAIN))
    holdShare(intent)
`

const METHODS = `
  // After the system has killed the app, this runs before React can listen.
  override fun onNewIntent(intent: Intent) {
    setIntent(intent)
    if (!holdShare(intent)) super.onNewIntent(intent)
  }

  // Leaves a share where the app asks for it each time that it becomes active.
  private fun holdShare(share: Intent): Boolean {
    if (share.action != Intent.ACTION_SEND && share.action != Intent.ACTION_SEND_MULTIPLE) return false
    // The library reads no subject, no styled text, and no text beside an image.
    val text: String = share.getCharSequenceExtra(Intent.EXTRA_TEXT)?.toString() ?: ""
    val title = share.getCharSequenceExtra(Intent.EXTRA_SUBJECT) ?: share.getCharSequenceExtra(Intent.EXTRA_TITLE)
    share.putExtra(Intent.EXTRA_TEXT, text).putExtra(Intent.EXTRA_TITLE, title?.toString() ?: "")
    if (share.type?.startsWith("text/plain") == false) runCatching { File(cacheDir, "shared-caption").writeText(text) }
    ExpoShareIntentSingleton.intent = share
    ExpoShareIntentSingleton.isPending = true
    return true
  }
`

/** @param {string} source */
function patchActivity(source) {
  source = replaceAnchor(source, /^import android\.os\.Bundle\n/m, `$&${IMPORTS}`)
  return replaceAnchor(
    source,
    /^ {4}super\.onCreate\(null\)\n {2}\}\n/m,
    `${ON_CREATE}$&${METHODS}`
  )
}

/** The other half is lib/share/incomingShares.ts. */
module.exports = config => withMainActivity(config, editOnce('holdShare', patchActivity))
module.exports.patchActivity = patchActivity
