import { UserError } from '@thoughts/core/model/userError'
import type { KeyValueStore } from '@thoughts/core/ports/keyValueStore'
import { openMmkv, STORE_ID } from './mmkv'

const PREFIX = `${STORE_ID}\\`

function isBlocked(): boolean {
  try {
    return !window.localStorage
  } catch {
    return true
  }
}

// MMKV would carry on in memory, and every "saved" thought would vanish with the tab.
const blockedStore: Omit<KeyValueStore, 'onOutsideChange'> = {
  keys: () => [],
  get: () => undefined,
  set() {
    throw new UserError('storageBlocked')
  },
  remove() {},
}

export const deviceStore: KeyValueStore = {
  ...(isBlocked() ? blockedStore : openMmkv({})),
  onOutsideChange(listener) {
    const subscription = new AbortController()
    const { signal } = subscription
    const onStorage = ({ key }: StorageEvent): void => {
      if (key === null || key.startsWith(PREFIX)) listener(key && key.slice(PREFIX.length))
    }
    window.addEventListener('storage', onStorage, { signal })
    // A page that comes back from the back-forward cache missed the events in between.
    window.addEventListener('pageshow', ({ persisted }) => persisted && listener(null), { signal })
    return () => subscription.abort()
  },
}
