import { AppState, BackHandler, NativeModules, Platform, TurboModuleRegistry } from 'react-native'
import { installNotificationSystem } from './notificationSystem'

/** The native modules that the whole app meets at launch: a phone signed out of iCloud. */
export function installPhone() {
  const emitter = fields => Object.assign(new globalThis.expo.EventEmitter(), fields)
  const subscribe = () => ({ remove() {} })
  const notifications = installNotificationSystem()
  const shares = emitter({ hasShareIntent: () => false, clearShareIntent() {} })
  const backHandlers = []

  const { getEnforcing } = TurboModuleRegistry
  const splash = { hide: jest.fn(async () => {}) }
  Object.assign(TurboModuleRegistry, {
    getEnforcing: name =>
      name === 'RNBootSplash' ? splash : /^RNC\w+Picker$/.test(name) ? {} : getEnforcing(name),
  })
  Object.assign(NativeModules, {
    CloudStorageKVStore: { onKVStoreChangedExternally: subscribe },
    CloudStorageCloudKit: {
      isCloudAvailable: async () => false,
      onCloudAvailabilityChanged: subscribe,
    },
  })
  jest.doMock('expo-intent-launcher/build/ExpoIntentLauncher', () => ({}))
  jest.doMock('expo-constants', () => ({ expoConfig: { scheme: 'thoughts' } }))
  jest.doMock('expo-share-intent/build/ExpoShareIntentModule', () => shares)
  jest.doMock('expo-network/build/ExpoNetwork', () => ({
    getNetworkStateAsync: async () => ({ isConnected: true }),
    addListener: subscribe,
  }))
  jest.doMock('expo-speech-recognition/build/ExpoSpeechRecognitionModule', () => ({
    ExpoSpeechRecognitionModule: emitter({
      getSupportedLocales: async () => ({ locales: ['en-US'], installedLocales: [] }),
      isRecognitionAvailable: () => true,
    }),
  }))
  jest.doMock('expo-localization/build/ExpoLocalization', () => ({
    getLocales: () => [{ languageTag: 'en-GB' }],
    getCalendars: () => [{ uses24hourClock: true }],
  }))
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
    backHandlers.push(handler)
    return { remove: () => void backHandlers.splice(backHandlers.indexOf(handler), 1) }
  })
  if (Platform.OS === 'android') jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34)
  AppState.currentState = 'active'

  return {
    notifications,
    shares,
    splash,
    pressBack: () => [...backHandlers].reverse().some(handler => handler()),
  }
}
