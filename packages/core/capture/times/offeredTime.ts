import dayjs, { type Dayjs } from 'dayjs'
import {
  findMentions,
  USUAL_HOURS,
  type ClockMention,
  type DayMention,
  type Mention,
} from './timeMentions'
import { rewordForChrono } from './timeWording'

const { morning: MORNING, evening: EVENING, night: NIGHT } = USUAL_HOURS
const NOON = 12
// "At 6" is in the evening and "at 7" in the morning, unless the words or the clock say otherwise.
const EARLIEST_HOUR = 7
const SMALL_HOURS = 4
const LATER_TODAY_HOURS = 3
const FURTHEST_YEARS = 20
/** Words that settle which half of the day an hour is in. */
const IMPLIED_PARTS: [words: RegExp, hour: number][] = [
  [/\b(?:breakfast|wake up)\b/i, MORNING],
  [
    /\b(?:dinner|supper|drinks|pub|bed|bedtime|babysitter|cinema|movie|concert)\b(?! money)/i,
    EVENING,
  ],
]

const monthFirstByLocale = new Map<string, boolean>()

function writesMonthFirst(locale: string): boolean {
  if (!monthFirstByLocale.has(locale)) {
    let sample = ''
    try {
      sample = new Intl.DateTimeFormat(locale).format(new Date(2000, 10, 22))
    } catch {
      // A tag that Intl refuses reads day first, as most of the world does.
    }
    monthFirstByLocale.set(locale, /11.*22/.test(sample))
  }
  return monthFirstByLocale.get(locale)!
}

/** The hours that a mention may mean, likeliest first. */
function hoursOf({ hour, eitherHalf }: ClockMention, partOfDay: number | undefined): number[] {
  if (!eitherHalf) return [hour]
  // "12 tonight" and "2 at night" run on into the next day.
  if (partOfDay === NIGHT && hour % NOON < SMALL_HOURS) return [(hour % NOON) + 2 * NOON]
  if (hour === NOON) return [hour]
  if (partOfDay !== undefined) return [partOfDay < NOON ? hour : hour + NOON]
  return hour < EARLIEST_HOUR ? [hour + NOON] : [hour, hour + NOON]
}

function timesOn(date: Dayjs, { clock, partOfDay }: Mention): Dayjs[] {
  const hours = clock ? hoursOf(clock, partOfDay) : [partOfDay ?? MORNING]
  return hours.map(hour =>
    date
      .startOf('day')
      .hour(hour)
      .minute(clock?.minute ?? 0)
  )
}

/** "Today" and "tonight" still mean today once their usual hour has gone. */
function laterToday({ clock, partOfDay }: Mention, now: Dayjs): Dayjs[] {
  if (clock || (partOfDay !== undefined && now.hour() >= partOfDay + LATER_TODAY_HOURS)) return []
  return (partOfDay === undefined ? [LATER_TODAY_HOURS, 1] : [1])
    .map(hours => now.startOf('hour').add(hours, 'hour'))
    .filter(time => time.isSame(now, 'day'))
}

function nextOccurrence({ date, repeats }: DayMention, now: Dayjs): Dayjs[] {
  // A date in the last few weeks is about what happened then, not about next year.
  if (!repeats || (repeats === 'year' && date.isAfter(now.subtract(1, 'month')))) return []
  const next = date.add(1, repeats)
  // Not every month has a 31st.
  return repeats === 'week' || next.date() === date.date() ? [next] : []
}

/** Every time that a mention may mean, likeliest first. */
function readingsOf(mention: Mention, now: Dayjs): Dayjs[] {
  const { moment, day, clock, partOfDay } = mention
  if (moment) return [moment.startOf('minute')]
  if (!day) {
    if (!clock && partOfDay === undefined) return []
    return [now, now.add(1, 'day')].flatMap(date => timesOn(date, mention))
  }
  const meansToday = day.date.isSame(now, 'day') && day.repeats !== 'week'
  return [
    ...timesOn(day.date, mention),
    ...(meansToday
      ? laterToday(mention, now)
      : nextOccurrence(day, now).flatMap(date => timesOn(date, mention))),
  ]
}

/** A day and an hour may stand apart, as in "Tomorrow dentist at 4". */
function joinMentions(mentions: Mention[], text: string): Mention[] {
  const dated = mentions.filter(({ day, moment }) => day ?? moment)
  const loose = mentions.find(mention => mention.clock && !mention.day)?.clock
  const named = mentions.find(mention => mention.partOfDay)?.partOfDay
  return (dated.length > 0 ? dated : [{}]).map((mention: Mention) => {
    const clock = mention.clock ?? loose
    const implied = clock && IMPLIED_PARTS.find(([words]) => words.test(text))?.[1]
    return { ...mention, clock, partOfDay: named ?? implied }
  })
}

/** The first future time that a text names, to offer as a reminder. English wording only. */
export function offerTime(text: string, now: number, locale: string): string | null {
  const present = dayjs(now)
  const reworded = rewordForChrono(text, writesMonthFirst(locale))
  const mentions = joinMentions(findMentions(reworded, present), reworded)
  const readings = mentions.flatMap(mention => readingsOf(mention, present))
  const horizon = present.add(FURTHEST_YEARS, 'year')
  return (
    readings.find(time => time.isAfter(present) && time.isBefore(horizon))?.toISOString() ?? null
  )
}

export interface TimeOffer {
  fireAt: string
  /** The words repeat, as "every Tuesday" does, and a reminder doesn't. */
  once?: true
  /** The day is clear and its time is not, so the user picks one. */
  needsTime?: true
}

export interface Reading {
  now: number
  locale: string
  /** When the text was written, if not now: "tomorrow" is counted from then. */
  writtenAt?: string
}

/** The future times that a text names, likeliest first. */
export function offerTimes(text: string, { now, locale, writtenAt }: Reading): TimeOffer[] {
  const fireAt = offerTime(text, writtenAt ? Date.parse(writtenAt) : now, locale)
  return fireAt && Date.parse(fireAt) > now ? [{ fireAt }] : []
}
