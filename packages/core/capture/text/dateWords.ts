// Only enough to tell where one dated part of a message ends. Reading the time is `times/`'s job.
const WEEKDAY = '(?:mon|tues?|wed(?:nes|s)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:days?)?'
const MONTH =
  'jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t(?:ember)?)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?'
const NEAR_DAY = 'today|tonight|tomorrow|tmrw?|tomoz|weekend|heute|morgen|demain|hoy|mañana'
const WEEKDAY_ABROAD =
  '(?:mon|diens|donners|frei|sams|sonn)tag|mittwoch|(?:lun|mar|mercre|jeu|vendre|same)di|dimanche' +
  '|lunes|martes|miércoles|jueves|viernes|sábado|domingo'
const DAY = `${WEEKDAY}|${WEEKDAY_ABROAD}|${NEAR_DAY}|\\d+(?:st|nd|rd|th)|\\d+/\\d+|this (?:morning|afternoon|evening)`
const NAMES_DAY = new RegExp(`\\b(?:${DAY})\\b`, 'i')
const WHEN = new RegExp(
  `\\b(?:${DAY}|${MONTH}|\\d+(?:[ap]m?)?|[ap]\\.?m|noon|midday|morning|afternoon|evening|week|sharp)\\b`,
  'gi'
)
const BETWEEN =
  /\b(?:on|at|by|from|to|until|till|the|of|this|next|and|or|in|between|starting|beginning|commencing|w\/c)\b/gi

export function namesDay(text: string): boolean {
  return NAMES_DAY.test(text)
}

const HOUR = /\d ?[ap]\.?m\b|\d:\d\d|\d\.\d\d$|\bat \d/i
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
 * is meant, and "February" which 19th.
 */
export function datedBy(heading: string, row: string): string | null {
  const [week] = WEEK.exec(heading) ?? []
  if (week) {
    const needsWeek = A_WEEKDAY.test(row) || (HOUR.test(row) && !namesDay(row))
    return needsWeek && !A_DATE.test(row) && !A_MONTH.test(row) ? `${week} ${row}` : null
  }
  if (!namesDay(row) && namesDay(heading)) {
    return (HOUR.test(row) ? !HOUR.test(heading) : isOnlyWhen(heading)) ? `${heading} ${row}` : null
  }
  const [month] = A_MONTH.exec(heading) ?? []
  // "May" is as often a name or a verb.
  const isMonth = month && (!/^may$/i.test(month) || isOnlyWhen(heading))
  return isMonth && LEADING_DATE.test(row) && !A_MONTH.test(row)
    ? row.replace(LEADING_DATE, `$& ${month}`)
    : null
}

/** "Friday 15 January, 2-4pm": it says when, and not what. */
export function isOnlyWhen(text: string): boolean {
  const rest = text.replace(WHEN, '')
  return rest !== text && !/\p{L}/u.test(rest.replace(BETWEEN, ''))
}
