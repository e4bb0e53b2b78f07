// Steps of 31 days land in every month, and on every day of the week.
const DATES = Array.from({ length: 12 }, (_, step) => new Date(2000, 0, 1 + 31 * step))
const FORMS = [
  { weekday: 'long', month: 'long' },
  { weekday: 'short', month: 'short' },
] as const

/** The names of weekdays and months, whole and short, in the device's language and in English. */
export function calendarNames(): string[] {
  return [undefined, 'en'].flatMap(locale =>
    FORMS.flatMap(form => {
      const calendar = new Intl.DateTimeFormat(locale, form)
      return DATES.map(date => calendar.format(date))
    })
  )
}
