const {
  AndroidConfig: { Colors, Strings, Styles },
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidManifest,
  withAndroidStyles,
  withStringsXml,
} = require('expo/config-plugins')

// Asking for a permission would otherwise hide the app from devices without that hardware.
const OPTIONAL_HARDWARE = ['camera', 'camera.autofocus', 'microphone']

const edit = change => mod => ({ ...mod, modResults: change(mod.modResults) })

/** What Expo's config has no field for: the icon's label, the pickers' accent, optional hardware. */
module.exports = function withAndroidShell(config, { label, accent }) {
  const setAccent = value => edit(xml => Colors.assignColorValue(xml, { name: 'accent', value }))
  config = withAndroidColors(config, setAccent(accent.light))
  config = withAndroidColorsNight(config, setAccent(accent.dark))
  config = withAndroidStyles(
    config,
    edit(xml =>
      Styles.assignStylesValue(xml, {
        add: true,
        parent: Styles.getAppThemeGroup(),
        name: 'colorAccent',
        value: '@color/accent',
      })
    )
  )
  config = withStringsXml(
    config,
    edit(xml => Strings.setStringItem([{ $: { name: 'app_name' }, _: label }], xml))
  )
  return withAndroidManifest(config, mod => {
    mod.modResults.manifest['uses-feature'] = OPTIONAL_HARDWARE.map(name => ({
      $: { 'android:name': `android.hardware.${name}`, 'android:required': 'false' },
    }))
    return mod
  })
}
