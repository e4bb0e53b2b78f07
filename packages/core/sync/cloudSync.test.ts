import { HOUR, iso } from '../model/time'
import { createBoard } from '../organize/boards'
import { reminderIdFor } from '../reminders/reminder'
import { markShown } from '../resurface/slots'
import { keyOf } from '../storage/codec'
import { TEST_NOW } from '../testing/device'
import { fakeCloud } from '../testing/fakeCloud'
import { edit, textsOn, twoDevicesWith } from '../testing/household'
import { settle, syncedDevice } from '../testing/syncedDevice'

test('offline, every action works, and what waited goes after a restart and a reconnection', async () => {
  const { a, b, id } = await twoDevicesWith('Trip form')
  a.setOnline(false)
  const kept = a.capture('Milk')
  a.repository.put('thought', { ...kept, note: 'two pints' })
  a.repository.softDelete('thought', id)
  await a.relaunch()
  await settle(a, b)
  expect(a.status).toMatchObject({ state: 'unavailable', reason: 'offline' })
  expect([textsOn(a), textsOn(b)]).toEqual([['Milk: two pints'], ['Trip form']])

  a.time += HOUR
  a.setOnline(true)
  await settle(a, b)
  expect(a.status).toEqual({ state: 'on', enabled: true, reason: null, lastSyncAt: iso(a.time) })
  expect(textsOn(b)).toEqual(['Milk: two pints'])
})

test('switched off, nothing leaves or arrives, also after a restart', async () => {
  const { a, b } = await twoDevicesWith('Trip form')
  a.sync.setEnabled(false)
  await a.relaunch()
  a.capture('From A')
  b.capture('From B')
  await settle(a, b)
  expect(a.status).toEqual({
    state: 'off',
    enabled: false,
    reason: null,
    lastSyncAt: iso(TEST_NOW),
  })
  expect([textsOn(a), textsOn(b)]).toEqual([
    ['From A', 'Trip form'],
    ['From B', 'Trip form'],
  ])

  a.sync.setEnabled(true)
  await settle(a, b)
  expect([textsOn(a).length, textsOn(b).length]).toEqual([3, 3])
})

test('switching off in the middle of a round stops its push', async () => {
  const { a } = await twoDevicesWith('Trip form')
  a.cloud.writes = []
  a.capture('Private')
  await a.work(1)
  a.sync.setEnabled(false)
  await a.work()
  expect(a.cloud.writes).toEqual([])
})

test('a burst of writes is one push, made after them', async () => {
  const { a } = await twoDevicesWith('Trip form')
  a.cloud.writes = []
  for (const title of ['Milk', 'Eggs', 'Foil']) {
    a.capture(title)
    await a.work(0)
  }
  expect(a.cloud.writes).toHaveLength(0)
  await a.work()
  expect(a.cloud.writes).toHaveLength(1)
})

test('fields that stay on the device cause no push and never travel', async () => {
  const { a, b, id } = await twoDevicesWith('Trip form', { remindAt: iso(TEST_NOW + HOUR) })
  const reminder = device => device.repository.get('reminder', reminderIdFor(id))
  const readAll = jest.spyOn(a.cloud, 'readAll')
  a.cloud.writes = []
  markShown(a, [id])
  a.repository.putVerbatim('reminder', { ...reminder(a), notificationId: 'n1' })
  await a.work()
  expect(readAll).not.toHaveBeenCalled()
  await a.relaunch()
  await a.work()
  expect(a.cloud.writes).toEqual([])

  edit(a, id, { note: 'blue bag' })
  a.repository.put('reminder', { ...reminder(a), fireAt: iso(TEST_NOW + 2 * HOUR) })
  await settle(a, b)
  expect(b.repository.get('thought', id)).toMatchObject({ note: 'blue bag', lastSurfacedAt: null })
  expect(reminder(b)).toMatchObject({ fireAt: iso(TEST_NOW + 2 * HOUR), notificationId: null })
})

