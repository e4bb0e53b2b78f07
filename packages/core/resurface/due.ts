import type { Reminder, Thought } from '../model/records'
import { DAY, iso } from '../model/time'
import { deferredAt } from './snooze'

function armedTime(thought: Thought, reminder: Reminder | undefined): string | null {
  const isOpen = thought.status === 'active' && thought.deletedAt === null
  return isOpen && reminder && reminder.state !== 'cancelled' ? reminder.fireAt : null
}

/** When a thought's reminder rang, unless Done or Not now has answered it since. */
export function lastRing(
  thought: Thought,
  reminder: Reminder | undefined,
  now: number
): string | null {
  const time = armedTime(thought, reminder)
  return time && time <= iso(now) && time > (deferredAt(thought) ?? '') ? time : null
}

/**
 * Returns a test for a reminder within a day either side of now. One that rang longer ago counts
 * until For you has shown its thought, so that a missed reminder comes back once.
 */
export function dueAt(now: number): (thought: Thought, reminder: Reminder | undefined) => boolean {
  const [dayAgo, present, dayAhead] = [iso(now - DAY), iso(now), iso(now + DAY)]
  return (thought, reminder) => {
    const time = armedTime(thought, reminder)
    if (time === null || time > dayAhead) return false
    if (time > present) return true
    const shown = thought.lastSurfacedAt ?? ''
    const wasSeen = time < dayAgo && shown >= time && shown <= present
    return !wasSeen && lastRing(thought, reminder, now) !== null
  }
}
