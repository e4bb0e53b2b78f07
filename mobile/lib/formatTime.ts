import dayjs from 'dayjs'
import { getCalendars } from 'expo-localization'
import { t } from './i18n'
import { deviceLocale } from './locale'

const formats = new Map<unknown, Intl.DateTimeFormat>()

/** Building a formatter costs milliseconds, so each is built on first use and kept. */
function formatter(options: () => Intl.DateTimeFormatOptions): (date: Date) => string {
  return date => {
    if (!formats.has(options))
      formats.set(options, new Intl.DateTimeFormat(deviceLocale, options()))
    return formats.get(options)!.format(date)
  }
}

/** A formatter keeps the time zone and the 24-hour switch that it was built with. */
export function forgetFormats(): void {
  formats.clear()
}

const weekday = formatter(() => ({ weekday: 'short' }))
const fullWeekday = formatter(() => ({ weekday: 'long' }))
const dayAndMonth = formatter(() => ({ weekday: 'short', day: 'numeric', month: 'short' }))
const dayWithYear = formatter(() => ({ day: 'numeric', month: 'short', year: 'numeric' }))
const clock = formatter(() => {
  // A phone's own 24-hour switch overrides what its locale would do.
  const { uses24hourClock } = getCalendars()[0]
  const hourCycle = uses24hourClock === null ? undefined : uses24hourClock ? 'h23' : 'h12'
  return { timeStyle: 'short', hourCycle }
})

function daysAhead(date: Date, now: number): number {
  return dayjs(date).startOf('day').diff(dayjs(now).startOf('day'), 'day')
}

function calendarDate(date: Date, now: number): string {
  return (date.getFullYear() === new Date(now).getFullYear() ? dayAndMonth : dayWithYear)(date)
}

/** "Today", "Yesterday", "Monday", "Sat 2 Jan". */
export function formatPastDay(time: string, now: number): string {
  const date = new Date(time)
  const ago = -daysAhead(date, now)
  if (ago === 0) return t('common.today')
  if (ago === 1) return t('common.yesterday')
  return ago > 1 && ago < 7 ? fullWeekday(date) : calendarDate(date, now)
}

/** To follow "back": "at 21:30", "tomorrow", "Saturday", "Wed 20 Jan". */
export function formatReturnDay(time: string, now: number): string {
  const date = new Date(time)
  const ahead = daysAhead(date, now)
  if (ahead <= 0) return t('common.at', { time: formatClock(time) })
  if (ahead === 1) return t('common.tomorrow').toLowerCase()
  return ahead < 7 ? fullWeekday(date) : calendarDate(date, now)
}

export function formatDate(time: string, now: number): string {
  const date = new Date(time)
  const ahead = daysAhead(date, now)
  if (ahead === 0) return t('common.today')
  return Math.abs(ahead) < 7 ? weekday(date) : calendarDate(date, now)
}

export function formatClock(time: string): string {
  return clock(new Date(time))
}

/** "Today 18:00", "Fri 08:00", "Mon 3 May 16:00". */
export function formatMoment(time: string, now: number): string {
  return `${formatDate(time, now)} ${formatClock(time)}`
}
