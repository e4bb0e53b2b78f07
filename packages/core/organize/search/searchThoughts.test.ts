import fc from 'fast-check'
import { newThought, type Thought } from '../../model/records'
import { iso } from '../../model/time'
import { TEST_NOW } from '../../testing/device'
import { atOnce } from '../../model/steps'
import { excerptFor } from './excerpt'
import { readQuery } from './queryWords'
import { bestFirst, findMatches, findMatchesInSteps } from './searchThoughts'

const searchThoughts = (thoughts: Thought[], query: string) =>
  bestFirst(findMatches(thoughts, query))

const thought = (title: string, fields?: Partial<Thought>): Thought =>
  newThought({ id: title, title, createdAt: iso(TEST_NOW), ...fields })
const titles = (thoughts: Thought[], query: string): string[] =>
  searchThoughts(thoughts, query).map(({ title }) => title)

test('every word must be somewhere in the title, note or link, in any order', () => {
  const soup = thought('Lentil soup', { note: 'double it', link: 'https://example.com/r/17' })
  const thoughts = [soup, thought('Soup bowls')]
  expect(titles(thoughts, ' example  DOUB lentil ')).toEqual(['Lentil soup'])
  expect(titles(thoughts, 'lentil bowls')).toEqual([])
  expect(titles(thoughts, 'soupdouble')).toEqual([])
})

test.each(['', '  \n', '\u3000', '\u0301'])('the blank query %j finds nothing', query => {
  expect(titles([thought('Milk')], query)).toEqual([])
})

test.each([
  ['Crème brûlée', 'CREME'],
  ['Cafe', 'café'],
  ['Mum’s coat', "mum's"],
  ['明日牛乳を買う', '牛乳'],
  ['ซื้อนมสด', 'นม'],
  ['Learn C++ (maybe)', 'c++ ('],
  ['Cake 🎂', '🎂'],
  ['Wi-Fi password', 'wifi'],
  ['Wifi password', 'wi-fi'],
  ['Wi Fi password', 'wifi'],
  ['Mia’s coat', 'mias'],
  ['Mias coat', 'Mia’s'],
  ['Coat for Mia', "mia's"],
  ['AA batteries', 'battery'],
  ['Car battery', 'batteries'],
  ['Sharpen the knife', 'knives'],
  ['Put up shelves', 'shelf'],
  ['Box for the loft', 'boxes'],
  ['Tea bags', 'teabag'],
  ['Passport', 'passports'],
  ['Passport', 'pasport'],
  ['Passport', 'pasports'],
  ['Passport', 'passprot'],
  ['Renew pasport', 'passport'],
  ['Oat milk', 'mlik'],
  ['Купить молоко', 'малоко'],
  ['Plumber 07700 900123', '07700900123'],
  ['Plumber 07700900123', '07700 900123'],
  ['Plumber +44 7700 900123', '07700900123'],
  ['Dentist (415) 555-0100', '4155550100'],
])('%s is found by %s', (title, query) => {
  expect(titles([thought(title), thought('Other')], query)).toEqual([title])
})

test('a link is found by its readable spelling, and a badly escaped one as it is', () => {
  const thoughts = [
    thought('Pudding', { link: 'https://example.com/cr%C3%A8me' }),
    thought('Sale', { link: 'https://example.com/50%off' }),
  ]
  expect(titles(thoughts, 'crème')).toEqual(['Pudding'])
  expect(titles(thoughts, '50%off')).toEqual(['Sale'])
})

test('title matches come first, then active before done, then the given order', () => {
  const thoughts = [
    thought('Old list', { note: 'milk', status: 'done' }),
    thought('List', { note: 'milk' }),
    thought('Milk', { status: 'done' }),
    thought('Oat milk'),
    thought('Milk jug'),
  ]
  const [open, done] = ['active', 'done'].map(status => thoughts.filter(t => t.status === status))
  const found = bestFirst(findMatches(open, 'milk'), atOnce(findMatchesInSteps(done, 'milk')))
  expect(found.map(t => t.title)).toEqual(['Oat milk', 'Milk jug', 'Milk', 'List', 'Old list'])
})

