import type { CrashLogger } from '@thoughts/core/ports/crashLogger'

/** Crashlytics has no browser version, so nothing leaves the browser. */
export const crashLogger: CrashLogger = { record() {} }

export function startCrashReports(): void {}
