import { english } from './languages/english'
import { french } from './languages/french'
import { german } from './languages/german'
import type { Language } from './languages/language'
import { spanish } from './languages/spanish'

/** A locale's words, ready to look up. */
export interface Vocabulary {
  /** The plain words for each spelling. */
  meanings: Map<string, string[]>
  /** For a word that starts a spelling of several, the most that it can have. */
  longest: Map<string, number>
  languages: Language[]
  writes24Hours: boolean
  monthFirst: boolean
}

/** A word, a number as it is written, or a mark. */
export const PIECE =
  /[£$€#]\d[\d.,/:-]*|\b2(?:day|ni[a-z]+|mo?r+o?w?|moz|main)\b|\d\d?-\d\d?-\d{2,4}(?!\d)|\d{4}-\d\d-\d\d|\d+(?:[.,:/]\d+)*|['’]s\b|[a-zªºà-\u1fff\u3040-\ud7ff]+|[^\s'’]|\n/gi

// Functions, since Metro runs a module at its first use: only the device's language is loaded.
const OTHER_LANGUAGES: Record<string, () => Language> = {
  de: () => german,
  fr: () => french,
  es: () => spanish,
}

export function fold(word: string): string {
  const lower = word.toLowerCase()
  if (!/[à-\uffff]/.test(lower)) return lower
  return lower
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace('’', "'")
    .replace('ß', 'ss')
}

function writesMonthFirst(locale: string): boolean {
  try {
    return /11.*22/.test(new Intl.DateTimeFormat(locale).format(new Date(2000, 10, 22)))
  } catch {
    // A tag that Intl refuses reads day first, as most of the world does.
    return false
  }
}

function build(locale: string): Vocabulary {
  const own = OTHER_LANGUAGES[locale.split(/[-_]/)[0]!]?.()
  // The app is in English, so English is read everywhere. The device's language overrides it.
  const languages = own ? [english, own] : [english]
  const meanings = new Map<string, string[]>()
  const longest = new Map<string, number>()
  for (const [plain, spellings] of languages.flatMap(each => Object.entries(each.spellings))) {
    for (const spelling of fold(spellings).split(',')) {
      const words = spelling.match(PIECE)!.filter(word => word !== '-')
      meanings.set(words.join(' '), plain.split(' '))
      if (words.length > (longest.get(words[0]!) ?? 1)) longest.set(words[0]!, words.length)
    }
  }
  let monthFirst: boolean | undefined
  return {
    meanings,
    longest,
    languages,
    writes24Hours: own?.writes24Hours ?? false,
    // Intl takes milliseconds to start, and few texts have a date in numbers.
    get monthFirst() {
      return (monthFirst ??= writesMonthFirst(locale))
    },
  }
}

const built = new Map<string, Vocabulary>()

export function vocabularyFor(locale: string): Vocabulary {
  if (!built.has(locale)) built.set(locale, build(locale))
  return built.get(locale)!
}
