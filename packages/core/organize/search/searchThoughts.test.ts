import fc from 'fast-check'
import { newThought, type Thought } from '../../model/records'
import { iso } from '../../model/time'
import { TEST_NOW } from '../../testing/device'
import { prepareSearch, searchThoughts } from './searchThoughts'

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
  expect(titles(thoughts, 'milk')).toEqual(['Oat milk', 'Milk jug', 'Milk', 'List', 'Old list'])
})

test('an edited thought is found by its new words only', () => {
  const before = thought('Milk')
  prepareSearch([before])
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
