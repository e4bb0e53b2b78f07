import type { Context } from '@thoughts/core/ports/context'
import { loadDeviceId } from '@thoughts/core/storage/deviceId'
import { openRepository } from '@thoughts/core/storage/localRepository'
import { newId } from './newId'
import { deviceStore } from './storage/deviceStore'
import { ownEditorId } from './storage/editorId'

const now = (): number => Date.now()

/** The core, wired to this device. Only stores and adapters use it. */
export const context: Context = {
  repository: openRepository(deviceStore, now, loadDeviceId(deviceStore, newId), ownEditorId),
  now,
  newId,
}
