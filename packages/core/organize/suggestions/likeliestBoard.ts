import { sum, topicsOfText } from './boardTopics'
import { BARE_ITEM, type Clue, type Reading } from './clues'

/** What is known of one Board. */
export interface BoardProfile {
  id: string
  /** The stems of its name. */
  name: readonly string[]
  /** How many thoughts it has, and how many of them hold each clue. */
  size: number
  counts: ReadonlyMap<string, number>
  /** By topic, how many times likelier it is here than anywhere. */
  lift: readonly number[]
  /** The share of it that is things to buy. */
  shopping: number
}

// Scores are log odds. "None of these Boards" is scored too, and has to be beaten.
// The values were fitted to the tuning households, to be silent rather than wrong.
const SURE = 0.69
const CLUE_WEIGHT = 1.6
const NAME_WEIGHT = 4
const TOPIC_WEIGHT = 0.5
const TOPIC_FLOOR = 0.3
/** No single clue rules a Board out. */
const CLUE_FLOOR = 0.07
const USUAL_BOARDS = 5
/** For a clue that is filed in one Board again and again. */
const HABIT_WEIGHT = 3
const UNFAMILIAR_WEIGHT = 0.3
/** A Board of things to buy holds bare names of things, and few other words. */
const OTHER_WORD_PENALTY = 0.9
const BARE_ITEM_BONUS = 1.2
const MOST_OTHER_WORDS = 4
const NONE_LIFT = 0.5
const NONE_AT_FIRST = -0.2
/** Once Boards have shown what they hold, a shared topic alone is a weaker reason. */
const NONE_ONCE_SETTLED = { withTopics: 2.25, wordsAlone: 0.3 }
const SETTLED_SIZE = 30
/** Added to each Board's size, so that two thoughts don't make a habit. */
const IMAGINED_THOUGHTS = 5

/** What the clues say for each Board, and last for none of them. */
function clueScores(clues: Clue[], boards: readonly BoardProfile[], meanSize: number): number[] {
  // Otherwise the largest Board would own every word.
  const scales = boards.map(({ size }) =>
    Math.sqrt((meanSize + IMAGINED_THOUGHTS) / (size + IMAGINED_THOUGHTS))
  )
  const scores = new Array<number>(boards.length + 1).fill(0)
  // Among many Boards a clue must count for more, or the crowd of rivals would outvote it.
  const crowd = Math.max(1, boards.length / USUAL_BOARDS)
  let length = 1
  for (const { key, weight, doubt, topics } of clues) {
    const counts = boards.map(board => board.counts.get(key) ?? 0)
    const seen = counts.reduce((total, count, place) => total + count * scales[place]!, 0)
    // One known word in a title of new ones is more likely a coincidence.
    length += topics || seen ? weight : UNFAMILIAR_WEIGHT * weight
    if (!topics && !seen) continue
    const lifts = boards.map(({ lift }) =>
      topics ? topics.reduce((total, topic) => total + lift[topic]!, 0) / topics.length : 1
    )
    lifts.push(topics ? NONE_LIFT : 1)
    const allLifts = sum(lifts)
    lifts.forEach((lift, place) => {
      const count = counts[place] ?? 0
      const here = count && count * scales[place]!
      const chance = (here + (doubt * lift) / allLifts) / (seen + doubt)
      const repeats = count > 1 && key !== BARE_ITEM.key ? (count - 1) / (count + 2 * doubt) : 0
      const habit = repeats && HABIT_WEIGHT * repeats * (here / seen) ** 3
      scores[place]! += weight * (Math.log(CLUE_FLOOR / crowd + chance) + habit)
    })
  }
  return scores.map(score => ((CLUE_WEIGHT + Math.log(crowd) / 4) * score) / Math.sqrt(length))
}

/** From 0 to 1: how much of a Board's name a text holds. A part counts for little. */
function nameMatch({ name }: BoardProfile, stems: readonly string[]): number {
  const held = name.filter(stem => stems.includes(stem)).length
  return held && (held / name.length) ** 2
}

/** The Board that a text points to well ahead of any other, or null. */
export function likeliestBoard(reading: Reading, boards: readonly BoardProfile[]): string | null {
  if (boards.length === 0) return null
  const meanSize = sum(boards.map(({ size }) => size)) / boards.length
  const about = topicsOfText(reading.clues)
  const wordiness = OTHER_WORD_PENALTY * Math.min(MOST_OTHER_WORDS, reading.otherWords)
  const isBare = reading.clues.includes(BARE_ITEM)
  const scores = clueScores(reading.clues, boards, meanSize)

  const caution = NONE_ONCE_SETTLED[about.length > 0 ? 'withTopics' : 'wordsAlone']
  scores[boards.length]! += NONE_AT_FIRST + caution * Math.min(1, meanSize / SETTLED_SIZE) ** 2
  boards.forEach((board, place) => {
    const fit = about.reduce((total, [topic, share]) => total + share * board.lift[topic]!, 0)
    scores[place]! +=
      NAME_WEIGHT * nameMatch(board, reading.stems) +
      (fit && TOPIC_WEIGHT * Math.log(TOPIC_FLOOR + fit)) -
      (wordiness - (isBare ? BARE_ITEM_BONUS : 0)) * board.shopping
  })

  const best = Math.max(...scores)
  const chance = 1 / sum(scores.map(score => Math.exp(score - best)))
  return chance >= SURE ? (boards[scores.indexOf(best)]?.id ?? null) : null
}
