import { blankDraft, type Draft } from '../capture/draft'
import { saveDraft } from '../capture/save'
import type { Thought } from '../model/records'
import { readCatalog, type Catalog } from '../organize/catalog'
import type { Context } from '../ports/context'
import { loadDeviceId } from '../storage/deviceId'
import { openRepository } from '../storage/localRepository'
import { memoryStore, type MemoryStore } from './memoryStore'
import { seededIds } from './random'

/** Wednesday 6 January 2027, 10:00 in London, the zone that tests run in. */
export const TEST_NOW = Date.parse('2027-01-06T10:00:00Z')

export interface TestDevice extends Context {
  store: MemoryStore
  /** Set for a phone that was restored from another's backup. */
  editorId?: string
  /** The device's clock; assign to move it. */
  time: number
  capture(title: string, fields?: Partial<Draft>): Thought
  catalog(): Catalog
  /** Forgets everything but what is in the store. */
  restart(): void
}

export function testDevice(seed = 1): TestDevice {
  const store = memoryStore()
  const newId = seededIds(seed)
  const now = (): number => device.time
  const open = () => {
    const deviceId = loadDeviceId(store, newId)
    return openRepository(store, now, deviceId, () => device.editorId ?? deviceId)
  }
  const device: TestDevice = {
    store,
    time: TEST_NOW,
    now,
    newId,
    repository: open(),
    capture(title, fields) {
      const draft = { ...blankDraft(newId(), 'typed'), title, ...fields }
      const [{ id }] = saveDraft(device, draft, device.catalog().thoughts[0]).thoughts
      return device.repository.get('thought', id)!
    },
    catalog: () => readCatalog(device.repository),
    restart() {
      store.listeners.clear()
      device.repository = open()
    },
  }
  return device
}
