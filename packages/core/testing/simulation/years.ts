import type { Thought } from '../../model/records'
import { DAY, HOUR, iso, MINUTE } from '../../model/time'
import { createBoard } from '../../organize/boards'
import { deleteThoughts, markDone, moveTo, reopen, snooze } from '../../organize/thoughtActions'
import { keyFor, OPEN, parseCloudKey } from '../../sync/cloudValue'
import { TEST_NOW } from '../device'
import { bytesIn, fakeCloud } from '../fakeCloud'
import { edit } from '../household'
import { seededRandom } from '../random'
import { settle, syncedDevice, type SyncedDevice } from '../syncedDevice'
import { variedThoughts } from '../variedThoughts'

const A_DAY = 15
const BOARDS = ['School', 'Home', 'Plans', 'Shopping']

export interface Pace {
  days: number
  /** About how many thoughts are open at a time. */
  open: number
  quota: number
  /** The share of thoughts that end deleted rather than finished. */
  deleted: number
}

export interface YearsReport {
  /** Each broken promise, with its day. */
  faults: string[]
  thoughts: number
  /** The most that iCloud held at the end of a day. */
  most: { bytes: number; keys: number; devices: number; headerBytes: number }
  /** How far back each new phone's finished thoughts reached. */
  daysOfHistory: number[]
}

/**
 * A household uses a phone, a tablet and a spare. The phone is replaced by an empty one after each
 * fifth of the time, and the spare is off for a tenth of it, over one of those changes.
 */
export async function playYears({
  days,
  open: usualOpen,
  quota,
  deleted,
}: Pace): Promise<YearsReport> {
  const random = seededRandom(1)
  const pick = <T>(items: readonly T[]): T => items[Math.floor(random() * items.length)]!
  const cloud = Object.assign(fakeCloud(), { quota })
  const texts = variedThoughts(days * A_DAY)
  const most = { bytes: 0, keys: 0, devices: 0, headerBytes: 0 }
  const report: YearsReport = { faults: [], thoughts: texts.length, most, daysOfHistory: [] }
  // What the household did, kept apart from the devices so that they can be judged.
  const open: string[] = []
  const finishedAt = new Map<string, string>()
  let [now, seed] = [TEST_NOW, 0]

  const newDevice = (): SyncedDevice =>
    Object.assign(syncedDevice(cloud, ++seed), { time: now, interruptible: false })
  let phone = newDevice()
  const [tablet, spare] = [newDevice(), newDevice()]
  const boards = BOARDS.map(name => createBoard(phone, { name, color: 'mint' }).id)

  function close(device: SyncedDevice): void {
    // Mostly recent ones, so that some stay open for years.
    const [id] = open.splice(-1 - Math.floor(open.length * random() ** 4), 1) as [string]
    if (random() < deleted) return void deleteThoughts(device, [id])
    markDone(device, [id])
    finishedAt.set(id, iso(device.time))
  }

  function liveOn(device: SyncedDevice, captures: readonly Thought[]): void {
    const known = open.length
    for (let closed = 0; closed < captures.length && known > usualOpen; closed++) close(device)
    for (const { title, note, link } of captures) {
      device.time += Math.floor(random() * 20 * MINUTE)
      const remindAt = random() < 0.1 ? iso(device.time + 3 * DAY) : null
      const { id } = device.capture(title, { note, link, remindAt })
      open.push(id)
      device.time += Math.floor(random() * MINUTE)
      if (random() < 0.5) moveTo(device, [id], pick(boards))
      if (random() < 0.2) snooze(device, [pick(open)])
      if (random() < 0.05) edit(device, pick(open), { title: pick(texts).title })
    }
    const old = random() < 0.05 && finishedAt.size > 0 && pick([...finishedAt.keys()])
    if (old && device.repository.get('thought', old)?.standing === null) {
      reopen(device, [old])
      finishedAt.delete(old)
      open.push(old)
    }
  }

  function check(day: number, devices: readonly SyncedDevice[]): void {
    const expected = [...open].sort().join()
    for (const { status, repository, errors } of devices) {
      const ids = repository.listOpen().map(({ id }) => id)
      if (status.state !== 'on' || errors.length > 0) report.faults.push(`${day}: ${status.reason}`)
      if (ids.sort().join() !== expected)
        report.faults.push(`${day}: ${ids.length} of ${open.length} open`)
    }
    const values = cloud.values()
    const owners = new Set(Object.keys(values).flatMap(key => parseCloudKey(key)?.device ?? []))
    const header = values[keyFor(phone.repository.deviceId, OPEN)]?.split('.')[2] ?? ''
    most.bytes = Math.max(most.bytes, bytesIn(values))
    most.keys = Math.max(most.keys, Object.keys(values).length)
    most.devices = Math.max(most.devices, owners.size)
    most.headerBytes = Math.max(most.headerBytes, header.length)
  }

  function checkHistory(
    day: number,
    { status, repository }: SyncedDevice,
    since = status.finishedAfter ?? ''
  ): void {
    const isMissing = ([id, at]: [string, string]): boolean =>
      at > since && !repository.get('thought', id)
    const missing = [...finishedAt].filter(isMissing).length
    if (missing > 0) report.faults.push(`${day}: ${missing} finished thoughts are missing`)
  }

  for (let day = 0; day < days; day++) {
    now = TEST_NOW + day * DAY
    const [offFrom, backOn] = [Math.floor(days * 0.35), Math.floor(days * 0.45)]
    if (day > 0 && day % (days / 5) === 0) {
      phone.sync.stop()
      phone = newDevice()
      await phone.work()
      await settle(phone)
      check(day, [phone])
      checkHistory(day, phone)
      const reach = now - Date.parse(phone.status.finishedAfter ?? iso(TEST_NOW))
      report.daysOfHistory.push(Math.round(reach / DAY))
    }
    const devices = day >= offFrom && day < backOn ? [phone, tablet] : [phone, tablet, spare]
    for (const device of devices) device.time = now
    if (day === backOn) {
      // It is used, and pushes, before it has heard anything.
      await spare.relaunch()
      const stale = spare.repository.listOpen().map(({ id }) => id)
      moveTo(
        spare,
        stale.filter((_, index) => index % 10 === 0),
        pick(boards)
      )
      await spare.work()
      spare.cloud.upload()
    }
    if (day % 30 === 29) await pick(devices).relaunch()
    await settle(...devices)

    const today = texts.slice(day * A_DAY, (day + 1) * A_DAY)
    liveOn(phone, today.slice(3))
    await settle(...devices)
    liveOn(Object.assign(pick(devices), { time: now + 6 * HOUR }), today.slice(0, 3))
    await settle(...devices)
    check(day, devices)
  }
  // The tablet was there all along, so leaving iCloud must have taken nothing from it.
  checkHistory(days, tablet, '')
  return report
}
