import { readDiaries, type Diary } from '../../testing/householdDiaries'
import { HOUSEHOLDS } from '../../testing/households'
import { household } from '../../testing/householdSuggester'

interface Answer {
  meant: string | null
  got: string | null
}

const share = (answers: Answer[], test: (answer: Answer) => unknown): number =>
  answers.filter(test).length / answers.length

/** Of thoughts that have a Board, the share that get a suggestion. */
const speaksFor = (answers: Answer[]) =>
  share(
    answers.filter(({ meant }) => meant),
    ({ got }) => got
  )

const rightIn = (answers: Answer[]) =>
  share(
    answers.filter(({ got }) => got),
    ({ meant, got }) => meant === got
  )

/** Starts from empty Boards, and files each batch rightly once it has been suggested for. */
function sortInBatches({ boards, entries }: Diary, size: number): Answer[][] {
  const { boardFor, file } = household(Object.fromEntries(boards.map(name => [name, []])))
  const sorts: Answer[][] = []
  for (let start = 0; start < entries.length; start += size) {
    const batch = entries.slice(start, start + size)
    sorts.push(batch.map(({ board, title }) => ({ meant: board, got: boardFor(title) })))
    batch.forEach(({ board, title }) => file(title, board))
  }
  return sorts
}

/**
 * Taps to file sixty thoughts at once: File N suggested, two for each wrong one, File N thoughts,
 * Sort, one for each that remains, and one to leave. One that has no Board is unticked and skipped.
 */
function tapsForSixty(diary: Diary): number {
  const [answers] = sortInBatches(diary, 60)
  const taps = answers.map(({ meant, got }) => (got === null ? 1 : got === meant ? 0 : 2))
  return taps.reduce((total: number, count) => total + count, 4)
}

// The floors hold what is reached, and only ever rise.
describe.each([
  ['tuning', { speaks: 0.87, right: 0.95, firstSpeaks: 0.87, firstRight: 0.95, taps: 20 }],
  ['heldout', { speaks: 0.66, right: 0.87, firstSpeaks: 0.66, firstRight: 0.88, taps: 37 }],
] as const)('%s households, sorted 30 at a time from empty Boards', (set, floor) => {
  const sorts = readDiaries(set).map(diary => sortInBatches(diary, 30))
  const [all, first] = [sorts.flat(2), sorts.flatMap(([first]) => first)]

  test('over all sorts', () => {
    expect(speaksFor(all)).toBeGreaterThanOrEqual(floor.speaks)
    expect(rightIn(all)).toBeGreaterThanOrEqual(floor.right)
  })

  test('sixty thoughts are filed rightly in few taps on average', () => {
    const taps = readDiaries(set).map(tapsForSixty)
    expect(taps.reduce((a, b) => a + b) / taps.length).toBeLessThanOrEqual(floor.taps)
  })

  test('in the first sort', () => {
    expect(speaksFor(first)).toBeGreaterThanOrEqual(floor.firstSpeaks)
    expect(rightIn(first)).toBeGreaterThanOrEqual(floor.firstRight)
  })
})

describe('four harder households, with 30 thoughts in each of 5 Boards', () => {
  const related: Answer[] = []
  const unrelated: Answer[] = []

  // Each third of a Board is asked about in turn, with the other two filed.
  for (const { boards, unrelated: others } of HOUSEHOLDS) {
    for (const third of [0, 1, 2]) {
      const entries = Object.entries(boards)
      const { boardFor } = household(
        Object.fromEntries(
          entries.map(([name, all]) => [name, all.filter((_, n) => n % 3 !== third)])
        )
      )
      for (const [meant, all] of entries) {
        const asked = all.filter((_, n) => n % 3 === third)
        related.push(...asked.map(title => ({ meant, got: boardFor(title) })))
      }
      unrelated.push(...others.map(title => ({ meant: null, got: boardFor(title) })))
    }
  }

  test('it speaks for half of related thoughts, and is right', () => {
    expect(speaksFor(related)).toBeGreaterThanOrEqual(0.5)
    expect(rightIn(related)).toBeGreaterThanOrEqual(0.92)
  })

  test('it is mostly silent on unrelated thoughts', () => {
    expect(share(unrelated, ({ got }) => got)).toBeLessThanOrEqual(0.1)
  })
})
