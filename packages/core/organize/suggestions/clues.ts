import { domainOf } from '../../model/link'
import type { ThoughtText } from '../../model/records'
import type { Lexicon } from '../../words/lexicon'
import { singular } from '../../words/spelling'
import { isAmount, isIncidental, namesIn, stemOf, wordsOf } from './textWords'

/** A word, a phrase or a link's domain that may tell where a thought belongs. */
export interface Clue {
  key: string
  /** 1 for an ordinary word of a title. */
  weight: number
  /** How many filings it takes to outweigh what was assumed of it. */
  doubt: number
  /** The everyday topics that it belongs to. */
  topics?: readonly number[]
}

/** What suggestions need to know of a text. */
export interface Reading {
  clues: Clue[]
  /** The stems of all its title's words, to compare with Boards' names. */
  stems: string[]
  /** The same for two titles that differ only in grammar, dates, or a "buy" or "book". */
  gist: string
  /** How many of its words name nothing to buy. A shopping list has few. */
  otherWords: number
}

type Worth = Pick<Clue, 'weight' | 'doubt'>

const KNOWN_WORD: Worth = { weight: 1, doubt: 1.5 }
const GUESSED_WORD: Worth = { weight: 0.5, doubt: 1.5 }
const PHRASE: Worth = { weight: 1.4, doubt: 1.5 }
const WEBSITE: Worth = { weight: 2.5, doubt: 1.5 }
const OTHER_WORD: Worth = { weight: 1, doubt: 1 }
const NAME: Worth = { weight: 1.6, doubt: 1 }
const TASK_WORD: Worth = { weight: 0.35, doubt: 10 }
const SHORT_WORD: Worth = { weight: 1, doubt: 10 }
// In every language the commonest words are the shortest, which stands in for a list of them.
const WORTH_BY_LENGTH: Record<number, Worth> = {
  2: { weight: 0.3, doubt: 10 },
  3: SHORT_WORD,
}

/** A title of one or two plain words. Boards of things to buy are full of them. */
export const BARE_ITEM: Clue = { key: '#', weight: 0.9, doubt: 5 }

const LONGEST_PHRASE = 3
const IN_PHRASE_WEIGHT = 0.2
/** The power by which a word counts for less the more topics it has. */
const VAGUENESS = 0.3
const NOTE_START = 200
const NOTE_WORD_WEIGHT = 0.5
const WHOLE_NOTE_WEIGHT = 1.5
/** From here on, one character can be a word: emoji, and the scripts of East Asia. */
const FIRST_PICTURE = '\u2600'

function topical(key: string, { weight, doubt }: Worth, topics: readonly number[]): Clue {
  return { key, weight: weight * topics.length ** -VAGUENESS, doubt, topics }
}

function clueOfWord(word: string, leads: boolean, lexicon: Lexicon): Clue | undefined {
  const key = stemOf(word)
  if (word >= FIRST_PICTURE) return { key, ...(word.length > 1 ? OTHER_WORD : SHORT_WORD) }
  if (word.length < 2 || lexicon.isGrammar(word)) return undefined
  const topics = lexicon.topicsOf([word])
  if (lexicon.isTaskWord(word) && (leads || !topics)) return { key, ...TASK_WORD }
  if (topics) return topical(key, KNOWN_WORD, topics)
  if (isIncidental(word)) return undefined
  const guessed = lexicon.guessTopics(word)
  if (guessed) return topical(key, GUESSED_WORD, guessed)
  return { key, ...(WORTH_BY_LENGTH[word.length] ?? OTHER_WORD) }
}

function cluesOfWords(words: readonly string[], lexicon: Lexicon): Clue[] {
  const clues: Clue[] = []
  let phraseEnd = 0
  words.forEach((word, at) => {
    const longest = Math.min(at + LONGEST_PHRASE, words.length)
    for (let end = longest; end > Math.max(at + 1, phraseEnd); end--) {
      const phrase = words.slice(at, end)
      const topics = lexicon.topicsOf(phrase)
      if (!topics || phrase.every(lexicon.isGrammar)) continue
      clues.push(topical(singular(phrase.join('')), PHRASE, topics))
      phraseEnd = end
    }
    const clue = clueOfWord(word, at === 0 && words.length > 1, lexicon)
    if (!clue) return
    const { key, weight, doubt } = clue
    // The "paper" of "toilet paper" is not stationery.
    clues.push(at < phraseEnd ? { key, weight: weight * IN_PHRASE_WEIGHT, doubt } : clue)
  })
  return clues
}

/** A link saved without a title has no other words. */
function pathOf(link: string): string {
  return link.replace(/^\w+:\/\/[^/?#]*|[?#].*/g, '')
}

function countOtherWords(words: string[], clues: Clue[], { shopping }: Lexicon): number {
  let count = words.filter(word => !isAmount(word)).length
  for (const { topics, weight } of clues) {
    const isPhrase = weight > KNOWN_WORD.weight
    if (topics?.some(topic => shopping.includes(topic))) count -= isPhrase ? 2 : 1
  }
  return Math.max(0, count)
}

export function readText({ title, note, link }: ThoughtText, lexicon: Lexicon): Reading {
  const words = wordsOf(title === link ? pathOf(link) : title)
  const names = namesIn(title)
  const titled = cluesOfWords(words, lexicon).map(clue =>
    !clue.topics && clue.weight === OTHER_WORD.weight && names.includes(clue.key)
      ? { ...clue, ...NAME }
      : clue
  )
  const noted = note ? cluesOfWords(wordsOf(note.slice(0, NOTE_START)), lexicon) : []
  const share = Math.min(NOTE_WORD_WEIGHT, WHOLE_NOTE_WEIGHT / noted.length)

  // Each clue once, where it counts most.
  const clues = new Map<string, Clue>()
  for (const clue of noted) clues.set(clue.key, { ...clue, weight: clue.weight * share })
  for (const clue of titled) clues.set(clue.key, clue)
  if (link) clues.set('//', { key: `//${domainOf(link)}`, ...WEBSITE })
  const isBare = words.length <= 2 && titled.length >= Math.max(1, words.length)
  if (!link && isBare && !words.some(lexicon.isTaskWord)) clues.set(BARE_ITEM.key, BARE_ITEM)

  const subject = words.filter(
    (word, at) =>
      !lexicon.isGrammar(word) && !isIncidental(word) && !(at === 0 && lexicon.isTaskWord(word))
  )
  return {
    clues: [...clues.values()],
    stems: words.map(stemOf),
    gist: subject.map(singular).sort().join(' '),
    otherWords: countOtherWords(words, titled, lexicon),
  }
}
