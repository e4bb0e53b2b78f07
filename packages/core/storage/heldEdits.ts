import * as v from 'valibot'
import { isPurged } from '../model/records'
import { textFromFields, unsavedPart, type UnsavedEdit } from '../organize/editing'
import type { KeyValueStore } from '../ports/keyValueStore'
import type { LocalRepository } from '../ports/repository'
import { readValue } from './storedValue'

// Format 1 kept all three fields of an edit that couldn't be saved, under a key of its own.
const OLD_PREFIX = 'edit/'
const oldEdit = v.object({ title: v.string(), note: v.string(), link: v.string() })

/** A newer edit replaces format 1's, which full storage may have kept from being moved. */
export function dropOldEdit(store: KeyValueStore, id: string): void {
  store.remove(OLD_PREFIX + id)
}

/** Moves format 1's held edits among `keys` under `prefix`, and returns them by their thought's id. */
export function migrateHeldEdits(
  store: KeyValueStore,
  keys: readonly string[],
  repository: LocalRepository,
  prefix: string
): Record<string, UnsavedEdit | undefined> {
  const edits: Record<string, UnsavedEdit | undefined> = {}
  for (const key of keys.filter(each => each.startsWith(OLD_PREFIX))) {
    const id = key.slice(OLD_PREFIX.length)
    if (store.get(prefix + id) !== undefined) {
      store.remove(key)
      continue
    }
    const [fields, thought] = [readValue(store, key, oldEdit), repository.getStored('thought', id)]
    if (!fields || !thought) continue
    if (!isPurged(thought)) edits[id] = unsavedPart(thought, textFromFields(fields, thought.title))
    try {
      if (edits[id]) store.set(prefix + id, JSON.stringify(edits[id]))
      store.remove(key)
    } catch {
      // Storage is full. The old key stays, and the next launch tries again.
    }
  }
  return edits
}
