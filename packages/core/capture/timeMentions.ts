import { casual, type ParsingResult } from 'chrono-node/en'
import dayjs, { type Dayjs } from 'dayjs'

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

const PARTS_OF_DAY = { morning: 9, afternoon: 15, evening: 18, night: 20 }
const PART_OF_DAY = /morning|afternoon|evening|(?<!mid|fort)night/
const PAST = /\b(?:last|past|ago|yesterday)\b/
const PAST_CUE = /\b(?:since|was|were|was on|last) $/i
// After "at 5": a thing counted or measured, or the rest of a street address.
const COUNTED =
  /^(?:[-/°']\w| ?(?:[a-z]+[^\Wsu]s|each|per|an?(?= (?:day|week|month|go|time))|for ¦|kg|k?m|cm|mph|ft|o?z|degree|percent|month|year|week|different|more|other|new)(?![\w']))/
const STREET = /^ (?:\w+ ){1,2}(?:road|rd|street|st|lane|avenue|ave|close|drive|way|court)\b/i

const reader = casual.clone()
// chrono has no reading of "the 15th" without a month.
reader.parsers.push({
  pattern: () =>
    /(?<=\b(?:the|on|by|due|before|(?:mon|tues?|wed|thu|thurs?|fri|sat|sun)|\w+day) )(\d\d?)(?:st|nd|rd|th)(?= ?(?:$|[^\w\s])| (?:\d|(?:at|to|for|and|or|so|if|with|from|in|please|of (?:the|this|each|every) month)\b))/i,
  extract: (context, match) =>
    context.createParsingComponents().imply('hour', 12).assign('day', Number(match[1])),
})

function dayOf({ start, text }: ParsingResult, before: string, now: Dayjs): DayMention | undefined {
  const words = text.toLowerCase()
  const date = dayjs(new Date(start.get('year')!, start.get('month')! - 1, start.get('day')!))
  if (/^next week\b/.test(words)) return { date: now.add(8 - (now.day() || 7), 'day') }
  if (start.isCertain('day')) {
    if (start.isCertain('year')) return { date }
    return { date, repeats: start.isCertain('month') ? 'year' : 'month' }
  }
  if (!start.isCertain('weekday')) return undefined
  // "Photos from Saturday" looks back; "weekend bag" names no day.
  if (/\bfrom $/i.test(before) && !start.isCertain('hour')) return undefined
  if (/weekday/.test(words)) return undefined
  if (/^\W*weekend/.test(words) && !/\b(?:at|for|over|by|before) the $/i.test(before)) {
    return undefined
  }
  if (/next/.test(words)) return { date }
  const coming = now.add((start.get('weekday')! - now.day() + 7) % 7, 'day')
  return /this/.test(words) ? { date: coming } : { date: coming, repeats: 'week' }
}

function clockOf({ start, text }: ParsingResult, after: string): ClockMention | undefined {
  const words = text.toLowerCase()
  if (/\bmidnight/.test(words)) return undefined
  if (!start.isCertain('hour')) return undefined
  const [hour, minute] = [start.get('hour')!, start.get('minute') ?? 0]
  if (/\d ?[ap]m\b|noon\b(?<!afternoon)|midday/.test(words)) {
    return { hour, minute, eitherHalf: false }
  }
  const exact = /\d:[0-5]\d/.test(words)
  const bare = /\bat \d\d?\b(?!\.\d)/.test(words)
  const counts = /\d$/.test(words) && (COUNTED.test(after) || STREET.test(after))
  if (!exact && (!bare || counts)) return undefined
  return { hour, minute, eitherHalf: hour >= 1 && hour <= 12 && !/\b0\d:/.test(words) }
}

function mentionOf(result: ParsingResult, text: string, now: Dayjs): Mention {
  const words = result.text.toLowerCase()
  const before = text.slice(0, result.index)
  const after = text.slice(result.index + result.text.length)
  if (PAST.test(words) || PAST_CUE.test(before) || words === 'now') return {}
  if (result.tags().has('result/relativeDate') && !/^next week\b|after|from|end of/.test(words)) {
    // Only "in" points at a time: "for 20 minutes" and "2 weeks" are lengths.
    if (!/^(?:with)?in .*(?:min|hour|hr|\dh|day|week|wk|month)/.test(words)) return {}
    if (result.tags().has('result/relativeDateAndTime')) return { moment: dayjs(result.date()) }
    const date = dayjs(result.date())
    return { day: { date }, clock: clockOf(result, after) }
  }
  let day = dayOf(result, before, now)
  const clock = clockOf(result, after)
  const part = PART_OF_DAY.exec(words)?.[0] as keyof typeof PARTS_OF_DAY | undefined
  if (part && words.includes(`this ${part}`)) day ??= { date: now }
  const placed = day ?? clock ?? (/\bin the $/i.test(before) && part !== 'night')
  if (/\bmidnight/.test(words) && (day || /\b(?:at|by|before|until) $/i.test(before))) {
    return { day, clock: { hour: 23, minute: 59, eitherHalf: false } }
  }
  return { day, clock, partOfDay: part && placed ? PARTS_OF_DAY[part] : undefined }
}

/** chrono's findings in reading order, less those that only look like a day or a time. */
export function findMentions(text: string, now: Dayjs): Mention[] {
  const results = reader.parse(text, now.toDate()) as ParsingResult[]
  return results.map(result => mentionOf(result, text, now))
}
