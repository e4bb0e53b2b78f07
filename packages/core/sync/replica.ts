import type { Change, LocalRepository } from '../ports/repository'
import { EMPTY_CHUNK } from './chunk'
import { joinChunks, slotOf, SLOTS } from './cloudValue'
import {
  changedChunks,
  readCloudView,
  type CloudView,
  type Pause,
  type DeviceSnapshot,
} from './cloudView'
import { packOwnSlots } from './ownSnapshot'
import { pull } from './pull'
import { sameVersion } from './versions'

export interface Reconciled {
  /** What this device's key should hold. Undefined if a newer release wrote it. */
  value: string | undefined
  /** Whether the key holds something else now. */
  differs: boolean
  /** What could not be read, and isn't put right by writing `value`. */
  problem: DeviceSnapshot['problem']
}

/** This device's records set against the cloud's. What waits to be pushed is the difference. */
export interface Replica {
  /** False when there is nothing to push, as after a card was only shown. */
  noteChanges(changes: readonly Change[]): boolean
  reconcile(cloudValues: Record<string, string>): Promise<Reconciled>
}

const EMPTY_CHUNKS = SLOTS.map(() => EMPTY_CHUNK.text)

function problemIn(view: CloudView, ownId: string): DeviceSnapshot['problem'] {
  const snapshots = [...view]
  if (snapshots.some(([, snapshot]) => snapshot.problem === 'newerFormat')) return 'newerFormat'
  return snapshots.some(([id, snapshot]) => id !== ownId && snapshot.problem) ? 'damaged' : null
}

/** All that it remembers is a shortcut: after a restart it is worked out again from the records. */
export function openReplica(repository: LocalRepository, pause: Pause): Replica {
  let merged: CloudView = new Map()
  const ownChunks = [...EMPTY_CHUNKS]
  const staleSlots = new Set(SLOTS)

  return {
    noteChanges(changes) {
      const shared = changes.filter(({ before, after }) => !sameVersion(before, after))
      for (const { id } of shared) staleSlots.add(slotOf(id))
      return shared.length > 0
    },

    async reconcile(cloudValues) {
      const view = await readCloudView(cloudValues, merged, pause)
      const changed = changedChunks(view, merged)
      const chunks = changed.map(([, chunk]) => chunk)
      await pull(repository, chunks, pause)
      merged = view

      const slots = [...new Set([...staleSlots, ...changed.map(([slot]) => slot)])]
      staleSlots.clear()
      const packed = await packOwnSlots(repository, view, slots, pause)
      packed.forEach((text, slot) => (ownChunks[slot] = text))

      const own = view.get(repository.deviceId)
      const value = own?.problem === 'newerFormat' ? undefined : joinChunks(ownChunks)
      const differs = value !== (own?.value ?? joinChunks(EMPTY_CHUNKS))
      return { value, differs, problem: problemIn(view, repository.deviceId) }
    },
  }
}
