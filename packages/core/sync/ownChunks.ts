import type { Steps } from '../model/steps'
import { compareText } from '../model/time'
import { packChunk, type Chunk } from './chunk'
import { OPEN } from './cloudValue'
import type { Share } from './cloudView'
import type { Filed } from './localPages'
import { canonical, sameVersion, type Entry } from './versions'

// A chunk's size before packing, as a share of the quota. Large is about 45 thoughts, which compress
// well. Open ones are packed again at every change, so they go in small ones while room is no worry.
const [LARGE, SMALL] = [1 / 64, 1 / 256]
const MANY_OPEN = 2000

export interface PageContent {
  ownId: string
  page: string
  local: ReadonlyMap<string, Filed>
  /** The shares that will stay in iCloud, the device's own included. */
  shares: readonly Share[]
  /** What was packed for this page before, whether or not there was room for it. */
  packed: readonly Chunk[]
  /** True for a record that the device can't read. Its key carries that along. */
  isSetAside(entry: Entry): boolean
}

/** Each version is in iCloud once. Where two keys hold it, the lower device id keeps its copy. */
function entriesToHold({ ownId, local, shares, isSetAside }: PageContent): Map<string, Filed> {
  const wanted = new Map(local)
  const isWanted = ({ stored }: Entry): boolean =>
    sameVersion(wanted.get(stored.id)?.stored, stored)
  const heldHere = new Set<string>()
  for (const { entries } of shares.find(({ device }) => device === ownId)?.chunks ?? []) {
    for (const entry of entries) {
      const { id, updatedAt } = entry.stored
      if (!wanted.has(id) && isSetAside(entry)) wanted.set(id, { ...entry, at: updatedAt })
      if (isWanted(entry)) heldHere.add(id)
    }
  }
  for (const { device, chunks } of shares.filter(share => share.device !== ownId)) {
    for (const { entries } of chunks) {
      for (const entry of entries) {
        const { id } = entry.stored
        if (isWanted(entry) && (device < ownId || !heldHere.has(id))) wanted.delete(id)
      }
    }
  }
  return wanted
}

/** The chunks that this device would put on a page, given room. Only changed ones are packed. */
export function* ownChunks(content: PageContent, quota: number): Steps<Chunk[]> {
  const largest = quota * (content.page === OPEN && content.local.size < MANY_OPEN ? SMALL : LARGE)
  const wanted = entriesToHold(content)
  yield
  const loose = new Map(wanted)
  const inCloud = content.shares.find(({ device }) => device === content.ownId)
  const chunks: Chunk[] = []
  for (const chunk of [
    ...(inCloud && !inCloud.isFormat1 ? inCloud.chunks : []),
    ...content.packed,
  ]) {
    const isCurrent = chunk.entries.every(({ stored }) =>
      sameVersion(loose.get(stored.id)?.stored, stored)
    )
    if (chunk.damaged || !isCurrent) continue
    chunks.push(chunk)
    for (const { stored } of chunk.entries) loose.delete(stored.id)
  }
  if (loose.size === 0) return chunks

  // A small chunk takes the new records in, or each change would leave one more.
  const small = chunks.findIndex(({ text }) => text.length < largest / 5)
  for (const { stored } of small < 0 ? [] : chunks.splice(small, 1)[0]!.entries) {
    loose.set(stored.id, wanted.get(stored.id)!)
  }
  let [group, size] = [[] as Entry[], 0]
  for (const entry of [...loose.values()].sort((a, b) => compareText(a.at, b.at))) {
    group.push(entry)
    size += canonical(entry.stored).length
    if (size < largest) continue
    yield
    chunks.push(packChunk(group))
    ;[group, size] = [[], 0]
  }
  if (group.length === 0) return chunks
  yield
  return [...chunks, packChunk(group)]
}
