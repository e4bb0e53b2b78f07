const { getDefaultConfig } = require('expo/metro-config')

const config = getDefaultConfig(__dirname)

// A module runs when it is first used, so that launch pays only for the first screen.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
})

// The same icons drawn as plain SVG, which spares a browser react-native-svg's layer.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    platform === 'web'
      ? name.replace(/^lucide-react-native\/icons\/(.+)/, 'lucide-react/icons/$1')
      : name,
    platform
  )

module.exports = config
