const {
  AndroidConfig,
  withAndroidColorsNight,
  withFinalizedMod,
  withPlugins,
} = require('expo/config-plugins')
const { readdirSync, readFileSync, writeFileSync } = require('node:fs')
const { join } = require('node:path')

function addBlackAppearance(mod) {
  const catalog = join(
    mod.modRequest.platformProjectRoot,
    mod.modRequest.projectName,
    'Colors.xcassets'
  )
  const colorSet = readdirSync(catalog).find(name => name.startsWith('BootSplashBackground'))
  const file = join(catalog, colorSet, 'Contents.json')
  const contents = JSON.parse(readFileSync(file, 'utf8'))
  const black = { red: '0.000', green: '0.000', blue: '0.000', alpha: '1.000' }
  contents.colors[1] = {
    idiom: 'universal',
    appearances: [{ appearance: 'luminosity', value: 'dark' }],
    color: { 'color-space': 'srgb', components: black },
  }
  writeFileSync(file, JSON.stringify(contents, null, 2))
  return mod
}

/** The mark on white, and on black in dark mode through each system's own night colours. */
module.exports = function withSplash(config, { logo }) {
  const { platforms } = config
  // Given the web platform, the plugin would rewrite public/index.html at every prebuild.
  config.platforms = ['ios', 'android']
  config = withPlugins(config, [
    [
      'react-native-bootsplash',
      { logo, logoWidth: 96, background: '#FFFFFF', assetsOutput: '.expo/bootsplash' },
    ],
  ])
  config.platforms = platforms

  config = withAndroidColorsNight(config, mod => {
    const color = { name: 'bootsplash_background', value: '#000000' }
    mod.modResults = AndroidConfig.Colors.assignColorValue(mod.modResults, color)
    return mod
  })
  return withFinalizedMod(config, ['ios', addBlackAppearance])
}
