import { readCatalog, type Catalog } from '../organize/catalog'
import { groupThoughts } from '../organize/listing'
import type { KeyValueStore } from '../ports/keyValueStore'
import { EMPTY_SLOTS, refillSlots } from '../resurface/slots'
import { keyOf } from './codec'
import { openRepository } from './localRepository'

// A guess at which records the next launch will show, so that it needn't read thousands before its
// first frame. It holds only keys: what it shows is always current, and all the rest follows at once.
const KEY = 'firstLook'
const SCREENFUL = 16
// With fewer, reading everything takes less time than drawing twice.
const WORTHWHILE_FROM = 300

export function noteFirstLook(store: KeyValueStore, catalog: Catalog, now: number): void {
  if (catalog.thoughts.length < WORTHWHILE_FROM) return store.remove(KEY)
  const { current, later, done } = groupThoughts(catalog, null, now)
  const rows = [...current.slice(0, SCREENFUL), ...later.slice(0, SCREENFUL), ...done.slice(0, 1)]
  const keys = [...catalog.boards.keys()].map(id => keyOf('board', id))
  for (const thought of [...rows, ...refillSlots(EMPTY_SLOTS, catalog, now).cards]) {
    const reminder = thought && catalog.reminders.get(thought.id)
    if (thought) keys.push(keyOf('thought', thought.id))
    if (reminder) keys.push(keyOf('reminder', reminder.id))
  }
  if (store.get(KEY) !== keys.join()) store.set(KEY, keys.join())
}

/** The top of the Inbox and the next hand of For you, or undefined if no guess was noted. */
export function readFirstLook(store: KeyValueStore): Catalog | undefined {
  const keys = store.get(KEY)?.split(',')
  if (!keys) return undefined
  const part = { ...store, keys: () => keys, onOutsideChange: () => () => {} }
  return readCatalog(openRepository(part, Date.now, ''))
}
