import type { StartSync } from '@thoughts/core/sync/status'
import { startCloudSync } from '@thoughts/core/sync/cloudSync'
import { AppState } from 'react-native'
import { context } from '../context'
import { crashLogger } from '../crash/crashLogger'
import { inSlices } from '../inSlices'
import { deviceStore } from '../storage/deviceStore'
import { connectivity } from './connectivity'
import { iCloudStore } from './iCloudStore'

export type { SyncControls } from '@thoughts/core/sync/status'

function after(delay: number, task: () => void): () => void {
  const timer = setTimeout(task, delay)
  return () => clearTimeout(timer)
}

export const startSync: StartSync = onStatus => {
  const sync = startCloudSync(
    context,
    { cloud: iCloudStore, connectivity, settings: deviceStore, crashLogger, after, inSlices },
    onStatus
  )
  // On leaving too: iOS soon stops timers, and a thought saved just before would wait for days.
  const appState = AppState.addEventListener('change', state => {
    if (state === 'active' || state === 'background') sync.requestSync()
  })
  const stop = (): void => {
    appState.remove()
    sync.stop()
  }
  return { ...sync, stop }
}
