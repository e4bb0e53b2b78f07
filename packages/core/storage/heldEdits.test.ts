import { DAY } from '../model/time'
import { testDevice } from '../testing/device'
import { dropOldEdit, migrateHeldEdits } from './heldEdits'

const note = 'word '.repeat(1010).trim()
const migrated = { note: { text: note, basedOn: 'lentils' } }

function deviceWithHeldEdit() {
  const device = testDevice()
  const { id } = device.capture('Soup', { note: 'lentils' })
  device.store.set(`edit/${id}`, JSON.stringify({ title: 'Soup', note, link: '' }))
  const migrate = () =>
    migrateHeldEdits(device.store, device.store.keys(), device.repository, 'draft/edit/')
  const editKeys = () => device.store.keys().filter(key => key.includes('edit/'))
  return { device, id, migrate, editKeys }
}

test("format 1's held edit keeps only its unsaved field, also if storage is full at first", () => {
  const { device, id, migrate, editKeys } = deviceWithHeldEdit()
  device.store.writesLeft = 0
  expect(migrate()).toEqual({ [id]: migrated })
  expect(editKeys()).toEqual([`edit/${id}`])

  device.store.writesLeft = Infinity
  expect(migrate()).toEqual({ [id]: migrated })
  expect(editKeys()).toEqual([`draft/edit/${id}`])
  expect(JSON.parse(device.store.get(`draft/edit/${id}`))).toEqual(migrated)
})

test('one that storage had no room to move never replaces a newer edit', () => {
  const { device, id, migrate, editKeys } = deviceWithHeldEdit()
  const newer = JSON.stringify({ note: { text: `${note} and more`, basedOn: 'lentils' } })
  device.store.set(`draft/edit/${id}`, newer)
  expect(migrate()).toEqual({})
  expect([editKeys(), device.store.get(`draft/edit/${id}`)]).toEqual([[`draft/edit/${id}`], newer])
})

test('nor does it return once the user has dealt with it', () => {
  const { device, id, migrate } = deviceWithHeldEdit()
  dropOldEdit(device.store, id)
  expect(migrate()).toEqual({})
})

test('a held edit whose thought was purged is removed', () => {
  const { device, id, migrate, editKeys } = deviceWithHeldEdit()
  device.repository.softDelete('thought', id)
  device.time += 31 * DAY
  device.repository.purgeTombstones()
  expect(migrate()).toEqual({})
  expect(editKeys()).toEqual([])
})
