export type SyncReason =
  | 'unsupported'
  | 'signedOut'
  | 'offline'
  | 'accountChanged'
  | 'quota'
  | 'damaged'
  | 'newerFormat'
  | 'failed'

export interface SyncReport {
  state: 'on' | 'off' | 'unavailable' | 'error'
  /** The user's switch. */
  enabled: boolean
  /** Why the state is unavailable or error; otherwise null. */
  reason: SyncReason | null
  lastSyncAt: string | null
  /** Set when iCloud has room only for thoughts finished after this time. */
  finishedAfter?: string
}

export interface SyncControls {
  /** Throws a `UserError` when the choice could not be kept. */
  setEnabled(enabled: boolean): void
  /** The user agreed to send this device's thoughts to the new iCloud account. */
  acceptAccount(): void
  stop(): void
}

/** Reports a status at once, and again whenever it changes. */
export type StartSync = (onStatus: (status: SyncReport) => void) => SyncControls

const UNAVAILABLE: readonly SyncReason[] = ['unsupported', 'signedOut', 'offline', 'accountChanged']

export function statusOf(
  enabled: boolean,
  reason: SyncReason | null,
  lastSyncAt: string | null
): SyncReport {
  if (!enabled) return { state: 'off', enabled, reason: null, lastSyncAt }
  const state = reason === null ? 'on' : UNAVAILABLE.includes(reason) ? 'unavailable' : 'error'
  return { state, enabled, reason, lastSyncAt }
}
