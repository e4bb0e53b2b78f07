import { HOUR, iso } from '../model/time'
import { testDevice, TEST_NOW } from '../testing/device'
import { blankDraft, keepAsOne, withTitleText } from './draft'
import { saveDraft, wasSaved } from './save'
import { withSpokenPhrases } from './voice/spoken'

const titles = device => device.catalog().thoughts.map(({ title }) => title)
const list = (device, text) =>
  withTitleText(blankDraft(device.newId(), 'typed'), text, device.newId).draft

test('a list reads in its order above earlier thoughts, even within one millisecond', () => {
  const device = testDevice()
  const earlier = device.capture('Earlier')
  saveDraft(device, list(device, 'Shop:\none\ntwo\nthree'), earlier)
  device.capture('Later')
  expect(titles(device)).toEqual(['Later', 'one', 'two', 'three', 'Earlier'])
})

test('a save that was cut short can be repeated without doubling anything', () => {
  const device = testDevice()
  const draft = list(device, 'one\ntwo\nthree')
  device.store.writesLeft = 2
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

test('speech adds to what was typed, and only pauses make a list', () => {
  const { newId } = testDevice()
  const typed = { ...blankDraft(newId(), 'typed'), title: 'Ask Jo' }
  expect(withSpokenPhrases(typed, ['about fish and chips'], newId)).toMatchObject({
    title: 'Ask Jo about fish and chips',
    source: 'voice',
    rows: null,
  })
  const paused = withSpokenPhrases(typed, ['buy stamps', 'call the vet'], newId)
  expect(paused.rows.map(row => row.text)).toEqual(['Ask Jo', 'buy stamps', 'call the vet'])
  expect(keepAsOne(paused)).toMatchObject({ title: 'Ask Jo buy stamps call the vet', note: '' })
})

test('speech adds rows to a list that is under review, keeping its edits', () => {
  const device = testDevice()
  const pasted = list(device, 'milk\neggs')
  pasted.rows[1].text = '6 eggs'
  const { rows } = withSpokenPhrases(pasted, ['jam'], device.newId)
  expect(rows.map(row => row.text)).toEqual(['milk', '6 eggs', 'jam'])
})
