import {
  isPurged,
  KINDS,
  sameText,
  visible,
  type Kind,
  type Records,
  type Stored,
  type Thought,
} from '../model/records'
import { UserError } from '../model/userError'
import { DAY, iso } from '../model/time'
import type { Clock } from '../ports/context'
import type { KeyValueStore } from '../ports/keyValueStore'
import type { Change, LocalRepository } from '../ports/repository'
import { decodeRecord, encodeRecord, keyOf, parseKey } from './codec'

const TOMBSTONE_LIFE = 30 * DAY
// Leaves room between two edits for the writes that a merge makes.
const STAMP_STEP = 10

/** One JSON record per key, read once at launch and then served from memory. */
export function openRepository(
  store: KeyValueStore,
  now: Clock,
  deviceId: string,
  editorId = (): string => deviceId
): LocalRepository {
  const tables: { [K in Kind]: Map<string, Stored<K>> } = {
    board: new Map(),
    thought: new Map(),
    reminder: new Map(),
  }
  const unreadable = new Set<string>()
  const listeners = new Set<(changes: Change[]) => void>()
  let pending: Change[] | null = null
  const replaced = new WeakMap<Change, Stored<Kind> | undefined>()

  function batch<T>(writes: () => T): T {
    if (pending) return writes()
    const changes: Change[] = (pending = [])
    try {
      return writes()
    } finally {
      pending = null
      if (changes.length > 0) listeners.forEach(listener => listener(changes))
    }
  }

  function remember<K extends Kind>(kind: K, id: string, stored: Stored<K> | undefined): void {
    const table = tables[kind]
    const change = { kind, id, before: visible(table.get(id)), after: visible(stored) } as Change
    if (pending?.push(change)) replaced.set(change, table.get(id))
    if (stored) table.set(id, stored)
    else table.delete(id)
  }

  function read(key: string): void {
    const place = parseKey(key)
    if (!place) return
    const text = store.get(key)
    const decoded = text === undefined ? undefined : decodeRecord(place.kind, text)
    const stored = decoded?.id === place.id ? decoded : undefined
    if (text !== undefined && !stored) unreadable.add(key)
    else if (unreadable.size > 0) unreadable.delete(key)
    remember(place.kind, place.id, stored)
  }

  function putVerbatim<K extends Kind>(kind: K, stored: Stored<K>): void {
    const key = keyOf(kind, stored.id)
    if (unreadable.has(key)) throw new UserError('recordUnreadable')
    store.set(key, encodeRecord(stored))
    batch(() => remember(kind, stored.id, stored))
  }

  function transaction(writes: () => void): Change[] {
    return batch(() => {
      const [changes, start] = [pending!, pending!.length]
      try {
        writes()
        return changes.slice(start)
      } catch (error) {
        for (const change of changes.slice(start).reverse()) rollBack(change)
        changes.length = start
        throw error
      }
    })
  }

  function rollBack(change: Change): void {
    const [{ kind, id }, earlier] = [change, replaced.get(change)]
    if (earlier) store.set(keyOf(kind, id), encodeRecord(earlier))
    else store.remove(keyOf(kind, id))
    remember(kind, id, earlier)
  }

  function countEdit(thought: Thought): Thought['edits'] {
    const previous = tables.thought.get(thought.id)
    if (previous && !isPurged(previous) && sameText(previous, thought)) return previous.edits
    const editor = editorId()
    return { ...previous?.edits, [editor]: (previous?.edits[editor] ?? 0) + 1 }
  }

  function put<K extends Kind>(kind: K, record: Records[K]): Records[K] {
    const previous = tables[kind].get(record.id)
    const earliest = previous ? Date.parse(previous.updatedAt) + STAMP_STEP : 0
    const stamped = { ...record, updatedAt: iso(Math.max(now(), earliest)) }
    if ('edits' in stamped) stamped.edits = countEdit(stamped)
    putVerbatim(kind, stamped)
    return stamped
  }

  function purgeTombstones(): void {
    const cutoff = iso(now() - TOMBSTONE_LIFE)
    const hasExpired = (record: Records[Kind]): boolean => {
      if (record.deletedAt !== null && record.deletedAt < cutoff) return true
      // Deleting a thought leaves its reminder alone, for Undo. They go together here.
      const thought = 'thoughtId' in record ? tables.thought.get(record.thoughtId) : undefined
      return thought !== undefined && isPurged(thought)
    }
    for (const kind of KINDS) {
      for (const stored of tables[kind].values()) {
        if (isPurged(stored) || !hasExpired(stored)) continue
        const edits = 'edits' in stored ? stored.edits : {}
        putVerbatim(kind, { id: stored.id, purged: true, updatedAt: stored.updatedAt, edits })
      }
    }
  }

  const knownKeys = (): string[] =>
    KINDS.flatMap(kind => [...tables[kind].keys()].map(id => keyOf(kind, id)))

  store.keys().forEach(read)
  store.onOutsideChange(key =>
    batch(() => new Set(key === null ? [...knownKeys(), ...store.keys()] : [key]).forEach(read))
  )

  return {
    deviceId,
    editorId,
    list<K extends Kind>(kind: K) {
      const records: Records[K][] = []
      tables[kind].forEach(stored => {
        const record = visible<K>(stored)
        if (record) records.push(record)
      })
      return records
    },
    get: (kind, id) => visible(tables[kind].get(id)),
    put,
    softDelete(kind, id) {
      const record = visible(tables[kind].get(id))
      if (record) put(kind, { ...record, deletedAt: iso(now()) })
    },
    purgeTombstones: () => batch(purgeTombstones),
    listStored: kind => [...tables[kind].values()],
    getStored: (kind, id) => tables[kind].get(id),
    putVerbatim,
    batch,
    transaction,
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    unreadableCount: () => unreadable.size,
  }
}
