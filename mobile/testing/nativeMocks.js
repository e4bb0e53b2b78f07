// Native modules that every screen needs. A test of an adapter mocks its own module.
require('react-native-gesture-handler/jestSetup')

jest.mock('react-native-nitro-modules', () => ({ NitroModules: {} }))
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'))
jest.mock('react-native-keyboard-controller/src/specs/NativeKeyboardController', () => ({
  default: {
    getConstants: () => ({ keyboardBorderRadius: 0 }),
    addListener() {},
    removeListeners() {},
    preload() {},
    setInputMode() {},
    setDefaultMode() {},
  },
}))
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
// The test renderer's views have no native tags to look up or to send commands to.
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  findNodeHandle: view => (view ? 1 : null),
  dispatchCommand() {},
  sendAccessibilityEvent() {},
}))
