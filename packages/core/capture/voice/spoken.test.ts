import dayjs from 'dayjs'
import fc from 'fast-check'
import * as v from 'valibot'
import { LIMITS } from '../../model/limits'
import { testDevice } from '../../testing/device'
import { addBoard, readerOf } from '../../testing/reader'
import { blankDraft, draftSchema } from '../draft'
import { keepAsOne } from '../keepAsOne'
import { saveDraft } from '../save'
import { spokenOf, withExactWords, withSpokenParts, wordsIn } from './exactWords'
import { withSpokenRequests } from './spoken'

const device = testDevice()
const [shopping, school] = ['Shopping', 'School', 'Garden'].map(name => addBoard(device, name))
const reader = readerOf(device)
const blank = blankDraft('draft', 'typed')

/** `…` is a pause. */
const say = (words, draft = blank, against = reader) =>
  withSpokenRequests(draft, words.split(' … '), against)
const local = time => time && dayjs(time).format('ddd HH:mm')
const describeAll = (...parts) => parts.filter(Boolean).join(' @ ')
const boardName = id => reader.boards.get(id)?.name

function summary({ title, rows, remindAt, boardId }) {
  const listed = rows?.map(row =>
    describeAll(row.text, local(row.remindAt), boardName(row.boardId))
  )
  return describeAll(
    listed ? `[${listed.join(' | ')}]` : title,
    local(remindAt),
    boardName(boardId)
  )
}

const gives = cases =>
  test.each(Object.entries(cases))('%s → %s', (words, meant) =>
    expect(summary(say(words))).toBe(meant)
  )

describe('a reminder is set, and its words leave the title', () =>
  gives({
    'Remind me to ring the plumber tomorrow at eight': 'Ring the plumber @ Thu 08:00',
    'remind me at ten to three to fetch Ella': 'fetch Ella @ Wed 14:50',
    'remind me tomorrow to ring Jo at five': 'ring Jo @ Thu 17:00',
    'remind me to ring Jo … at five': 'ring Jo @ Wed 17:00',
    'on Friday at 8 can you remind me to send the money': 'send the money @ Fri 08:00',
    'the form is due on Friday remind me on Thursday evening':
      'the form is due on Friday @ Thu 18:00',
    'add call the teacher to school and remind me tomorrow':
      'call the teacher @ Thu 09:00 @ School',
    'remind me at half past three to collect Sam and remind me tomorrow to pay Jo':
      '[collect Sam @ Wed 15:30 | pay Jo @ Thu 09:00]',
    'remind me to ring Jo and remind me at ten to three': 'ring Jo @ Wed 14:50',
    'remind me to ring Jo at five and remind me to pay Sam tomorrow':
      '[ring Jo @ Wed 17:00 | pay Sam @ Thu 09:00]',
  }))

describe('a time that is part of the thought, or that can’t be read, stays in it', () =>
  gives({
    'remind me tomorrow to book a table for Saturday at 7':
      'book a table for Saturday at 7 @ Thu 09:00',
    'remind me that the trip is on Friday': 'the trip is on Friday @ Fri 09:00',
    'remind me to book a table for Saturday': 'book a table for Saturday',
    'remind me when I get to work to email Sue': 'email Sue when I get to work',
    'remind me Friday after school to get cash': 'get cash Friday after school',
    'remind me at 9 am today to ring Jo': 'ring Jo at 9 am today',
    'remind me at five': 'remind me at five @ Wed 17:00',
  }))

describe('things are added to a Board', () =>
  gives({
    'Add milk, eggs and bread to Shopping': '[milk | eggs | bread] @ Shopping',
    'add milk … eggs … and bread to shopping': '[milk | eggs | bread] @ Shopping',
    'shopping list oat milk tomato soup and cat food':
      '[oat milk | tomato soup | cat food] @ Shopping',
    'add tea with Sam and Jo to school': 'tea with Sam and Jo @ School',
    'add milk to shopping … add PE kit to school': '[milk @ Shopping | PE kit @ School]',
  }))

test.each([
  'ask Jo to remind me about the book',
  'put the pots in the garden',
  'school trip money is due',
  'add a snack for school',
  'Dentist tomorrow at five.',
  'take Sam to the ER',
])('%s is no request', words => {
  expect(say(words)).toMatchObject({ title: words, remindAt: null, boardId: null, rows: null })
  expect(say(words).spoken).toMatchObject({ isReworded: false, parts: [] })
})