test('an edited thought is found by its new words only', () => {
  const before = thought('Milk')
  atOnce(findMatchesInSteps([before], ''))
  const after = { ...before, title: 'Bread' }
  expect([titles([after], 'milk'), titles([after], 'bread')]).toEqual([[], ['Bread']])
})

test('a thought is found by any of its own words, in any script', () => {
  const word = fc.string({ unit: 'grapheme', minLength: 1 })
  fc.assert(
    fc.property(fc.array(word, { minLength: 1 }), fc.nat(), (words, pick) => {
      const saved = thought('Title', { note: words.join(' ') })
      expect(searchThoughts([saved], `title ${words[pick % words.length]}`)).toEqual([saved])
    }),
    { seed: 1, numRuns: 300 }
  )
})

test.each([
  ['Salami as usual', 'mias'],
  ['Plumber 07700 900124', '07700900123'],
  ['Cat', 'car'],
  ['Passport', 'pastport renewal'],
])('%s is not found by %s', (title, query) => {
  expect(titles([thought(title)], query)).toEqual([])
})

test('exact matches come before other forms, and those before typos', () => {
  const thoughts = [
    thought('Pasports'),
    thought('Passport'),
    thought('Trip', { note: 'passports' }),
  ]
  expect(titles(thoughts, 'passports')).toEqual(['Trip', 'Passport', 'Pasports'])
})

test('a short word is taken for a typo only when nothing else matches', () => {
  expect(titles([thought('Silk'), thought('Milk')], 'milk')).toEqual(['Milk'])
})

test('any one slip in a word still finds it', () => {
  const words = fc.constantFrom('dentist', 'permission', 'plumber', 'milk', 'uniform', 'gutter')
  const slips = [
    (word: string, at: number) => word.slice(0, at) + 'q' + word.slice(at),
    (word: string, at: number) => word.slice(0, at) + 'q' + word.slice(at + 1),
    (word: string, at: number) => word.slice(0, at) + word[at + 1] + word[at] + word.slice(at + 2),
    (word: string, at: number) => (word.length > 4 ? word.slice(0, at) + word.slice(at + 1) : word),
  ]
  fc.assert(
    fc.property(words, fc.constantFrom(...slips), fc.nat(), (word, slip, place) => {
      const query = slip(word, place % (word.length - 1))
      expect(titles([thought(`Ask about ${word} today`)], query)).toHaveLength(1)
    }),
    { seed: 1, numRuns: 400 }
  )
})

test('no query breaks a search or its excerpt', () => {
  const saved = thought('Title', { note: 'A note that is long enough to be cut (somewhere) [x]' })
  fc.assert(
    fc.property(fc.string({ size: 'medium' }), query => {
      expect(searchThoughts([saved], query).length).toBeLessThanOrEqual(1)
      expect(saved.note).toContain(excerptFor(saved, readQuery(query)).replace('…', ''))
    }),
    { seed: 1, numRuns: 300 }
  )
})

const FILLER = 'The coach leaves early and is back by four. '.repeat(20)

test.each([
  [`${FILLER}Bring the wellies too`, 'wellies', '…Bring the wellies too'],
  [`${FILLER}Bring the wellies too`, 'welly', '…four. Bring the wellies too'],
  [`${'Straße … Œuf '.repeat(40)}and then the crème`, 'creme', '…and then the crème'],
  [`${FILLER}\n[ ] eggs\n[ ] ham`, 'eggs', '[ ] eggs\n[ ] ham'],
  [`${'明日'.repeat(40)}牛乳を買う`, '牛乳', '…牛乳を買う'],
  ['Wellies, and a coat for the rain', 'wellies', 'Wellies, and a coat for the rain'],
  [`${FILLER}trip`, 'trip', `${FILLER}trip`],
])('the excerpt shows a late match that the title doesn’t (%#)', (note, query, excerpt) => {
  expect(excerptFor(thought('Trip', { note }), readQuery(query))).toBe(excerpt)
})
