import type { Clue } from './clues'

/** What is known of one Board. */
export interface BoardProfile {
  id: string
  name: Clue[]
  /** How many thoughts it has, and how many of them hold each clue. */
  size: number
  counts: Map<string, number>
}

// Tuned on everyday lists, to be silent rather than wrong.
const SURE = 0.49
/** Added to each Board's size, so that two thoughts don't make a habit. */
const IMAGINED_THOUGHTS = 20
/** Added to each count: a clue seen once may be chance. */
const CHANCE_SIGHTINGS = 0.7
/** The power that makes a clue count for little once another Board shares it. */
const EXCLUSIVENESS = 3
const BOARD_NAME_WEIGHT = 2
const RIVAL_WEIGHT = 0.8
const UNFAMILIAR_WEIGHT = 0.25

const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0)

/** Rates and not counts are compared, or the largest Board would own every word. */
function rateIn({ counts, size }: BoardProfile, key: string): number {
  return counts.get(key)! / (size + IMAGINED_THOUGHTS)
}

/** From 0 to 1: how surely a clue that a Board holds is that Board's own. */
function support(
  { key, usualRate }: Clue,
  board: BoardProfile,
  allRates: number,
  filed: number
): number {
  // With little filed in other Boards, a clue's absence from them proves little.
  const unseen = IMAGINED_THOUGHTS / (filed - board.size + IMAGINED_THOUGHTS)
  const doubt = usualRate * unseen ** 2
  const count = board.counts.get(key)!
  const share = rateIn(board, key) / (allRates + doubt)
  return (share ** EXCLUSIVENESS * count) / (count + CHANCE_SIGHTINGS)
}

/** From 0 to 1: how much of a Board's name a text holds. A part counts for little. */
function nameMatch({ name }: BoardProfile, keys: Set<string>): number {
  const held = sum(name.map(({ key, weight }) => (keys.has(key) ? weight : 0)))
  return held && (held / sum(name.map(({ weight }) => weight))) ** 2
}

/** The Board that the clues point to well ahead of any other, or null. */
export function likeliestBoard(clues: Clue[], boards: BoardProfile[]): string | null {
  const keys = new Set(clues.map(({ key }) => key))
  const filed = sum(boards.map(({ size }) => size))
  const scores = new Map(boards.map(board => [board, BOARD_NAME_WEIGHT * nameMatch(board, keys)]))
  let unfamiliar = 0
  for (const clue of clues) {
    const holders = boards.filter(board => board.counts.has(clue.key))
    const allRates = sum(holders.map(board => rateIn(board, clue.key)))
    if (holders.length === 0 && !clue.inNote) unfamiliar += clue.weight
    for (const board of holders) {
      scores.set(board, scores.get(board)! + clue.weight * support(clue, board, allRates, filed))
    }
  }
  const ranked = [...scores].filter(([, score]) => score > 0).sort((a, b) => b[1] - a[1])
  const [best, rival] = [ranked[0]?.[1] ?? 0, ranked[1]?.[1] ?? 0]
  // One known word in a title of new ones is more likely a coincidence.
  const confidence = (best - RIVAL_WEIGHT * rival) / (1 + UNFAMILIAR_WEIGHT * unfamiliar)
  const tied = best - rival < SURE
  return confidence >= SURE && !tied ? ranked[0]![0].id : null
}