test('without a Shopping Board, the list keeps its name as a heading', () => {
  const draft = say('add milk and eggs to the shopping list', blank, readerOf())
  expect(keepAsOne(draft)).toMatchObject({ title: 'shopping list', note: '[ ] milk\n[ ] eggs' })
  expect(say('add milk to shopping', blank, readerOf()).title).toBe('add milk to shopping')
})

test('the other reading of a time is kept, and so is a wish to repeat', () => {
  expect(say('remind me tomorrow at eight to ring Jo').spoken.times.map(local)).toEqual([
    'Thu 08:00',
    'Thu 20:00',
  ])
  expect(say('remind me every Tuesday at 4 to pack').spoken.once).toBe(true)
})

test('a list in one breath stays one thought until it is split', () => {
  const draft = say('cat food bin bags olive oil and coffee')
  expect(draft.rows).toBeNull()
  expect(summary(withSpokenParts(draft, reader))).toBe('[cat food | bin bags | olive oil | coffee]')
})

test('in another language no word is taken for a filler or a request', () => {
  const draft = say('um drei kommt er', blank, { ...reader, locale: 'de-DE' })
  expect(draft).toMatchObject({ title: 'um drei kommt er', source: 'voice' })
})

describe('after typing', () => {
  const typed = { ...blank, title: 'Trip form', note: 'In the blue folder' }

  test('an order alone applies to what was typed', () => {
    const draft = say('remind me tomorrow at 9 … put it in School', typed)
    expect(summary(draft)).toBe('Trip form @ Thu 09:00 @ School')
  })

  test('the note stays a note', () => {
    const { thoughts } = saveDraft(testDevice(), say('stamps … glue', typed))
    expect(thoughts.map(({ title, note }) => [title, note])).toEqual(
      ['Trip form', 'stamps', 'glue'].map(title => [title, typed.note])
    )
  })
})

test('in a review, new rows take the Board that is named and the others stay', () => {
  const review = { ...say('form … kit'), boardId: school }
  const more = say('add milk and eggs to Shopping', review)
  expect(more.rows.map(row => row.boardId)).toEqual([undefined, undefined, shopping, shopping])
  expect(summary(withExactWords(more, reader.newId))).toBe(
    '[form | kit | add milk and eggs to Shopping] @ School'
  )
})

test('a second dictation goes on from the end of one that ran past the title', () => {
  const long = Array.from({ length: 40 }, (_, count) => `word${count}`).join(' ')
  const { title, note } = say('the very end', say(long))
  expect(title.length).toBeLessThanOrEqual(LIMITS.title)
  expect(`${title} ${note}`).toBe(`${long} the very end`)
})

test('once the text is edited, the exact words are not offered over the edit', () => {
  const edited = { ...say('remind me to ring Jo at five'), title: 'ring Joanna' }
  expect(spokenOf(edited)).toBeUndefined()
  expect(withExactWords(edited, reader.newId)).toBe(edited)
})

test('whatever is said, its own words are kept, and one tap gives back all of it', () => {
  const known = `remind me|to|add|put it|in|on|the|shopping|list|School|and|,|at|five|tomorrow|um|please
    |about|that|for|note to self|don't forget|call|milk|eggs|then|no sorry|every Monday|oh and`
  const word = fc.constantFrom(...known.split(/\s*\|/), 'zebra', 'Quentin')
  const phrase = fc.array(word, { minLength: 1, maxLength: 9 }).map(words => words.join(' '))
  const property = fc.property(fc.array(phrase, { minLength: 1, maxLength: 3 }), phrases => {
    const draft = withSpokenRequests(blank, phrases, reader)
    const ownWords = text => (text.match(/zebra|quentin/gi) ?? []).length
    fc.pre(!phrases.join(' ').includes('sorry') || ownWords(phrases.join(' ')) === 0)
    expect(v.is(draftSchema, draft)).toBe(true)
    expect(ownWords(wordsIn(draft))).toBe(ownWords(phrases.join(' ')))
    expect(withExactWords(draft, reader.newId)).toMatchObject({
      title: phrases.join(' '),
      rows: null,
      remindAt: null,
      boardId: null,
    })
  })
  fc.assert(property, { seed: 3, numRuns: 1500 })
})
