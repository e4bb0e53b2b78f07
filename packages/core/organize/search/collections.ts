import type { Thought } from '../../model/records'
import { compareText, iso } from '../../model/time'
import { ringsAt } from '../../reminders/reminder'
import type { Catalog } from '../catalog'

/** What Search offers before anything is typed. */
export const COLLECTIONS = ['comingUp', 'links', 'finished', 'deleted'] as const
export type Collection = (typeof COLLECTIONS)[number]

/** Open thoughts whose reminder is still ahead, soonest first. */
export function comingUp({ reminders, findThought }: Catalog, now: number): Thought[] {
  const from = iso(now)
  return [...reminders.values()]
    .filter(({ fireAt }) => fireAt > from)
    .sort((a, b) => compareText(a.fireAt, b.fireAt))
    .flatMap(reminder => {
      const thought = findThought(reminder.thoughtId)
      return thought && ringsAt(thought, reminder, now) ? [thought] : []
    })
}

export const withLinks = (thoughts: readonly Thought[]): Thought[] =>
  thoughts.filter(({ link }) => link !== null)
