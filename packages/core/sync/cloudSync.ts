import { UserError } from '../model/userError'
import { iso } from '../model/time'
import type { CloudStore } from '../ports/cloudStore'
import type { Connectivity } from '../ports/connectivity'
import type { Context } from '../ports/context'
import type { CrashLogger } from '../ports/crashLogger'
import type { KeyValueStore } from '../ports/keyValueStore'
import { openAccountLink } from './accountLink'
import { snapshotKey } from './cloudView'
import { openReplica } from './replica'
import { statusOf, type SyncControls, type SyncReason, type SyncReport } from './status'

const ENABLED = 'sync/enabled'
const LAST_SYNC = 'sync/lastSyncAt'
const TURNED_DOWN = 'sync/turnedDown'
// Long enough that sorting the Inbox is one push and not one for each card.
const QUIET_AFTER_WRITE = 2000

export interface SyncPorts {
  cloud: CloudStore
  connectivity: Connectivity
  settings: KeyValueStore
  crashLogger: CrashLogger
  /** Runs `task` later. The function that it returns calls it off. */
  after(delay: number, task: () => void): () => void
}

/** Keeps the repository in step with the cloud. It only observes, so every write counts the same. */
export interface CloudSync extends SyncControls {
  /** Syncs at once, or after the round that is under way. */
  requestSync(): void
}

export function startCloudSync(
  context: Context,
  { cloud, connectivity, settings, crashLogger, after }: SyncPorts,
  onStatus: (status: SyncReport) => void
): CloudSync {
  const { repository } = context
  // A round that is stopped never comes back from its pause.
  const pause = (): Promise<void> => new Promise(resume => after(0, () => stopped || resume()))
  const replica = openReplica(repository, pause)
  const link = openAccountLink(context, cloud, settings)
  let reason: SyncReason | null = null
  let reported = ''
  let stopped = false
  let running = false
  let requested = false
  let callOffTimer = (): void => {}

  const isEnabled = (): boolean => settings.get(ENABLED) !== 'false'
  const wasTurnedDown = (): boolean => settings.get(TURNED_DOWN) !== undefined
  const isActive = (): boolean => !stopped && isEnabled()

  function report(): void {
    const status = statusOf(isEnabled(), reason, settings.get(LAST_SYNC) ?? null)
    if (stopped || JSON.stringify(status) === reported) return
    reported = JSON.stringify(status)
    onStatus(status)
  }

  async function push(value: string): Promise<SyncReason | null> {
    // The account or the switch may have changed while the records were being packed.
    if (!link.isIn(await cloud.readAll())) return 'accountChanged'
    if (!isActive()) return null
    settings.remove(TURNED_DOWN)
    const result = await cloud.write(snapshotKey(repository.deviceId), value)
    return result === 'overQuota' ? 'quota' : null
  }

  async function round(): Promise<SyncReason | null> {
    if (!(await cloud.isSignedIn())) return 'signedOut'
    if (!(await connectivity.isOnline())) return 'offline'
    if (!(await link.establish())) return 'quota'
    const cloudValues = await cloud.readAll()
    if (!link.isIn(cloudValues)) return 'accountChanged'

    const { value, differs, problem } = await replica.reconcile(cloudValues)
    const due = value !== undefined && (differs || wasTurnedDown())
    const obstacle = (due ? await push(value) : null) ?? (wasTurnedDown() ? 'quota' : problem)
    if (obstacle === null && isActive()) settings.set(LAST_SYNC, iso(context.now()))
    return obstacle
  }

  function failed(error: unknown): SyncReason {
    if (!(error instanceof UserError)) crashLogger.record(error)
    return 'failed'
  }

  async function runRounds(): Promise<void> {
    running = true
    while (requested && isActive()) {
      requested = false
      reason = await round().catch(failed)
      report()
    }
    running = false
  }

  function requestSync(): void {
    callOffTimer()
    requested = true
    if (!running) void runRounds()
  }

  /** The device's copy still shows the refused value. Pushing again waits for the next occasion. */
  function noteTurnedDown(): void {
    try {
      settings.set(TURNED_DOWN, 'true')
      reason = 'quota'
    } catch (error) {
      reason = failed(error)
    }
    report()
  }

  const subscriptions = [
    repository.subscribe(changes => {
      if (!replica.noteChanges(changes)) return
      callOffTimer()
      callOffTimer = after(QUIET_AFTER_WRITE, requestSync)
    }),
    cloud.subscribe(event => {
      link.notice(event)
      if (event === 'overQuota') noteTurnedDown()
      else requestSync()
    }),
    connectivity.subscribe(requestSync),
  ]
  report()
  requestSync()

  return {
    requestSync,
    setEnabled(enabled) {
      settings.set(ENABLED, String(enabled))
      report()
      requestSync()
    },
    acceptAccount() {
      if (reason === 'accountChanged') link.accept()
      requestSync()
    },
    stop() {
      stopped = true
      callOffTimer()
      subscriptions.forEach(unsubscribe => unsubscribe())
    },
  }
}
