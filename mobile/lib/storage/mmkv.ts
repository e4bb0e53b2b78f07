import { UserError } from '@thoughts/core/model/userError'
import type { KeyValueStore } from '@thoughts/core/ports/keyValueStore'
import { createMMKV, type Configuration } from 'react-native-mmkv'

export const STORE_ID = 'thoughts'

export function openMmkv(
  options: Omit<Configuration, 'id'>
): Omit<KeyValueStore, 'onOutsideChange'> {
  const mmkv = createMMKV({ id: STORE_ID, ...options })
  return {
    keys: () => mmkv.getAllKeys(),
    get: key => mmkv.getString(key),
    set(key, value) {
      try {
        mmkv.set(key, value)
      } catch {
        throw new UserError('storageFull')
      }
    },
    remove: key => void mmkv.remove(key),
  }
}
