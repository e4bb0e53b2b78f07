const SECRET = 'Biopsy results'
const secretError = () =>
  new TypeError(`Cannot read "${SECRET}"\n    at ${SECRET} (clinic:10:30)`, { cause: SECRET })

/** A release build, with the real JavaScript of Crashlytics and of React Native's error handling. */
function launch({ crashReports = true, firebaseStarted = true } = {}) {
  jest.resetModules()
  jest.useFakeTimers()
  jest.spyOn(console, 'error').mockImplementation(() => {})
  jest.doMock('expo-constants', () => ({ expoConfig: { extra: { crashReports } } }))
  const { TurboModuleRegistry } = require('react-native')

  // Everything that crosses to the native side, from where it can reach Firebase.
  const sent = { reports: [], crashes: [], other: [] }
  const keep =
    list =>
    async (...args) =>
      void list.push(...args)
  const apps = firebaseStarted ? [{ appConfig: { name: '[DEFAULT]' }, options: {} }] : []
  const natives = {
    NativeRNFBTurboApp: { NATIVE_FIREBASE_APPS: apps, addListener() {}, removeListeners() {} },
    NativeRNFBTurboCrashlytics: {
      isCrashlyticsCollectionEnabled: true,
      isErrorGenerationOnJSCrashEnabled: true,
      isCrashlyticsJavascriptExceptionHandlerChainingEnabled: true,
      recordErrorPromise: keep(sent.reports),
      logPromise: keep(sent.other),
      setAttribute: keep(sent.other),
    },
  }
  const { get } = TurboModuleRegistry
  const lookups = jest.fn(name => natives[name] ?? get(name))
  TurboModuleRegistry.get = lookups
  jest.doMock('react-native/Libraries/Core/NativeExceptionsManager', () => ({
    default: { reportException: keep(sent.crashes) },
  }))
  const exceptions = require('react-native/Libraries/Core/ExceptionsManager').default
  ErrorUtils.setGlobalHandler(exceptions.handleException)
  const enablePromiseRejectionTracker = jest.fn()
  Object.assign(globalThis, { __DEV__: false, HermesInternal: { enablePromiseRejectionTracker } })

  const { crashLogger, startCrashReports } = require('./crashLogger')
  startCrashReports()
  return {
    crashLogger,
    exceptions,
    reject: reason => enablePromiseRejectionTracker.mock.calls[0][0].onUnhandled(1, reason),
    firebaseLoaded: () => lookups.mock.calls.some(([name]) => name.includes('RNFB')),
    async settled() {
      await jest.advanceTimersByTimeAsync(5000)
      expect(JSON.stringify(sent)).not.toContain(SECRET)
      return sent
    },
  }
}

afterEach(() => Object.assign(globalThis, { __DEV__: true, HermesInternal: undefined }))

test('a recorded error is reported by its kind and place', async () => {
  const { crashLogger, settled } = launch()
  crashLogger.record(secretError())
  const [report] = (await settled()).reports
  expect(report.message).toBe('TypeError')
  expect(report.frames[0].fn).toBe('secretError')
})

test.each([[SECRET], [{ title: SECRET }], [null], [Object.assign(new Error(), { name: SECRET })]])(
  'anything else that is thrown is reported without its content (%#)',
  async thrown => {
    const { crashLogger, settled } = launch()
    crashLogger.record(thrown)
    ErrorUtils.getGlobalHandler()(thrown, true)
    expect((await settled()).reports).toHaveLength(2)
  }
)

test('an uncaught error still ends the app, without its message, before and after loading', async () => {
  const { settled, firebaseLoaded } = launch()
  ErrorUtils.getGlobalHandler()(secretError(), true)
  expect(firebaseLoaded()).toBe(false)
  await settled()
  ErrorUtils.getGlobalHandler()(secretError(), true)
  const { reports, crashes } = await settled()
  expect(reports).toMatchObject([{ message: 'TypeError' }])
  expect(crashes).toMatchObject(Array(2).fill({ message: 'TypeError', isFatal: true }))
})

test('an error in a render reaches the native side without its message', async () => {
  const { exceptions, settled } = launch()
  exceptions.handleException(secretError(), true)
  const [crash] = (await settled()).crashes
  expect(crash).toMatchObject({ message: 'TypeError', isFatal: true })
  expect(crash.stack[0].methodName).toBe('secretError')
})

test('an unhandled rejection is reported without its message', async () => {
  const { reject, settled } = launch()
  reject(secretError())
  expect((await settled()).reports).toMatchObject([{ message: 'TypeError' }])
})

test('when Firebase fails to start, reports are dropped and nothing throws', async () => {
  const { crashLogger, settled } = launch({ firebaseStarted: false })
  crashLogger.record(secretError())
  expect((await settled()).reports).toEqual([])
})

test('without the Firebase files, Firebase is never loaded', async () => {
  const { crashLogger, settled, firebaseLoaded } = launch({ crashReports: false })
  crashLogger.record(secretError())
  await settled()
  expect(firebaseLoaded()).toBe(false)
})
