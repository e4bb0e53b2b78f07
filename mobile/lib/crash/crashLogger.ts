/* eslint-disable @typescript-eslint/no-require-imports -- loaded only where reports are on */
import type { CrashLogger } from '@thoughts/core/ports/crashLogger'
import Constants from 'expo-constants'
import { withoutMessage, withoutMessageData } from './withoutMessage'

interface Hermes {
  enablePromiseRejectionTracker?(options: {
    allRejections: boolean
    onUnhandled(id: number, rejection: unknown): void
  }): void
}

// After the first screen. Until then the native side reports a crash by itself.
const CONNECT_AFTER = 3000

/** Without the owner's Firebase files the native module isn't linked, and importing it throws. */
const isOn = (): boolean => !__DEV__ && Constants.expoConfig?.extra?.crashReports === true

function guardGlobalHandler(): void {
  const next = ErrorUtils.getGlobalHandler()
  ErrorUtils.setGlobalHandler((error, isFatal) => next(withoutMessage(error), isFatal))
}

let send: ((error: Error) => void) | undefined

function connect(): void {
  if (send) return
  send = () => {}
  try {
    const firebase: typeof import('@react-native-firebase/crashlytics') = require('@react-native-firebase/crashlytics')
    const crashlytics = firebase.getCrashlytics()
    send = error => firebase.recordError(crashlytics, error)
  } catch {
    // Reports are dropped, and the app carries on.
  }
  // Crashlytics has just put its own handler in front, and that one sends messages as they are.
  guardGlobalHandler()
}

export const crashLogger: CrashLogger = {
  record(error) {
    if (!isOn()) return
    connect()
    send?.(withoutMessage(error))
  },
}

/** Takes the message off every way that an error has of reaching Crashlytics. */
export function startCrashReports(): void {
  if (!isOn()) return
  guardGlobalHandler()
  // An error in a render skips the global handler on its way to the native side.
  const { default: exceptions } = require('react-native/Libraries/Core/ExceptionsManager')
  exceptions.unstable_setExceptionDecorator(withoutMessageData)
  // Crashlytics watches a Promise polyfill that Hermes doesn't use.
  const hermes = (globalThis as { HermesInternal?: Hermes }).HermesInternal
  hermes?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_, rejection) => crashLogger.record(rejection),
  })
  setTimeout(connect, CONNECT_AFTER)
}
