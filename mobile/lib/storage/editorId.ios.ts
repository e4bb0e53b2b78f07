import { loadDeviceId } from '@thoughts/core/storage/deviceId'
import { randomUUID } from 'expo-crypto'
import { File, Paths } from 'expo-file-system'
import type * as others from './editorId'

let known: string | undefined

/**
 * Kept in the cache, which no backup copies, so that two devices restored from one backup never
 * take each other's edits for their own. Losing it only starts a new counter.
 */
export const ownEditorId: typeof others.ownEditorId = () => {
  if (known) return known
  const file = new File(Paths.cache, 'editor-id')
  const cache = {
    get: () => (file.exists ? file.textSync() : undefined),
    set: (_key: string, id: string) => file.write(id),
  }
  return (known = loadDeviceId(cache, randomUUID))
}
