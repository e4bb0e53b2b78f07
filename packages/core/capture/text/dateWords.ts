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
const BETWEEN = /\b(?:on|at|by|from|to|until|till|the|of|this|next|and|or|in|between|starting)\b/gi

export function namesDay(text: string): boolean {
  return NAMES_DAY.test(text)
}

const HOUR = /\d ?[ap]\.?m\b|\d:\d\d|\bat \d/i

/** "Monday" dates every row under it, and "Jobs for Monday" those that give an hour. */
export function lendsDay(heading: string, row: string): boolean {
  if (!namesDay(heading) || namesDay(row)) return false
  return HOUR.test(row) ? !HOUR.test(heading) : isOnlyWhen(heading)
}

/** "Friday 15 January, 2-4pm": it says when, and not what. */
export function isOnlyWhen(text: string): boolean {
  const rest = text.replace(WHEN, '')
  return rest !== text && !/\p{L}/u.test(rest.replace(BETWEEN, ''))
}
