import { EMPTY_CHUNK, unpackChunk, type Chunk } from './chunk'
import { SLOTS, splitChunks } from './cloudValue'

const PREFIX = 'records/'

/** What one device's key holds. */
export interface DeviceSnapshot {
  value: string
  /** One for each slot. */
  chunks: readonly Chunk[]
  problem: 'damaged' | 'newerFormat' | null
}

/** Every device's snapshot, by its id. */
export type CloudView = ReadonlyMap<string, DeviceSnapshot>

/** Lets a waiting tap or frame go first. */
export type Pause = () => Promise<void>

export function snapshotKey(deviceId: string): string {
  return PREFIX + deviceId
}

export function chunkAt(snapshot: DeviceSnapshot | undefined, slot: number): Chunk {
  return snapshot?.chunks[slot] ?? EMPTY_CHUNK
}

async function readSnapshot(
  value: string,
  known: DeviceSnapshot | undefined,
  pause: Pause
): Promise<DeviceSnapshot> {
  if (value === known?.value) return known
  const texts = splitChunks(value)
  if (typeof texts === 'string') {
    return { value, chunks: SLOTS.map(() => EMPTY_CHUNK), problem: texts }
  }
  const chunks: Chunk[] = []
  for (const [slot, text] of texts.entries()) {
    const knownChunk = chunkAt(known, slot)
    if (text !== knownChunk.text) await pause()
    chunks.push(text === knownChunk.text ? knownChunk : unpackChunk(text))
  }
  return { value, chunks, problem: chunks.some(chunk => chunk.damaged) ? 'damaged' : null }
}

/** Unpacks only what differs from `known`. The rest keeps its identity. */
export async function readCloudView(
  values: Record<string, string>,
  known: CloudView,
  pause: Pause
): Promise<CloudView> {
  const view = new Map<string, DeviceSnapshot>()
  for (const [key, value] of Object.entries(values)) {
    if (!key.startsWith(PREFIX)) continue
    const deviceId = key.slice(PREFIX.length)
    view.set(deviceId, await readSnapshot(value, known.get(deviceId), pause))
  }
  return view
}

/** The chunks that are new in `view`, with an empty one wherever a chunk has gone. */
export function changedChunks(view: CloudView, known: CloudView): [slot: number, chunk: Chunk][] {
  return [...new Set([...view.keys(), ...known.keys()])].flatMap(deviceId =>
    SLOTS.map((slot): [number, Chunk] => [slot, chunkAt(view.get(deviceId), slot)]).filter(
      ([slot, chunk]) => chunk !== chunkAt(known.get(deviceId), slot)
    )
  )
}
