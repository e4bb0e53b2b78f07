// The stand-ins outlive the app's process, so they look React Native up each time.
export const isAndroid = require('react-native').Platform.OS === 'android'

export function emitToApp(name: string, body: unknown): void {
  require('react-native').DeviceEventEmitter.emit(name, body)
}

/** The native half of a module whose events come through `emitToApp`. */
export const eventSource = { addListener() {}, removeListeners() {} }

/** An Expo module, which has events of its own. */
export const expoModule = <T extends object>(fields: T) =>
  Object.assign(new globalThis.expo.EventEmitter<any>(), fields)

/** Replaces the one file of a library that loads its native module. */
export function mockNative(file: string, module: object): void {
  jest.doMock(`../../node_modules/${file}`, () => ({
    __esModule: true,
    default: module,
    ...module,
  }))
}
