import type { StartSync } from '@thoughts/core/sync/status'

export type { SyncControls } from '@thoughts/core/sync/status'

/** Android and the browser have no iCloud. Only the iOS twin loads the sync code. */
export const startSync: StartSync = onStatus => {
  onStatus({ state: 'unavailable', enabled: false, reason: 'unsupported', lastSyncAt: null })
  return { setEnabled() {}, acceptAccount() {}, stop() {} }
}
