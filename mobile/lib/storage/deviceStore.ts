import type { DeviceStorage } from '@thoughts/core/ports/keyValueStore'
import { openMmkv } from './mmkv'

export const deviceStore: DeviceStorage = {
  // An empty path pins the app's own documents folder. With none, MMKV would follow the App Group
  // that sharing declares, and a change of group would strand the data.
  ...openMmkv({ path: '', recoveryStrategy: 'recover-on-error' }),
  reserveSize: 1024 * 1024,
  keepsMarkers: true,
  // Only this process writes; the share extension keeps its own storage.
  onOutsideChange: () => () => {},
}
