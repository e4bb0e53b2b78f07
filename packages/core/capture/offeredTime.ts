import dayjs, { type Dayjs } from 'dayjs'
import { findMentions, type ClockMention, type DayMention, type Mention } from './timeMentions'
import { rewordForChrono } from './timeWording'

const MORNING = 9
const NOON = 12
// "At 6" is in the evening and "at 7" in the morning, unless the words or the clock say otherwise.
const EARLIEST_HOUR = 7
const LATER_TODAY_HOURS = 3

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
  if (!eitherHalf || hour === NOON) return [hour]
  if (partOfDay !== undefined) return [partOfDay < NOON ? hour : hour + NOON]
  return hour < EARLIEST_HOUR ? [hour + NOON] : [hour, hour + NOON]
}

function timesOn(date: Dayjs, { clock, partOfDay }: Mention): Dayjs[] {
  const at = (hour: number, minute = 0): Dayjs => date.startOf('day').hour(hour).minute(minute)
  return clock
    ? hoursOf(clock, partOfDay).map(hour => at(hour, clock.minute))
    : [at(partOfDay ?? MORNING)]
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
  return [date.add(1, repeats)]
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
function joinMentions(mentions: Mention[]): Mention[] {
  const dated = mentions.filter(({ day, moment }) => day ?? moment)
  const undated = mentions.filter(mention => !dated.includes(mention))
  const clock = undated.find(mention => mention.clock)?.clock
  const partOfDay = undated.find(mention => mention.partOfDay)?.partOfDay
  return (dated.length > 0 ? dated : [{}]).map((mention: Mention) => ({
    ...mention,
    clock: mention.clock ?? clock,
    partOfDay: mention.partOfDay ?? partOfDay,
  }))
}

/** The first future time that a text names, to offer as a reminder. English wording only. */
export function offerTime(text: string, now: number, locale: string): string | null {
  const present = dayjs(now)
  const mentions = findMentions(rewordForChrono(text, writesMonthFirst(locale)), present)
  const readings = joinMentions(mentions).flatMap(mention => readingsOf(mention, present))
  return readings.find(time => time.isAfter(present))?.toISOString() ?? null
}
