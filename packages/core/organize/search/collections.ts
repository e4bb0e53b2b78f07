import type { Thought } from '../../model/records'
import { compareText } from '../../model/time'
import { ringsAt } from '../../reminders/reminder'
import type { Catalog } from '../catalog'

/** What Search offers before anything is typed. */
export const COLLECTIONS = ['comingUp', 'links', 'finished', 'deleted'] as const
export type Collection = (typeof COLLECTIONS)[number]

/** Open thoughts whose reminder is still ahead, soonest first. */
export function comingUp(
  open: readonly Thought[],
  reminders: Catalog['reminders'],
  now: number
): Thought[] {
  const fireAt = ({ id }: Thought): string => reminders.get(id)!.fireAt
  return open
    .filter(thought => ringsAt(thought, reminders.get(thought.id), now))
    .sort((a, b) => compareText(fireAt(a), fireAt(b)))
}

export const withLinks = (thoughts: readonly Thought[]): Thought[] =>
  thoughts.filter(({ link }) => link !== null)
