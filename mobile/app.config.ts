import type { ExpoConfig } from 'expo/config'

const BUNDLE_ID = 'com.example.thoughts'

const config: ExpoConfig = {
  name: 'Personal Task Reminder',
  slug: 'personal-task-reminder',
  version: '1.0.0',
  scheme: 'thoughts',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: BUNDLE_ID, supportsTablet: true },
  android: { package: BUNDLE_ID },
  web: { output: 'single' },
  experiments: { typedRoutes: true, reactCompiler: true },
  plugins: ['expo-router'],
}

export default config
