import { listEntries, groupThoughts } from '../organize/listing'
import { createBoard } from '../organize/boards'
import { deleteThoughts } from '../organize/thoughtActions'
import { EMPTY_SLOTS, refillSlots } from '../resurface/slots'
import { testDevice, TEST_NOW } from '../testing/device'
import { variedThoughts } from '../testing/variedThoughts'
import { noteFirstLook, readFirstLook } from './firstLook'

function deviceWith(count: number) {
  const device = testDevice()
  variedThoughts(count).forEach(thought => device.repository.putVerbatim('thought', thought))
  const { id: boardId } = createBoard(device, { name: 'Home', color: 'mint' })
  device.capture('Due soon', { boardId, remindAt: '2027-01-06T12:00:00.000Z' })
  noteFirstLook(device.store, device.catalog(), TEST_NOW)
  return device
}

const firstScreens = catalog => [
  refillSlots(EMPTY_SLOTS, catalog, TEST_NOW).cards,
  listEntries(groupThoughts(catalog, null, TEST_NOW), { later: true, done: false }, 16).map(
    ({ id }) => id
  ),
  catalog.boards,
  catalog.reminders,
]

test('a few records give the same first screens as all of them', () => {
  const device = deviceWith(1000)
  const glimpse = readFirstLook(device.store)
  expect(glimpse.thoughts.length).toBeLessThan(40)
  expect(firstScreens(glimpse)).toEqual(firstScreens(device.catalog()))
})

test('a stale guess never shows what has been deleted since', () => {
  const device = deviceWith(1000)
  deleteThoughts(
    device,
    readFirstLook(device.store).thoughts.map(({ id }) => id)
  )
  expect(readFirstLook(device.store).thoughts).toEqual([])
})

test('a small collection is read whole', () => {
  expect(readFirstLook(deviceWith(100).store)).toBeUndefined()
})
