import dayjs from 'dayjs'
import type { Thought } from '../model/records'
import { DAY, iso } from '../model/time'

const DAYS_AWAY = [1, 3, 7, 14]
// No Not now reaches this far, so anything later was written under a wrong clock.
const LONGEST_SNOOZE = 15 * DAY

export function returnTime(notNowCount: number, now: number): string {
  const days = DAYS_AWAY[Math.min(notNowCount, DAYS_AWAY.length) - 1] ?? 1
  return dayjs(now).add(days, 'day').toISOString()
}

/** Returns a test, so that a pass over many thoughts formats the time once. */
export function snoozedAt(now: number): (thought: Thought) => boolean {
  const from = iso(now)
  const until = iso(now + LONGEST_SNOOZE)
  return ({ snoozeUntil }) => snoozeUntil !== null && snoozeUntil > from && snoozeUntil <= until
}
