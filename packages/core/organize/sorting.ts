import type { Thought } from '../model/records'
import type { Context } from '../ports/context'
import { applyUndo, type UndoPatch } from './undo'

/** One pass through the Inbox. */
export interface SortSession {
  /** Each thought's turn, fixed when it was first seen, so that arrivals go to the end. */
  turns: ReadonlyMap<string, number>
  /** What was done so far, oldest first. A skip has nothing to reverse. */
  steps: readonly { id: string; undo: readonly UndoPatch[] }[]
}

export interface SortProgress {
  thought: Thought | undefined
  position: number
  total: number
  skipped: number
}

export const NEW_SESSION: SortSession = { turns: new Map(), steps: [] }

/** Gives thoughts that are new to the session a turn, and finds whose turn it is. */
export function lookAhead(
  session: SortSession,
  unsorted: readonly Thought[]
): [SortSession, SortProgress] {
  const handled = new Set(session.steps.map(step => session.turns.get(step.id)))
  let extended: Map<string, number> | undefined
  let next: Thought | undefined
  let earliest = Infinity
  let waiting = 0
  for (const thought of unsorted) {
    let turn = session.turns.get(thought.id)
    if (turn === undefined) {
      extended ??= new Map(session.turns)
      extended.set(thought.id, (turn = extended.size))
    }
    if (handled.has(turn)) continue
    waiting++
    if (turn < earliest) [next, earliest] = [thought, turn]
  }
  const done = session.steps.length
  return [
    extended ? { ...session, turns: extended } : session,
    {
      thought: next,
      position: done + 1,
      total: done + waiting,
      skipped: unsorted.length - waiting,
    },
  ]
}

export function withStep(
  session: SortSession,
  id: string,
  undo: readonly UndoPatch[]
): SortSession {
  return { ...session, steps: [...session.steps, { id, undo }] }
}

export function stepBack(context: Context, session: SortSession): SortSession {
  applyUndo(context, session.steps.at(-1)?.undo ?? [])
  return { ...session, steps: session.steps.slice(0, -1) }
}
