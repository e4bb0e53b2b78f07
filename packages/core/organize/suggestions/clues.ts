import { domainOf } from '../../model/link'
import type { ThoughtText } from '../../model/records'
import { calendarNames } from './calendarNames'
import { normalizeForSearch } from '../search/normalize'

/** A word, a few characters or a link's domain that may tell where a thought belongs. */
export interface Clue {
  key: string
  /** 1 for an ordinary word of a title. */
  weight: number
  /** The share of anyone's thoughts that would hold it: high for grammar, which fits any Board. */
  usualRate: number
  inNote?: true
}

// Groups: Han, katakana and Hangul; hiragana; Thai, Lao, Burmese and Khmer. Then all other words.
const RUN =
  /([\u30a1-\u30fa\u30fc\u3400-\u9fff\uac00-\ud7a3]+)|([\u3041-\u3096]+)|([\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff]+)|(?:(?![\u0e00-\u0eff\u3041-\ud7a3])[\p{L}\p{M}\p{N}])+/gu
const CAPITALISED = /(?<=[^.!?:] )\p{Lu}[\p{L}\p{M}]+|^\p{Lu}{2,}/gu
const AMOUNT = /^\d+[a-z]{0,2}$/
const LINK_IN_TEXT = /https?:\/\/\S*/g

type Worth = Omit<Clue, 'key'>

const GRAMMAR: Worth = { weight: 0.1, usualRate: 0.15 }
const SHORT_WORD: Worth = { weight: 0.75, usualRate: 0.15 }
const WORD: Worth = { weight: 1, usualRate: 0.002 }
const PART_OF_WORD: Worth = { weight: 0.4, usualRate: 0.01 }
/** Of a person or a place. */
const NAME: Worth = { weight: 1.3, usualRate: 0.002 }
/** A day, a month, an hour or an amount says when or how much, and not what about. */
const INCIDENTAL: Worth = { weight: 0, usualRate: 0 }
const WEBSITE: Worth = { weight: 2.5, usualRate: 0.002 }
// In every language the commonest words are the shortest, which stands in for a list of them.
const WORTH_BY_LENGTH: Record<number, Worth> = {
  2: GRAMMAR,
  3: SHORT_WORD,
  4: { weight: 0.9, usualRate: 0.01 },
}
const STEM_LENGTH = 6
const NOTE_START = 200
const NOTE_WORD_WEIGHT = 0.5
const WHOLE_NOTE_WEIGHT = 1.5

/** Near enough to make "tomato" and "tomatoes" one word. */
function stemOf(word: string): string {
  let end = word.length
  if (end > 3 && word[end - 1] === 's') end--
  // A short word keeps its e, or "note" would be "not". After an x it is a plural's: "taxes".
  if (word[end - 1] === 'e' && end > (word[end - 2] === 'x' ? 3 : 4)) end--
  return word.slice(0, Math.min(end, STEM_LENGTH))
}

/** Where spaces don't mark words, overlapping pieces stand for them. */
function piecesOf(run: string, length: number, worth: Worth): Clue[] {
  return Array.from({ length: Math.max(1, run.length - length + 1) }, (_, at) => ({
    key: run.slice(at, at + length),
    ...worth,
  }))
}

export function wordsOf(text: string): Clue[] {
  const clues: Clue[] = []
  for (const [word, dense, hiragana, alphabetic] of normalizeForSearch(text)
    .replace(LINK_IN_TEXT, '')
    .matchAll(RUN)) {
    if (dense) clues.push(...piecesOf(word, 2, word.length > 1 ? WORD : SHORT_WORD))
    else if (hiragana) clues.push(...piecesOf(word, 3, GRAMMAR))
    else if (alphabetic) clues.push(...piecesOf(word, 4, PART_OF_WORD))
    else if (word.length > 1) {
      clues.push({ key: stemOf(word), ...(WORTH_BY_LENGTH[word.length] ?? WORD) })
    }
  }
  return clues
}

/** A link saved without a title has no other words. */
function pathOf(link: string): string {
  return link.replace(/^\w+:\/\/[^/?#]*|[?#].*/g, '')
}

/** Each clue of a text once, where it counts most. */
function distinctClues({ title, note, link }: ThoughtText): Clue[] {
  const noted = wordsOf(note.slice(0, NOTE_START))
  const share = Math.min(NOTE_WORD_WEIGHT, WHOLE_NOTE_WEIGHT / noted.length)
  const clues = new Map<string, Clue>()
  for (const clue of noted)
    clues.set(clue.key, { ...clue, weight: clue.weight * share, inNote: true })
  for (const clue of wordsOf(title === link ? pathOf(link) : title)) clues.set(clue.key, clue)
  const domain = link && { key: `//${domainOf(link)}`, ...WEBSITE }
  return domain ? [...clues.values(), domain] : [...clues.values()]
}

export function keysOf(text: ThoughtText): string[] {
  return distinctClues(text).map(clue => clue.key)
}

/** People, shops and places, known by their capitals unless the whole title is set in them. */
function namesIn(title: string): string[] {
  const names = title.match(CAPITALISED) ?? []
  const headline = names.length > 2 || title === title.toUpperCase()
  return headline ? [] : names.map(name => stemOf(normalizeForSearch(name)))
}

let calendarKeys: Set<string> | undefined

function isIncidental(key: string): boolean {
  calendarKeys ??= new Set(wordsOf(calendarNames().join(' ')).map(clue => clue.key))
  return AMOUNT.test(key) || calendarKeys.has(key)
}

// Only texts that ask for a suggestion are kept, so thousands of filed thoughts cost nothing here.
const knownClues = new WeakMap<ThoughtText, Clue[]>()

export function cluesOf(text: ThoughtText): Clue[] {
  let clues = knownClues.get(text)
  if (!clues) {
    const names = namesIn(text.title)
    clues = distinctClues(text).map(clue => {
      if (isIncidental(clue.key)) return { ...clue, ...INCIDENTAL }
      return names.includes(clue.key) ? { ...clue, ...NAME } : clue
    })
    knownClues.set(text, clues)
  }
  return clues
}
