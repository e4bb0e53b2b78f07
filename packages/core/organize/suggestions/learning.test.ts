import fc from 'fast-check'
import type { Thought } from '../../model/records'
import { household, lexicon, thoughtOf } from '../../testing/householdSuggester'
import { atOnce } from '../../model/steps'
import { createSuggester } from './suggester'

test('one correction changes the next suggestion, even against a habit', () => {
  const { boardFor, file } = household({ Groceries: Array(10).fill('Milk'), Office: [] })
  expect(boardFor('Milk')).toBe('Groceries')
  file('Milk', 'Office')
  expect(['milk', 'Buy milk tomorrow', 'Bread'].map(t => boardFor(t))).toEqual([
    'Office',
    'Office',
    'Groceries',
  ])
})

test('what is filed outweighs what a Board’s name promises', () => {
  const { boardFor, file } = household({ Home: [], Saturday: [] })
  expect(boardFor('Hoover the landing')).toBe('Home')
  const chores =
    'Mop,Dust shelves,Ironing,Laundry,Tidy playroom,Bins out,Change the beds,Hoover car,Hoover stairs'
  chores.split(',').forEach(title => file(title, 'Saturday'))
  expect(boardFor('Hoover the bedroom')).toBe('Saturday')
})

test('a Board named for a person shows what it is for by what it holds', () => {
  const { boardFor } = household({
    Aarav: ['Spelling test', 'Permission slip', 'Karate belt', 'PE kit'],
    Bills: [],
  })
  expect(boardFor('Geography homework')).toBe('Aarav')
})

test('other languages are learned from their words, however long they have been in use', () => {
  const times = (...titles: string[]) => titles.flatMap(title => Array(12).fill(title))
  const { boardFor } = household({
    Einkauf: times('Milch kaufen', 'Vollkornbrot', 'Eier und Käse'),
    Schule: times('Hausaufgaben prüfen', 'Elternabend anmelden', 'Turnbeutel waschen'),
    Arbeit: times('Bericht schreiben', 'Folien für Montag', 'Rechnung senden'),
  })
  expect(
    ['Frische Milch holen', 'Raum für Elternabend', 'Bericht lesen', 'Reifen wechseln'].map(t =>
      boardFor(t)
    )
  ).toEqual(['Einkauf', 'Schule', 'Arbeit', null])
})

test('Done, Not now and a save to the Inbox cause no relearning, and Delete forgets', () => {
  const { suggester, boardFor } = household({ Alfa: [], Bravo: [] })
  const thought = thoughtOf('Zorbing', 'Alfa')
  atOnce(suggester.learn([thought]))
  const { revision } = suggester
  const changed: Thought[] = [
    { ...thought, notNowCount: 1 },
    { ...thought, status: 'done' },
  ]
  atOnce(suggester.learn([...changed, thoughtOf('Milk')]))
  suggester.setBoards(['Bravo', 'Alfa'].map(name => ({ id: name, name })))
  expect([suggester.revision, boardFor('Zorbing')]).toEqual([revision, 'Alfa'])
  atOnce(suggester.learn([{ id: thought.id }]))
  expect(boardFor('Zorbing')).toBeNull()
})

test('a deleted Board is not suggested until it is back', () => {
  const { suggester, boardFor } = household({ Alfa: ['Zorbing'] })
  suggester.setBoards([])
  expect(boardFor('Zorbing')).toBeNull()
  suggester.setBoards([{ id: 'Alfa', name: 'Alfa' }])
  expect(boardFor('Zorbing')).toBe('Alfa')
})

test('of ten years of thoughts, only the latest of each Board are read, one at a step', () => {
  const { suggester } = household({ Alfa: [], Bravo: [] })
  const milk = thoughtOf('Milk')
  const years = Array.from({ length: 50_000 }, (_, n) => ({
    ...milk,
    id: `old${n}`,
    boardId: n % 2 ? 'Alfa' : 'Bravo',
  }))
  const start = suggester.revision
  const reads = Array.from(suggester.learn(years), () => suggester.revision - start)
  expect(reads.at(-1)).toBe(400)
  expect(reads.slice(0, 3)).toEqual([1, 2, 3])
})

test('suggesting for a whole Inbox pauses after each thought', () => {
  const { suggester } = household({ Groceries: [], Car: [] })
  const inbox = ['Milk', 'Hmm', 'New tyres'].map(title => thoughtOf(title))
  expect([...suggester.suggestAll(inbox)]).toHaveLength(3)
  expect([...atOnce(suggester.suggestAll(inbox))]).toEqual([
    [inbox[0].id, 'Groceries'],
    [inbox[2].id, 'Car'],
  ])
})

test('after any changes it answers as one built afresh', () => {
  const titles = [
    'Sign the trip form',
    'Trip coat',
    'Boiler pressure',
    'Pay the plumber',
    'Tomatoes',
    'Ella’s zither',
    'Soup https://recipes.example/1',
  ]
  const probes = [...titles, ...titles.flatMap(title => title.split(' '))].map(t => thoughtOf(t))
  const pick = fc.constantFrom
  const change = fc.record({
    id: pick(...'123456'),
    title: fc.option(pick(...titles)),
    boardId: pick('a', 'b', 'c', null),
    names: fc.array(pick('School', 'Home', 'Food', 'Ella'), { maxLength: 3 }),
  })
  fc.assert(
    fc.property(fc.array(change, { maxLength: 20, size: 'max' }), changes => {
      const suggester = createSuggester(lexicon)
      const thoughts = new Map<string, Thought>()
      for (const { id, title, boardId, names } of changes) {
        const boards = names.map((name, place) => ({ id: 'abc'[place], name }))
        const after = title ? { ...thoughtOf(title, boardId), id } : undefined
        if (after) thoughts.set(id, after)
        else thoughts.delete(id)
        suggester.setBoards(boards)
        atOnce(suggester.learn([{ id, after }]))

        const fresh = createSuggester(lexicon)
        fresh.setBoards(boards)
        atOnce(fresh.learn([...thoughts.values()]))
        const answers = probes.map(suggester.suggest)
        expect(answers).toEqual(probes.map(fresh.suggest))
        expect(answers.filter(answer => answer && !boards.some(({ id }) => id === answer))).toEqual(
          []
        )
      }
    }),
    { seed: 1, numRuns: 25 }
  )
})
