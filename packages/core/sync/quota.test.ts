import { bytesIn, CLOUD_QUOTA, fakeCloud } from '../testing/fakeCloud'
import { textsOn, twoDevicesWith } from '../testing/household'
import { sharedRecords } from '../testing/simulation/faults'
import { settle, syncedDevice } from '../testing/syncedDevice'
import { variedThoughts } from '../testing/variedThoughts'

const THOUGHTS = Number(process.env.SYNC_THOUGHTS ?? 7000)
const FULL = { state: 'error', reason: 'quota' }

test(`three devices that hold the same ${THOUGHTS} thoughts fit the quota`, async () => {
  const cloud = fakeCloud()
  const thoughts = variedThoughts(THOUGHTS)
  const devices = [1, 2, 3].map(seed => syncedDevice(cloud, seed))
  // The worst start: each offers all of them before it has heard of the others.
  for (const device of devices) {
    const { repository } = device
    repository.batch(() => thoughts.forEach(thought => repository.putVerbatim('thought', thought)))
    await device.work()
  }
  for (const device of devices) device.cloud.upload()
  await settle(...devices)
  const newPhone = syncedDevice(cloud, 4)
  await settle(newPhone)

  expect(devices.map(({ status }) => status.state)).toEqual(['on', 'on', 'on'])
  expect(bytesIn(cloud.values())).toBeLessThan(CLOUD_QUOTA)
  expect(newPhone.repository.list('thought')).toHaveLength(THOUGHTS)
  expect(sharedRecords(newPhone).join() === sharedRecords(devices[0]).join()).toBe(true)
})

test('a full cloud is an error that loses nothing and still lets changes in', async () => {
  const { cloud, a, b } = await twoDevicesWith('Trip form')
  b.capture('From B')
  await settle(b)
  cloud.quota = bytesIn(cloud.values())
  a.capture('From A')
  await settle(a, b)
  expect(a.status).toMatchObject(FULL)
  expect(textsOn(a)).toEqual(['From A', 'From B', 'Trip form'])
  expect(textsOn(b)).toEqual(['From B', 'Trip form'])

  cloud.quota = CLOUD_QUOTA
  a.sync.requestSync()
  await settle(a, b)
  expect([a.status.state, textsOn(b)]).toEqual(['on', textsOn(a)])
})

test('a push that the server turns down is an error, and is made again after a restart', async () => {
  const { cloud, a, b } = await twoDevicesWith('Trip form')
  a.capture('Milk')
  await a.work()
  cloud.quota = bytesIn(cloud.values())
  await settle(a, b)
  expect(a.status).toMatchObject(FULL)

  cloud.quota = CLOUD_QUOTA
  await a.relaunch()
  await settle(a, b)
  expect([a.status.state, textsOn(b)]).toEqual(['on', ['Milk', 'Trip form']])
})
