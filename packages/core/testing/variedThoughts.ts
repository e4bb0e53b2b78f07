import { newThought, SOURCES, type Thought } from '../model/records'
import { DAY, iso } from '../model/time'
import { TEST_NOW } from './device'
import { seededIds, seededRandom } from './random'

const SPAN = 3 * 365 * DAY
const LETTERS = 'eeeeeeettttaaaaooooiiiinnnnssshhrrrddllcumwfgypbvk'

/**
 * Three years of short thoughts. The words are made up, and 3,000 of them are
 * equally likely, so they compress worse than real ones.
 */
export function variedThoughts(count: number): Thought[] {
  const random = seededRandom(7)
  const newId = seededIds(8)
  const below = (limit: number): number => Math.floor(random() * limit)
  const pick = <T>(items: ArrayLike<T>): T => items[below(items.length)]!
  const several = <T>(length: number, make: () => T): T[] => Array.from({ length }, make)
  const vocabulary = several(3000, () => several(3 + below(6), () => pick(LETTERS)).join(''))
  const words = (length: number): string => several(length, () => pick(vocabulary)).join(' ')
  const boards = [null, ...several(6, newId)]

  return several(count, () => {
    const created = TEST_NOW - 60 * DAY - below(SPAN)
    const updated = created + below(30 * DAY)
    const done = random() < 0.6
    const notNowCount = random() < 0.3 ? 1 + below(4) : 0
    return newThought({
      id: newId(),
      title: words(2 + below(5)),
      note: random() < 0.2 ? words(3 + below(10)) : '',
      link: random() < 0.1 ? `https://example.com/${words(1)}/${below(1e6)}` : null,
      boardId: pick(boards),
      status: done ? 'done' : 'active',
      completedAt: done ? iso(updated) : null,
      notNowCount,
      snoozeUntil: notNowCount > 0 ? iso(created + below(14 * DAY)) : null,
      source: pick(SOURCES),
      createdAt: iso(created),
      updatedAt: iso(updated),
      stamps: done ? { status: [iso(updated)] } : {},
    })
  })
}
