import { exportBackup } from '../backup/exportBackup'
import { readBackup } from '../backup/readBackup'
import { planRestore } from '../backup/restore'
import { atOnce } from '../model/steps'
import { DAY, iso } from '../model/time'
import { markDone } from '../organize/thoughtActions'
import { testDevice, type TestDevice } from '../testing/device'
import { bytesIn, fakeCloud } from '../testing/fakeCloud'
// Written by release 1.0.0's own code: two devices, their iCloud and two exports. The tablet is
// offline with a note and a thought that it never pushed, and has not heard of a move.
import released from '../testing/format1.json'
import { recordsOn, textsOn } from '../testing/household'
import { sharedRecords } from '../testing/simulation/faults'
import { settle, syncedDevice } from '../testing/syncedDevice'
import { variedThoughts } from '../testing/variedThoughts'

const NOW = Date.parse(released.phoneExport.exportedAt)

function install(device: TestDevice, values: Record<string, string>): void {
  device.time = NOW
  device.store.values.clear()
  for (const [key, value] of Object.entries(values)) device.store.values.set(key, value)
}

function upgradedPhone(): TestDevice {
  const device = testDevice()
  install(device, { ...released.phone, firstLook: 'thought/any' })
  device.restart()
  return device
}

const exportOf = (device: TestDevice) => JSON.parse(exportBackup(device))

describe('on the device', () => {
  test('it opens whole, and tidying leaves a launch only what is open', () => {
    const device = upgradedPhone()
    expect(exportOf(device)).toEqual(released.phoneExport)
    atOnce(device.repository.tidy())
    device.restart()
    expect([exportOf(device), device.repository.unreadableCount()]).toEqual([
      released.phoneExport,
      0,
    ])

    const { values } = device.store
    expect([...values.keys()].filter(key => key.startsWith('thought/'))).toHaveLength(3)
    expect([values.has('firstLook'), [...values.values()].join().includes('"v":1')]).toEqual([
      false,
      false,
    ])
  })

  test('the app may stop, or storage stay full, at any write of the migration', () => {
    const whole = recordsOn(upgradedPhone())
    const counts = upgradedPhone().catalog().finishedCounts
    let writesLeft = 0
    for (let ranOut = true; ranOut; writesLeft++) {
      const device = upgradedPhone()
      Object.assign(device.store, { writesLeft, removingWrites: true })
      atOnce(device.repository.tidy())
      ranOut = device.store.writesLeft < 0
      for (const room of [0, Infinity]) {
        device.store.writesLeft = room
        device.restart()
        atOnce(device.repository.tidy())
        expect([device.catalog().finishedCounts, recordsOn(device)]).toEqual([counts, whole])
      }
    }
    expect(writesLeft).toBeGreaterThan(20)
  })

  test('it makes room in storage that was full, so that Done works', () => {
    const device = upgradedPhone()
    device.store.capacity = device.store.used()
    atOnce(device.repository.tidy())
    markDone(device, [device.catalog().thoughts[0].id])
    device.restart()
    expect(device.catalog().thoughts).toHaveLength(2)
  })

  test('its own earlier backup has nothing new', () => {
    const backup = readBackup(JSON.stringify(released.earlierBackup))
    expect(planRestore(upgradedPhone(), backup).steps).toEqual([])
  })
})

describe('in iCloud', () => {
  function releasedCloud() {
    const cloud = fakeCloud()
    for (const [key, value] of Object.entries(released.cloud)) cloud.overwrite(key, value)
    return cloud
  }

  async function upgraded(cloud, name: 'phone' | 'tablet') {
    const device = syncedDevice(cloud, name === 'phone' ? 1 : 2)
    device.cloud.download()
    await device.relaunch(() => install(device, released[name]))
    return device
  }

  test.each([
    ['has room', quota => quota],
    ['has not a byte left', (_, used) => used],
  ])('a new phone gets everything from one that %s', async (_, quotaFor) => {
    const cloud = releasedCloud()
    cloud.quota = quotaFor(cloud.quota, bytesIn(cloud.values()))
    const phone = Object.assign(syncedDevice(cloud, 3), { time: NOW })
    await settle(phone)
    expect([phone.status.state, exportOf(phone)]).toEqual(['on', released.phoneExport])
  })

  test('one that is updated years later revives nothing that has left iCloud since', async () => {
    const cloud = Object.assign(releasedCloud(), { quota: 64 * 1024 })
    const tablet = syncedDevice(cloud, 2)
    tablet.cloud.download()
    const phone = await upgraded(cloud, 'phone')
    const { id } = phone.catalog().thoughts.at(-1)
    markDone(phone, [id])
    variedThoughts(800).forEach((thought, n) => {
      const updatedAt = iso(NOW + (n + 1) * DAY)
      phone.repository.putVerbatim('thought', { ...thought, status: 'done', updatedAt })
    })
    await settle(phone)
    const newPhone = syncedDevice(cloud, 3)
    await tablet.relaunch(() => install(tablet, released.tablet))
    await tablet.work()
    await settle(tablet, newPhone)

    expect(tablet.repository.get('thought', id).standing).toBe('presumedDone')
    expect([tablet, newPhone].map(device => device.catalog().thoughts.length)).toEqual([3, 3])
  })

  test('devices that are updated one after the other agree, with what each had not pushed', async () => {
    const cloud = releasedCloud()
    const phone = await upgraded(cloud, 'phone')
    markDone(phone, [phone.catalog().thoughts.at(-1).id])
    await settle(phone)
    const tablet = await upgraded(cloud, 'tablet')
    await settle(tablet, phone)

    expect([phone.status.state, tablet.status.state]).toEqual(['on', 'on'])
    expect(sharedRecords(tablet)).toEqual(sharedRecords(phone))
    expect(textsOn(phone)).toHaveLength(6)
    expect(tablet.catalog().thoughts).toMatchObject([
      { title: 'Never pushed' },
      { title: 'Stamps', note: 'second class', boardId: expect.any(String) },
      { notNowCount: 1 },
    ])
  })
})
