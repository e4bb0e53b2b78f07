import { noteExcerpt } from './noteExcerpt'

const CLASS = 'Hi all! Trip money is due Friday, and photos are on 20 January. Thanks!'
const PARTY = 'Hey! Leo’s party is on Saturday. Can you RSVP by Friday? Ring me on 07700 900456'
const CHAT =
  '[06/01/2027, 08:12] Priya: bring PE kit tomorrow\n[06/01/2027, 08:14] Tom: and £2 for the raffle'

test.each([
  ['Leo’s party is on Saturday', PARTY, 'Can you RSVP by Friday? Ring me on 07700 900456'],
  ['Can you RSVP by Friday?', PARTY, 'Ring me on 07700 900456'],
  ['Trip money is due Friday', CLASS, ''],
  ['Photos are on 20 January', CLASS, ''],
  ['Bring PE kit tomorrow', CHAT, 'and £2 for the raffle'],
  ['Newsletter', 'Dear Parents\nThe coach leaves early.', 'The coach leaves early.'],
  ['Trip on Friday', 'Dear parents,\n\nThe coach leaves early.', 'The coach leaves early.'],
])('the excerpt of a message says what %j doesn’t', (title, note, excerpt) => {
  expect(noteExcerpt({ title, note })).toBe(excerpt)
})

test.each([
  ['Milk', 'Not skimmed milk.'],
  ['Call the vet', 'Call the vet about the tablets'],
  ['Socks', 'Hello Kitty ones, size 3'],
  ['Dentist 4pm', 'Friday'],
])('the note that was written under %j is shown whole', (title, note) => {
  expect(noteExcerpt({ title, note })).toBe(note)
})

test('a list shows what is left to tick', () => {
  expect(noteExcerpt({ title: 'Shop', note: '[x] milk\n[ ] eggs\n[ ] tea' })).toBe('eggs\ntea')
})
