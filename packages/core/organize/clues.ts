import { domainOf } from '../model/link'
import type { ThoughtText } from '../model/records'
import { fold } from './fold'

/** A word, a pair of characters or a link's domain that may tell where a thought belongs. */
export interface Clue {
  key: string
  /** The share of all thoughts expected to hold it, before any have been seen. */
  commonness: number
  weight: number
}

// Thai, Lao, Burmese, Khmer, kana and Han.
const UNSPACED = '\\u0e00-\\u0eff\\u1000-\\u109f\\u1780-\\u17ff\\u3041-\\u30ff\\u3400-\\u9fff'
const WORD = new RegExp(`([${UNSPACED}]+)|(?:(?![${UNSPACED}])[\\p{L}\\p{M}\\p{N}])+`, 'gu')
const STEM_LENGTH = 6
const NOTE_START = 200
// In every language the commonest words are the shortest, which stands in for a stop list.
const COMMONNESS_BY_LENGTH = [0.3, 0.3, 0.2, 0.06, 0.02, 0.01, 0.005]

export function wordsOf(text: string): string[] {
  const words: string[] = []
  for (const [word, unspaced] of fold(text).matchAll(WORD)) {
    if (!unspaced) words.push(word.replace(/(?<=...)s$/, '').slice(0, STEM_LENGTH))
    else for (let at = 0; at === 0 || at < word.length - 1; at++) words.push(word.slice(at, at + 2))
  }
  return words
}

export function cluesOf({ title, note, link }: ThoughtText): Clue[] {
  const clues = new Map<string, Clue>()
  const add = (key: string, weight: number): void => {
    const commonness = COMMONNESS_BY_LENGTH[Math.min(key.length, STEM_LENGTH)]!
    if (!clues.has(key)) clues.set(key, { key, commonness, weight })
  }
  if (title !== link) wordsOf(title).forEach(word => add(word, 1))
  wordsOf(note.slice(0, NOTE_START)).forEach(word => add(word, 0.5))
  if (link) add(`//${domainOf(link)}`, 1.5)
  return [...clues.values()]
}
