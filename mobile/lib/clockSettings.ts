import { DAY } from '@thoughts/core/model/time'
import { getCalendars } from 'expo-localization'

// Hermes keeps 32 spans of days with their offsets, and asks the system only about a date outside
// them (facebook/hermes#1751). Asking about more than that, far off and in order, replaces them all.
const PROBES = 40
const FIRST_PROBE = 1500 * DAY
const PROBE_GAP = 30 * DAY

/** Moves `Date` to the device's time zone. The text changes with that and the 24-hour switch. */
export function readClockSettings(): string {
  for (let probe = 0; probe < PROBES; probe++) {
    new Date(Date.now() + FIRST_PROBE + probe * PROBE_GAP).getTimezoneOffset()
  }
  const { timeZone, uses24hourClock } = getCalendars()[0]
  return `${new Date().getTimezoneOffset()} ${timeZone} ${uses24hourClock}`
}
