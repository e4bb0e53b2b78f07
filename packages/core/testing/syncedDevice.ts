import { atOnce, type Steps } from '../model/steps'
import type { Change } from '../ports/repository'
import { affectsAlarms, syncAlarms } from '../reminders/alarms'
import type { SyncReport } from '../sync/status'
import { startCloudSync, type CloudSync } from '../sync/cloudSync'
import { testDevice, type TestDevice } from './device'
import type { FakeCloud, FakeCloudStore } from './fakeCloud'
import { recordingNotifier, type RecordingNotifier } from './recordingNotifier'

/** A device wired as the app wires it, with timers that run only when a test says so. */
export interface SyncedDevice extends TestDevice {
  cloud: FakeCloudStore
  notifier: RecordingNotifier
  sync: CloudSync
  status: SyncReport
  online: boolean
  /** Whether each step of a round waits for a timer, so that a test can act in the middle. */
  interruptible: boolean
  /** What reached the crash logger. */
  errors: unknown[]
  onChanges(changes: Change[]): void
  setOnline(online: boolean): void
  /** Runs up to `count` timers, soonest first. */
  work(count?: number): Promise<void>
  /** Ends the app wherever it is, and starts it again from the store. */
  relaunch(whileClosed?: () => void): Promise<void>
}

const promisesDone = (): Promise<void> => new Promise(resolve => setImmediate(resolve))

export function syncedDevice(cloud: FakeCloud, seed: number): SyncedDevice {
  const timers = new Set<{ delay: number; task: () => void }>()
  let onConnection = (): void => {}

  function after(delay: number, task: () => void): () => void {
    const timer = { delay, task }
    timers.add(timer)
    return () => timers.delete(timer)
  }

  async function inSlices<T>(steps: Steps<T>): Promise<T> {
    if (!device.interruptible) return atOnce(steps)
    for (;;) {
      await new Promise<void>(resume => after(0, resume))
      const step = steps.next()
      if (step.done) return step.value
    }
  }

  function launch(): void {
    const { repository } = device
    repository.subscribe(changes => {
      device.onChanges(changes)
      const affected = changes.some(change => affectsAlarms(repository, change))
      if (affected) void syncAlarms(device, device.notifier)
    })
    atOnce(repository.tidy())
    void syncAlarms(device, device.notifier)
    device.sync = startCloudSync(
      { ...device },
      {
        cloud: device.cloud,
        settings: device.store,
        crashLogger: { record: error => device.errors.push(error) },
        connectivity: {
          isOnline: async () => device.online,
          subscribe(listener) {
            onConnection = listener
            return () => (onConnection = () => {})
          },
        },
        after,
        inSlices,
      },
      status => (device.status = status)
    )
  }

  const device = Object.assign(testDevice(seed), {
    cloud: cloud.connect(),
    notifier: recordingNotifier(),
    online: true,
    interruptible: true,
    errors: [],
    onChanges() {},
    setOnline(online: boolean) {
      device.online = online
      onConnection()
    },
    async work(count = Infinity) {
      await promisesDone()
      for (let done = 0; done < count && timers.size > 0; done++) {
        const next = [...timers].reduce((a, b) => (b.delay < a.delay ? b : a))
        timers.delete(next)
        next.task()
        await promisesDone()
      }
    },
    async relaunch(whileClosed?: () => void) {
      await promisesDone()
      device.sync.stop()
      timers.clear()
      device.store.writesLeft = Infinity
      whileClosed?.()
      device.restart()
      launch()
    },
  }) as unknown as SyncedDevice
  launch()
  return device
}

const MOST_PASSES = 30

/** Lets the devices that are online work and exchange until nothing more moves. */
export async function settle(...devices: SyncedDevice[]): Promise<void> {
  for (let pass = 0; pass < MOST_PASSES; pass++) {
    let moved = false
    for (const device of devices) {
      if (device.online && device.cloud.download()) moved = true
      await device.work()
      if (device.online && device.cloud.upload()) moved = true
    }
    if (!moved) return
  }
  throw new Error('The devices keep writing to the cloud')
}
