import type { Thought } from '../model/records'
import type { Context } from '../ports/context'
import { reverse, type Reversal } from './undo'

/** One pass through the Inbox. */
export interface SortSession {
  /** Each thought's turn, fixed when it was first seen, so that arrivals go to the end. */
  turns: ReadonlyMap<string, number>
  /** What was done so far, oldest first. A skip has nothing to reverse. */
  steps: readonly { id: string; reversals: readonly Reversal[] }[]
}

export interface SortProgress {
  thought: Thought | undefined
  position: number
  total: number
  skipped: number
}

export const NEW_SESSION: SortSession = { turns: new Map(), steps: [] }

/** Gives new thoughts a turn. The session keeps its identity if there are none. */
export function admit(session: SortSession, unsorted: readonly Thought[]): SortSession {
  const arrivals = unsorted.filter(({ id }) => !session.turns.has(id))
  if (arrivals.length === 0) return session
  const turns = new Map(session.turns)
  arrivals.forEach(({ id }) => turns.set(id, turns.size))
  return { ...session, turns }
}

export function sortProgress(
  { turns, steps }: SortSession,
  unsorted: readonly Thought[]
): SortProgress {
  const handled = new Set(steps.map(step => step.id))
  const waiting = unsorted.filter(({ id }) => !handled.has(id))
  let thought: Thought | undefined
  let earliest = Infinity
  for (const candidate of waiting) {
    const turn = turns.get(candidate.id) ?? turns.size
    if (turn < earliest) [thought, earliest] = [candidate, turn]
  }
  return {
    thought,
    position: steps.length + 1,
    total: steps.length + waiting.length,
    skipped: unsorted.length - waiting.length,
  }
}

export function withStep(
  session: SortSession,
  id: string,
  reversals: readonly Reversal[]
): SortSession {
  return { ...session, steps: [...session.steps, { id, reversals }] }
}

export function stepBack(context: Context, session: SortSession): SortSession {
  reverse(context, session.steps.at(-1)?.reversals ?? [])
  return { ...session, steps: session.steps.slice(0, -1) }
}
