import { namesClock } from '../times/offeredTime'

// Only enough to tell where one dated part of a message ends. Reading the time is `times/`'s job.
const WEEKDAY = '(?:mon|tues?|wed(?:nes|s)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:days?)?'
const MONTH =
  'jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t(?:ember)?)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?'
const NEAR_DAY = 'today|tonight|tomorrow|tmrw?|tomoz|weekend|heute|morgen|demain|hoy|mañana'
const WEEKDAY_ABROAD =
  '(?:mon|diens|donners|frei|sams|sonn)tag|mittwoch|(?:lun|mar|mercre|jeu|vendre|same)di|dimanche' +
  '|lunes|martes|miércoles|jueves|viernes|sábado|domingo'
const DAY = `${WEEKDAY}|${WEEKDAY_ABROAD}|${NEAR_DAY}|\\d+(?:st|nd|rd|th)|\\d+/\\d+|this (?:morning|afternoon|evening)`
const NAMES_DAY = new RegExp(`\\b(?:${DAY}|\\d\\d? (?:${MONTH})|(?:${MONTH}) \\d\\d?)\\b`, 'i')
const NO_DAY =
  /\bsun[ -](?:cream|hat|screen|lotion|dried)|\bsat nav|\b(?:1st|2nd) class|\b[13]\/[234] (?:lb|kg|pint|cup|tsp|tbsp|dozen)/gi
const WHEN = new RegExp(
  `\\b(?:${DAY}|${MONTH}|\\d+(?:[ap]m?)?|[ap]\\.?m|noon|midday|morning|afternoon|evening|week|sharp)\\b`,
  'gi'
)
const BETWEEN =
  /\b(?:on|at|by|from|to|until|till|the|of|this|next|and|or|in|between|starting|beginning|commencing|w\/c)\b/gi

export function namesDay(text: string): boolean {
  return NAMES_DAY.test(text.replace(NO_DAY, ''))
}

const LIKE_AN_HOUR = /\d|\b(?:at|half|quarter|noon|midday|o['’]?clock)\b/i
const namesHour = (text: string): boolean => LIKE_AN_HOUR.test(text) && namesClock(text)
const TODAY = /\b(?:today|tonight|this (?:morning|afternoon|evening)|heute|hoy)\b/i
const DEADLINE = /\b(?:by|before|due|until)\b/i
const STRETCH = /\b(?:this week|(?:this|next) month|half[ -]term|holidays)\b/i
const WEEK =
  /\b(?:next week(?!['’])|week after next|(?:w\/c|week (?:beginning|commencing|starting|of)) [^.:!]*\d[^.:!]*)\b/i
const A_MONTH = new RegExp(`\\b(?:${MONTH})\\b`, 'i')
const A_WEEKDAY = new RegExp(`\\b${WEEKDAY}\\b`, 'i')
const A_DATE = /\d(?:st|nd|rd|th)\b|\d\/\d|\b(?:this|next|week)\b/i
const LEADING_DATE = new RegExp(`(?:^|\\bon the |\\b${WEEKDAY} )\\d\\d?(?:st|nd|rd|th)\\b`, 'i')

/** The "Next week" that a message opens with, which its weekdays are then in. */
export function openingWeek(text: string): string | undefined {
  const week = WEEK.exec(text)
  return week?.index === 0 ? week[0] : undefined
}

/**
 * A row's words with what its heading adds to their date, or null if it adds nothing. "Monday" dates
 * every row under it, and "Jobs for Monday" those that give an hour. "Next week" says which Friday
 * is meant, and "February" which 19th. Empty where the heading leaves an hour's day in doubt.
 */
export function datedBy(heading: string, row: string): string | null {
  const isLoneHour = (): boolean => !namesDay(row) && namesHour(row)
  const [week] = WEEK.exec(heading) ?? []
  if (week) {
    if (isLoneHour()) return ''
    return A_WEEKDAY.test(row) && !A_DATE.test(row) && !A_MONTH.test(row) ? `${week} ${row}` : null
  }
  if (!namesDay(row) && namesDay(heading)) {
    if (!namesHour(row)) return isOnlyWhen(heading) ? `${heading} ${row}` : null
    // An appointment or a deadline may have nothing to do with the row under it.
    if (!namesHour(heading) && !DEADLINE.test(heading)) return `${heading} ${row}`
    return TODAY.test(heading) ? null : ''
  }
  const [month] = A_MONTH.exec(heading) ?? []
  // "May" is as often a name or a verb.
  const isMonth = month && (!/^may$/i.test(month) || isOnlyWhen(heading))
  if ((STRETCH.test(heading) || (month && isOnlyWhen(heading))) && isLoneHour()) return ''
  return isMonth && LEADING_DATE.test(row) && !A_MONTH.test(row)
    ? row.replace(LEADING_DATE, `$& ${month}`)
    : null
}

export const bearsOnDate = (heading: string, row: string): boolean => datedBy(heading, row) !== null

/** Whether a row is an hour whose day the row above it may be naming. */
export function leansOnRow(above: string, row: string): boolean {
  return LIKE_AN_HOUR.test(row) && !namesDay(row) && bearsOnDate(above, row)
}

/** "Friday 15 January, 2-4pm": it says when, and not what. */
export function isOnlyWhen(text: string): boolean {
  const rest = text.replace(WHEN, '')
  return rest !== text && !/\p{L}/u.test(rest.replace(BETWEEN, ''))
}
