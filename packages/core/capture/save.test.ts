import { HOUR, iso } from '../model/time'
import { readValue } from '../storage/storedValue'
import { testDevice, TEST_NOW } from '../testing/device'
import { addBoard, readerOf } from '../testing/reader'
import { blankDraft, draftSchema } from './draft'
import { withTitleText } from './titleText'
import { saveDraft, wasSaved } from './save'

const titles = device => device.catalog().thoughts.map(({ title }) => title)
const list = (device, text) =>
  withTitleText(blankDraft(device.newId(), 'typed'), text, readerOf(device)).draft

test('a list reads in its order above earlier thoughts, even within one millisecond', () => {
  const device = testDevice()
  const earlier = device.capture('Earlier')
  saveDraft(device, list(device, 'Shop:\none\ntwo\nthree'), earlier)
  device.capture('Later')
  expect(titles(device)).toEqual(['Later', 'one', 'two', 'three', 'Earlier'])
})

test('a save that was refused can be repeated without doubling anything', () => {
  const device = testDevice()
  const draft = list(device, 'one\ntwo\nthree')
  device.store.writesLeft = 0
  expect(() => saveDraft(device, draft)).toThrow('storageFull')
  expect(wasSaved(device.repository, draft)).toBe(false)

  device.store.writesLeft = Infinity
  saveDraft(device, draft)
  expect(titles(device)).toEqual(['one', 'two', 'three'])
  expect(wasSaved(device.repository, draft)).toBe(true)
})

test('a reminder whose time has passed in the draft stops the save', () => {
  const device = testDevice()
  expect(() => device.capture('Call', { remindAt: iso(TEST_NOW - HOUR) })).toThrow('timePassed')
  expect(titles(device)).toEqual([])
})

test('a draft whose Board is gone is saved to the Inbox', () => {
  expect(testDevice().capture('Call', { boardId: 'gone' }).boardId).toBeNull()
})

test('each row is saved to its own Board, with its own reminder', () => {
  const device = testDevice()
  const [school, home] = ['School', 'Home'].map(name => addBoard(device, name))
  const draft = { ...list(device, 'form\nbulb\nstamps'), boardId: home }
  const remindAt = iso(TEST_NOW + HOUR)
  Object.assign(draft.rows[0], { boardId: school })
  Object.assign(draft.rows[2], { boardId: null, remindAt })
  const { thoughts } = saveDraft(device, draft)
  expect(thoughts.map(({ boardId }) => boardId)).toEqual([school, home, null])
  expect(device.repository.list('reminder')).toMatchObject([
    { thoughtId: thoughts[2].id, fireAt: remindAt },
  ])
})

test('a reminder set before the paste goes to the row that names it, or else the first', () => {
  const remindAt = '2027-01-08T08:00:00.000Z'
  for (const [text, title] of [
    ['milk\nform Friday 8am', 'form Friday 8am'],
    ['milk\nform', 'milk'],
  ]) {
    const device = testDevice()
    const typed = { ...blankDraft(device.newId(), 'typed'), remindAt }
    saveDraft(device, withTitleText(typed, text, readerOf(device)).draft)
    const [{ thoughtId }, ...others] = device.repository.list('reminder')
    expect([device.repository.get('thought', thoughtId).title, others]).toEqual([title, []])
  }
})

test('a list that the first release left under review opens whole, and saves', () => {
  const device = testDevice()
  const [id, milk, eggs] = [1, 2, 3].map(device.newId)
  const stored = {
    id,
    source: 'scan',
    title: 'milk',
    note: 'eggs',
    link: null,
    linksStayText: false,
    boardId: null,
    remindAt: null,
    rows: [
      { id: milk, text: 'milk', checked: true },
      { id: eggs, text: '6 eggs', checked: false },
    ],
    pages: [{ photo: 'page.jpg', rowIds: [milk, eggs], leftOut: 0 }],
  }
  device.store.set('draft/scan', JSON.stringify(stored))
  const draft = readValue(device.store, 'draft/scan', draftSchema)
  expect(draft).toEqual(stored)
  expect(saveDraft(device, draft).thoughts).toMatchObject([{ id: milk, title: 'milk', note: '' }])
})
