import { KINDS } from '../model/records'
import type { LocalRepository } from '../ports/repository'
import { keyOf } from '../storage/codec'
import { packChunk, type Entry } from './chunk'
import { slotOf } from './cloudValue'
import { chunkAt, type CloudView, type Pause } from './cloudView'
import { sameVersion } from './versions'

/** All at one moment, so that a rescued copy is never left behind by the merge that made it. */
function entriesBySlot(
  repository: LocalRepository,
  slots: readonly number[]
): Map<number, Entry[]> {
  const bySlot = new Map(slots.map(slot => [slot, [] as Entry[]]))
  for (const kind of KINDS) {
    for (const stored of repository.listStored(kind)) {
      bySlot.get(slotOf(stored.id))?.push({ kind, stored })
    }
  }
  return bySlot
}

/** Each version is in the cloud once. Where two keys hold it, the lower device id keeps its copy. */
function packSlot(ownId: string, view: CloudView, slot: number, local: readonly Entry[]): string {
  const current = chunkAt(view.get(ownId), slot)
  // What the key holds and the device can't read locally is carried along, not dropped.
  const candidates = new Map(current.entries)
  for (const entry of local) candidates.set(keyOf(entry.kind, entry.stored.id), entry)

  const kept: Entry[] = []
  let unchanged = !current.damaged
  for (const [key, entry] of candidates) {
    const holders: string[] = []
    for (const [deviceId, snapshot] of view) {
      const held = chunkAt(snapshot, slot).entries.get(key)
      if (sameVersion(held?.stored, entry.stored)) holders.push(deviceId)
    }
    const ours = (holders.sort()[0] ?? ownId) === ownId
    if (ours) kept.push(entry)
    if (ours ? holders.length === 0 : current.entries.has(key)) unchanged = false
  }
  return unchanged ? current.text : packChunk(kept)
}

/** The chunks that this device's key should hold in the given slots. */
export async function packOwnSlots(
  repository: LocalRepository,
  view: CloudView,
  slots: readonly number[],
  pause: Pause
): Promise<Map<number, string>> {
  const packed = new Map<number, string>()
  for (const [slot, local] of entriesBySlot(repository, slots)) {
    if (local.length > 0) await pause()
    packed.set(slot, packSlot(repository.deviceId, view, slot, local))
  }
  return packed
}
