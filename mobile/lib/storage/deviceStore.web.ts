import { UserError } from '@thoughts/core/model/userError'
import {
  addressOf,
  MAIN,
  type DeviceStorage,
  type Section,
} from '@thoughts/core/ports/keyValueStore'
import { openMmkv, STORE_ID } from './mmkv'

const OUR_KEY = new RegExp(`^${STORE_ID}(?:\\.(\\w+))?\\\\(.+)`)

function isBlocked(): boolean {
  try {
    return !window.localStorage
  } catch {
    return true
  }
}

// MMKV would carry on in memory, and every "saved" thought would vanish with the tab.
const blocked: Section = {
  keys: () => [],
  get: () => undefined,
  set() {
    throw new UserError('storageBlocked')
  },
  remove() {},
  compact() {},
  clear() {},
}

export const deviceStore: DeviceStorage = {
  ...(isBlocked() ? { ...blocked, section: () => blocked } : openMmkv({})),
  reserveSize: 256 * 1024,
  keepsMarkers: false,
  onOutsideChange(listener) {
    const subscription = new AbortController()
    const { signal } = subscription
    const onStorage = ({ key }: StorageEvent): void => {
      if (key === null) return listener(null)
      const [, section = MAIN, name] = OUR_KEY.exec(key) ?? []
      if (name) listener(addressOf(section, name))
    }
    window.addEventListener('storage', onStorage, { signal })
    // A page that comes back from the back-forward cache missed the events in between.
    window.addEventListener('pageshow', ({ persisted }) => persisted && listener(null), { signal })
    return () => subscription.abort()
  },
}
