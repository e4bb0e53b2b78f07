import type { Context } from '@thoughts/core/ports/context'
import { loadDeviceId } from '@thoughts/core/storage/deviceId'
import { openRepository } from '@thoughts/core/storage/localRepository'
import { randomUUID } from 'expo-crypto'
import { deviceStore } from './storage/deviceStore'
import { ownEditorId } from './storage/editorId'

const now = (): number => Date.now()

let repository: Context['repository'] | undefined

/** The core, wired to this device. The records are read when they are first asked for. */
export const context: Context = {
  get repository() {
    return (repository ??= openRepository(
      deviceStore,
      now,
      loadDeviceId(deviceStore, randomUUID),
      ownEditorId
    ))
  },
  now,
  newId: randomUUID,
}
