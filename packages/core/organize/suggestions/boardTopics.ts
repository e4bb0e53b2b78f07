import type { Lexicon, TopicShares } from '../../words/lexicon'
import type { Clue } from './clues'
import { isIncidental } from './textWords'

// What is assumed of a Board, counted in thoughts. As real ones are filed, they outweigh it.
const FROM_ITS_NAME = 10
const FROM_BOARDS_LIKE_IT = 10
const ABOUT_ANYTHING = 6

/** A "Kitchen reno" is a reno, and has little to do with cooking. */
const BEFORE_LAST_WORD = 0.4
/** How much a name promises that is no known sort of Board, but an everyday word, or not even that. */
const FROM_VOCABULARY = 0.6
const FROM_A_GUESS = 0.5

/** The power that favours the topic which most of a text's words share. */
const AGREEMENT = 2.5
/** How quickly a Board is taken for one sort, and how much of any topic every sort tolerates. */
const KIND_PACE = 0.4
const KIND_TOLERANCE = 0.15

export const sum = (values: readonly number[]): number =>
  values.reduce((total, value) => total + value, 0)

/** What a text is about: a share for each topic that it touches. Empty if no word is known. */
export function topicsOfText(clues: readonly Clue[]): [topic: number, share: number][] {
  const votes = new Map<number, number>()
  for (const { topics, weight } of clues) {
    topics?.forEach(topic => votes.set(topic, (votes.get(topic) ?? 0) + weight))
  }
  const total = sum([...votes.values()].map(vote => vote ** AGREEMENT))
  return [...votes].map(([topic, vote]) => [topic, vote ** AGREEMENT / total])
}

function topicsOfWords(words: readonly string[], lexicon: Lexicon): number[] | undefined {
  let amounts = new Array<number>(lexicon.topicCount).fill(0)
  for (let at = 0; at < words.length; at++) {
    const word = words.slice(at, at + 1)
    const ofPair = at + 1 < words.length ? lexicon.kindsNamed(words.slice(at, at + 2)) : undefined
    const kinds = ofPair ?? lexicon.kindsNamed(word)
    if (ofPair) at++
    if (kinds) {
      amounts = amounts.map(
        (amount, topic) =>
          amount * BEFORE_LAST_WORD + sum(kinds.map(kind => kind[topic]!)) / kinds.length
      )
    } else if (!lexicon.mayBeName(word[0]!)) {
      const topics = lexicon.topicsOf(word)
      topics?.forEach(topic => (amounts[topic]! += FROM_VOCABULARY / topics.length))
    }
  }
  const total = sum(amounts)
  return total > 0 ? amounts.map(amount => amount / Math.max(1, total)) : undefined
}

/** What a Board's name promises. The shares add up to less than 1 where that is a guess. */
export function topicsOfName(name: readonly string[], lexicon: Lexicon): TopicShares {
  const telling = name.filter(word => !lexicon.isFiller(word))
  const known = topicsOfWords(telling, lexicon) ?? topicsOfWords(name, lexicon)
  if (known) return known
  // A word that nobody knows is most often a child's name.
  const isPlain = telling.every(word => lexicon.isGrammar(word) || isIncidental(word))
  return lexicon.kindsNamed([isPlain ? 'misc' : 'child'])![0]!.map(share => share * FROM_A_GUESS)
}

/** The topics that usually come with these: a Board of food soon holds washing powder too. */
function companionsOf(amounts: readonly number[], { kinds, topicCount }: Lexicon): TopicShares {
  const fits = kinds.map(kind =>
    amounts.reduce(
      (fit, amount, topic) =>
        amount
          ? fit + KIND_PACE * amount * Math.log(KIND_TOLERANCE + kind[topic]! * topicCount)
          : fit,
      0
    )
  )
  const best = Math.max(0, ...fits)
  const odds = fits.map(fit => Math.exp(fit - best))
  // The second term is the chance that it is like none of them.
  const total = sum(odds) + kinds.length * Math.exp(-best)
  return amounts.map(
    (_, topic) =>
      kinds.reduce((share, kind, place) => share + kind[topic]! * odds[place]!, 0) / total
  )
}

/** How many times likelier each topic is in a Board than anywhere. */
export function topicLift(
  named: TopicShares,
  filed: readonly number[],
  lexicon: Lexicon
): number[] {
  const { topicCount } = lexicon
  const known = filed.map((amount, topic) => amount + FROM_ITS_NAME * named[topic]!)
  const companions = companionsOf(known, lexicon)
  const amounts = known.map(
    (amount, topic) =>
      amount + FROM_BOARDS_LIKE_IT * companions[topic]! + ABOUT_ANYTHING / topicCount
  )
  const total = sum(amounts)
  return amounts.map(amount => (amount / total) * topicCount)
}
