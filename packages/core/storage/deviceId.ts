import type { NewId } from '../ports/context'
import type { KeyValueStore } from '../ports/keyValueStore'

const KEY = 'device/id'

/** Short, because every thought carries it in its edit counters. */
export function loadDeviceId(store: Pick<KeyValueStore, 'get' | 'set'>, newId: NewId): string {
  const known = store.get(KEY)
  if (known) return known
  const id = newId().slice(0, 8)
  try {
    store.set(KEY, id)
  } catch {
    // The app still opens; the user's first save reports that storage refuses writes.
  }
  return id
}
