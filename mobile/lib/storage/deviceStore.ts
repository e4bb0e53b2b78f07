import type { KeyValueStore } from '@thoughts/core/ports/keyValueStore'
import { openMmkv } from './mmkv'

export const deviceStore: KeyValueStore = {
  // An empty path pins the app's own documents folder. With none, MMKV would follow the App Group
  // that sharing declares, and a change of group would strand the data.
  ...openMmkv({ path: '', recoveryStrategy: 'recover-on-error' }),
  // Only this process writes; the share extension keeps its own storage.
  onOutsideChange: () => () => {},
}
