import type { CloudEvent, CloudStore } from '@thoughts/core/ports/cloudStore'
import {
  CloudKVChangeReason,
  CloudKVStorage,
  CloudStorage,
  CloudStorageError,
  CloudStorageErrorCode,
  type CloudKVExternalChangeEvent,
} from 'react-native-cloud-storage'

const EVENTS: Record<CloudKVChangeReason, CloudEvent> = {
  [CloudKVChangeReason.ServerChange]: 'changed',
  [CloudKVChangeReason.InitialSync]: 'firstDownload',
  [CloudKVChangeReason.AccountChange]: 'accountChanged',
  [CloudKVChangeReason.QuotaViolation]: 'overQuota',
}

export const iCloudStore: CloudStore = {
  quota: 1024 * 1024,
  isSignedIn: () => CloudStorage.isCloudAvailable(),

  async readAll() {
    // A build without the entitlement takes every write and sends none. Only this call tells.
    if (!(await CloudKVStorage.sync())) throw new Error('The iCloud key-value store is unusable')
    return CloudKVStorage.getAllItems()
  },

  async write(key, value) {
    try {
      await CloudKVStorage.setItem(key, value)
      return 'written'
    } catch (error) {
      const code = error instanceof CloudStorageError && error.code
      if (code === CloudStorageErrorCode.KV_QUOTA_EXCEEDED) return 'overQuota'
      throw error
    }
  },

  remove: key => CloudKVStorage.removeItem(key),

  subscribe(listener) {
    const onChange = ({ reason }: CloudKVExternalChangeEvent): void => listener(EVENTS[reason])
    // The library also reports availability once on subscribing, so signing in can't be told from
    // that. Either way it is a reason to look again.
    const onAvailability = (available: boolean): void =>
      listener(available ? 'changed' : 'accountChanged')
    CloudKVStorage.subscribeToExternalChanges(onChange)
    CloudStorage.getDefaultInstance().subscribeToCloudAvailability(onAvailability)
    return () => {
      CloudKVStorage.unsubscribeFromExternalChanges(onChange)
      CloudStorage.getDefaultInstance().unsubscribeFromCloudAvailability(onAvailability)
    }
  },
}
