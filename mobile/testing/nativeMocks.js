// Native modules that every screen needs. A test of an adapter mocks its own module.
require('react-native-gesture-handler/jestSetup')

jest.mock('react-native-nitro-modules', () => ({ NitroModules: {} }))
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'))
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest')
)
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }))
jest.mock('expo-clipboard/build/ExpoClipboard', () => {
  let text = ''
  const clipboard = {
    hasStringAsync: async () => text !== '',
    getStringAsync: async () => text,
    setStringAsync: async copied => ((text = copied), true),
  }
  return { __esModule: true, default: clipboard, clipboardEventName: 'onClipboardChanged' }
})
