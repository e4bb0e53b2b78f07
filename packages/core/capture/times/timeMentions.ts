import { casual, type ParsedResult } from 'chrono-node/en'
import dayjs, { type Dayjs } from 'dayjs'
import { BEFORE_DAY, DAY, everywhere, GAP, PART_OF_DAY, PHRASE_END } from './timeWords'

export interface DayMention {
  date: Dayjs
  /** Set when the words fit a later day too, as "Friday" and "3 May" do. */
  repeats?: 'week' | 'month' | 'year'
}

export interface ClockMention {
  hour: number
  minute: number
  /** "At 5" may be morning or afternoon. */
  eitherHalf: boolean
}

/** What one stretch of a text says about when. */
export interface Mention {
  /** "In 20 minutes". */
  moment?: Dayjs
  day?: DayMention
  clock?: ClockMention
  /** The usual hour of a part of the day: 18 for "evening". */
  partOfDay?: number
}

export const USUAL_HOURS = { morning: 9, afternoon: 15, evening: 18, night: 20 }
// Alone, as in "night light" or "morning routine", a part of the day names no time.
const PLACED_PART = new RegExp(
  String.raw`(?<=\bto)night\b|\b${PART_OF_DAY}\b(?:(?<=\b(?:this|${DAY}|\d+(?:st|nd|rd|th)?|\d at) \w+)|(?<=\bin the \w+)(?<!night)${PHRASE_END}|(?= (?:on |is |of )?${DAY}\b))`,
  'i'
)
const PAST = /\b(?:last|past|ago|yesterday)\b/
const PAST_CUE = /\b(?:since|was|was on|last) $/
// After "at 5": a thing counted or measured, or the rest of a street address.
const COUNTED =
  /^(?:[-/°']\w| ?(?:[a-z]+[^\Wsu]s|of|each|per|an?|for ¦|kg|k?m|cm|mph|ft|oz|percent|month|year|week|different|more|other|new)(?![\w']))/
const STREET = /^ (?:\w+ ){1,2}(?:road|rd|street|st|lane|avenue|ave|close|drive|way|court)\b/

const reader = casual.clone()
// chrono has no reading of "the 15th" without a month.
const DAY_OF_MONTH = new RegExp(
  String.raw`(?:(?<=\b(?:the|${BEFORE_DAY}) )|\b(?=\w+,? at \d))(\d\d?)(?:st|nd|rd|th)(?:${PHRASE_END}|(?= \d| of \w+ month))`,
  'i'
)
reader.parsers.push({
  pattern: () => DAY_OF_MONTH,
  extract: (_, match) => ({ day: Number(match[1]) }),
})

/** One of chrono's findings, with the lower-case text of it and around it. */
interface Finding {
  result: ParsedResult
  words: string
  before: string
  after: string
}

function weekdayOf({ result, words, before }: Finding, now: Dayjs): DayMention | undefined {
  const { start, end } = result
  // "Photos from Saturday" looks back, and "weekend bag" names no day.
  if (/\bfrom $/.test(before) && !end && !start.isCertain('hour')) return undefined
  const placed = /\b(?:at|for|over|by|before|on) the $/.test(before)
  if (words.includes('weekday') || (/^\W*weekend/.test(words) && !placed)) return undefined
  if (words.includes('next')) return { date: dayjs(start.date()) }
  const date = now.add((start.get('weekday')! - now.day() + 7) % 7, 'day')
  return words.includes('this') ? { date } : { date, repeats: 'week' }
}

function dayOf(finding: Finding, now: Dayjs): DayMention | undefined {
  const { start } = finding.result
  if (/^next week\b(?!')/.test(finding.words)) return { date: now.add(8 - (now.day() || 7), 'day') }
  if (!start.isCertain('day'))
    return start.isCertain('weekday') ? weekdayOf(finding, now) : undefined
  const date = dayjs(new Date(start.get('year')!, start.get('month')! - 1, start.get('day')!))
  if (start.isCertain('year')) return { date }
  return { date, repeats: start.isCertain('month') ? 'year' : 'month' }
}

function clockOf({ result: { start }, words, before, after }: Finding): ClockMention | undefined {
  if (words.includes('midnight')) {
    // "By midnight on Friday" is the end of Friday.
    const placed = words !== 'midnight' || /\b(?:at|by|before|until) $/.test(before)
    return placed ? { hour: 23, minute: 59, eitherHalf: false } : undefined
  }
  if (!start.isCertain('hour')) return undefined
  const time = { hour: start.get('hour')!, minute: start.get('minute') ?? 0 }
  if (/\d ?[ap]m\b|noon|midday|\b0\d:/.test(words)) return { ...time, eitherHalf: false }
  const counts = /\d$/.test(words) && (COUNTED.test(after) || STREET.test(after))
  const isTime = /\d:[0-5]\d/.test(words) || (/\bat \d\d?\b(?!\.\d)/.test(words) && !counts)
  return isTime ? { ...time, eitherHalf: time.hour >= 1 && time.hour <= 12 } : undefined
}

function mentionOf(finding: Finding, now: Dayjs): Mention {
  const { result, words, before } = finding
  if (PAST.test(words) || PAST_CUE.test(before) || words === 'now') return {}
  const tags = result.start.tags()
  if (tags.has('result/relativeDate') && !/^next week|after|end of/.test(words)) {
    // "For 20 minutes" is a length, and "in a second" a manner of speaking.
    if (!/^(?:with)?in .*(?:min|hour|hr|\dh|day|week|wk|month|year)|from now/.test(words)) return {}
    const date = dayjs(result.date())
    return /min|hour|hr|\dh/.test(words)
      ? { moment: date }
      : { day: { date }, clock: clockOf(finding) }
  }
  return { day: dayOf(finding, now), clock: clockOf(finding) }
}

/** What a text says about when, in reading order, less what only looks like a day or a time. */
export function findMentions(text: string, now: Dayjs): Mention[] {
  // Parts of the day are kept from chrono, which loses the Friday of "movie night Friday".
  const part = PLACED_PART.exec(text)?.[0].toLowerCase()
  const rest = text
    .toLowerCase()
    .replace(everywhere`\b(?:this ${PART_OF_DAY}|tonight)\b`, 'today')
    .replace(everywhere`\blast night\b`, 'yesterday')
    .replace(everywhere`\b${PART_OF_DAY}\b`, GAP)
  const mentions = reader.parse(rest, now.toDate()).map(result => {
    const before = rest.slice(0, result.index)
    const after = rest.slice(result.index + result.text.length)
    return mentionOf({ result, words: result.text, before, after }, now)
  })
  return part
    ? [...mentions, { partOfDay: USUAL_HOURS[part as keyof typeof USUAL_HOURS] }]
    : mentions
}