test('listeners hear of a merge once', async () => {
  const { a, b } = await twoDevicesWith('Trip form')
  const { id: boardId } = createBoard(a, { name: 'Shop', color: 'mint' })
  for (let item = 0; item < 50; item++) a.capture(`Item ${item}`, { boardId })
  b.onChanges = jest.fn()
  await settle(a, b)
  expect(b.onChanges.mock.calls.map(([changes]) => changes.length)).toEqual([51])
})

test('a failed push is an error, and is tried again when the connection changes', async () => {
  const { a, b } = await twoDevicesWith('Trip form')
  a.cloud.broken = true
  a.capture('Milk')
  await settle(a, b)
  expect(a.status).toMatchObject({ state: 'error', reason: 'failed' })
  expect(a.errors).toHaveLength(1)

  a.cloud.broken = false
  a.setOnline(true)
  await settle(a, b)
  expect([a.status.state, textsOn(b)]).toEqual(['on', ['Milk', 'Trip form']])
})

test('a merge that the disk had no room for is made later', async () => {
  const { a, b } = await twoDevicesWith('Trip form')
  a.capture('Milk')
  b.store.writesLeft = 0
  await settle(a, b)
  expect(b.status).toMatchObject({ state: 'error', reason: 'failed' })

  b.store.writesLeft = Infinity
  b.sync.requestSync()
  await b.work()
  expect([b.status.state, textsOn(b)]).toEqual(['on', ['Milk', 'Trip form']])
})

test('a record that a newer release stored stays untouched, and stays in the cloud', async () => {
  const { cloud, a, id } = await twoDevicesWith('Trip form')
  await a.relaunch(() => a.store.values.set(keyOf('thought', id), '[3]'))
  a.capture('Milk')
  const fresh = syncedDevice(cloud, 3)
  await settle(a, fresh)
  expect([a.status.state, a.store.get(keyOf('thought', id))]).toEqual(['on', '[3]'])
  expect(textsOn(fresh)).toEqual(['Milk', 'Trip form'])
})

test("a damaged record is repaired from iCloud's copy, and its bytes are kept", async () => {
  const { a, id } = await twoDevicesWith('Trip form')
  await a.relaunch(() => a.store.values.set(keyOf('thought', id), '[2,"20'))
  expect(a.repository.unreadableCount()).toBe(1)
  await settle(a)
  expect([textsOn(a), a.repository.unreadableCount()]).toEqual([['Trip form'], 0])
  expect(a.store.section('damaged').get(keyOf('thought', id))).toBe('[2,"20')
})

test('a phone restored from an old backup gets the rest from its own key', async () => {
  const phone = syncedDevice(fakeCloud(), 1)
  phone.capture('Before the backup')
  await settle(phone)
  const backup = new Map(phone.store.values)
  phone.capture('After the backup')
  await settle(phone)

  await phone.relaunch(() => {
    phone.store.values.clear()
    backup.forEach((value, key) => phone.store.values.set(key, value))
    phone.editorId = 'restored'
    phone.cloud.switchAccount('home')
  })
  // Before the first download, when a push would replace the key with less.
  phone.capture('On the new phone')
  await phone.work()
  phone.cloud.upload()
  await settle(phone)
  expect(textsOn(phone)).toEqual(['After the backup', 'Before the backup', 'On the new phone'])
})

test('two devices restored from one backup both keep what they typed', async () => {
  const { a, b, id } = await twoDevicesWith('Trip form')
  await b.relaunch(() => {
    b.store.values.clear()
    a.store.values.forEach((value, key) => b.store.values.set(key, value))
    b.editorId = 'restored'
  })
  const type = (device, note) =>
    device.repository.put('thought', { ...device.repository.get('thought', id), note })
  type(a, 'blue')
  type(a, 'blue bag')
  type(b, 'needs £5')
  await settle(a, b)
  expect(textsOn(a)).toEqual(['Trip form: blue bag', 'Trip form: needs £5'])
  expect(textsOn(b)).toEqual(textsOn(a))
})
