import { UserError } from '../model/userError'
import type { KeyValueStore } from '../ports/keyValueStore'

export interface MemoryStore extends KeyValueStore {
  values: Map<string, string>
  /** Writes that still succeed; after them the store is full. */
  writesLeft: number
  /** Changes a value as another browser tab would. */
  writeFromOutside(key: string, value: string | undefined): void
}

export function memoryStore(values = new Map<string, string>()): MemoryStore {
  const listeners = new Set<(key: string | null) => void>()
  return {
    values,
    writesLeft: Infinity,
    keys: () => [...values.keys()],
    get: key => values.get(key),
    set(key, value) {
      if (this.writesLeft-- <= 0) throw new UserError('storageFull')
      values.set(key, value)
    },
    remove: key => void values.delete(key),
    onOutsideChange(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    writeFromOutside(key, value) {
      if (value === undefined) values.delete(key)
      else values.set(key, value)
      listeners.forEach(listener => listener(key))
    },
  }
}
