import { testDevice } from '../testing/device'
import { editText, fieldsOf, unsavedPart } from './editing'
import { snooze } from './thoughtActions'

const LONG_NOTE = 'word '.repeat(1010).trim()

function typedPastTheLimit() {
  const device = testDevice()
  const { id } = device.capture('Soup', { note: 'lentils' })
  const stored = () => device.repository.get('thought', id)
  const text = { title: 'Lentil soup', note: LONG_NOTE, link: null }
  editText(device, id, text)
  return { device, id, stored, text, unsaved: unsavedPart(stored(), text) }
}

test('a note over its limit is held by itself, and the title is saved', () => {
  const { stored, unsaved } = typedPastTheLimit()
  expect(stored()).toMatchObject({ title: 'Lentil soup', note: 'lentils' })
  expect(unsaved).toEqual({ note: { text: LONG_NOTE, basedOn: 'lentils' } })
  expect(fieldsOf(stored(), unsaved)).toEqual({ title: 'Lentil soup', note: LONG_NOTE, link: '' })
})

test('trimming a held note replaces only the words that it was typed over', () => {
  const { device, id, text, unsaved } = typedPastTheLimit()
  editText(device, id, { ...text, note: 'word' }, { unsaved })
  expect(device.catalog().thoughts.map(({ note }) => note)).toEqual(['word'])
})

test('a note that was changed elsewhere meanwhile survives the trim, as an Inbox thought', () => {
  const { device, id, stored, text, unsaved } = typedPastTheLimit()
  device.repository.put('thought', { ...stored(), note: 'lentils and cumin' })
  editText(device, id, text, { unsaved })
  const stillUnsaved = unsavedPart(stored(), text, unsaved)
  editText(device, id, { ...text, note: 'word' }, { unsaved: stillUnsaved })
  const notes = device.catalog().thoughts.map(({ note }) => note)
  expect(notes.sort()).toEqual(['lentils and cumin', 'word'])
})

test('a letter typed and deleted again leaves the Not now count as it was', () => {
  const device = testDevice()
  const { id } = device.capture('Soup')
  snooze(device, [id])
  const opened = device.repository.get('thought', id)
  const counts = ['Soups', 'Soup'].map(title => {
    editText(device, id, { title, note: '', link: null }, { opened })
    return device.repository.get('thought', id).notNowCount
  })
  expect(counts).toEqual([0, 1])
})
