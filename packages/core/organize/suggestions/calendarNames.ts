const IN_ENGLISH = `january february march april may june july august september october november
  december monday tuesday wednesday thursday friday saturday sunday`.split(/\s+/)

// Steps of 31 days land in every month, and on every day of the week.
const DATES = Array.from({ length: 12 }, (_, step) => new Date(2000, 0, 1 + 31 * step))

/** The names of weekdays and months, whole and short, in English and in the device's language. */
export function calendarNames(): string[] {
  const local = (['long', 'short'] as const).flatMap(form => {
    const calendar = new Intl.DateTimeFormat(undefined, { weekday: form, month: form })
    return DATES.map(date => calendar.format(date))
  })
  return [...IN_ENGLISH, ...IN_ENGLISH.map(name => name.slice(0, 3)), ...local]
}
