import dayjs from 'dayjs'
import type { Thought } from '../model/records'
import { withReplaced } from '../model/sortedList'
import { compareText } from '../model/time'
import { snoozedAt } from '../resurface/snooze'
import { boardOf, newestFirst, type Catalog } from './catalog'

/** The open thoughts of the Inbox or of one Board, newest first. */
export interface ThoughtGroups {
  current: readonly Thought[]
  later: readonly Thought[]
  /** Finished thoughts are only counted until their section is opened. */
  doneCount: number
}

export type ListSection = 'later' | 'done'
export type OpenSections = Record<ListSection, boolean>

export type ListEntry =
  | Thought
  | { type: 'day'; id: string; thoughts: Thought[] }
  | { type: 'section'; id: ListSection; count: number; open: boolean }
  | { type: 'clear'; id: 'clear' }

/** Those that are in one Board, or with null in the Inbox. */
export function thoughtsIn(
  thoughts: readonly Thought[],
  boards: Catalog['boards'],
  boardId: string | null
): Thought[] {
  return boardId === null
    ? thoughts.filter(thought => boardOf(boards, thought) === null)
    : thoughts.filter(thought => thought.boardId === boardId)
}

export function groupThoughts(
  { thoughts, boards, finishedCounts }: Catalog,
  boardId: string | null,
  now: number
): ThoughtGroups {
  const isSnoozed = snoozedAt(now)
  const [current, later]: [Thought[], Thought[]] = [[], []]
  for (const thought of thoughtsIn(thoughts, boards, boardId)) {
    if (isSnoozed(thought)) later.push(thought)
    else current.push(thought)
  }
  return { current, later, doneCount: finishedCounts.get(boardId) ?? 0 }
}

export function hasThoughts({ current, later, doneCount }: ThoughtGroups): boolean {
  return current.length + later.length + doneCount > 0
}

/** The groups as they were before some thoughts were ticked, so that no row has to move yet. */
export function beforeTicking(
  groups: ThoughtGroups,
  ticked: readonly Thought[],
  now: number
): ThoughtGroups {
  if (ticked.length === 0) return groups
  const isSnoozed = snoozedAt(now)
  const refilled = (thoughts: readonly Thought[], snoozed: boolean): readonly Thought[] => {
    const returning = ticked.filter(thought => isSnoozed(thought) === snoozed)
    return withReplaced(thoughts, ticked, returning, newestFirst)
  }
  return {
    current: refilled(groups.current, false),
    later: refilled(groups.later, true),
    doneCount: groups.doneCount - ticked.length,
  }
}

const soonestBackFirst = (a: Thought, b: Thought): number =>
  compareText(a.snoozeUntil ?? '', b.snoozeUntil ?? '')

/** Every thought of the list that no folded section hides, from the top down. */
export function shownThoughts(
  { current, later }: ThoughtGroups,
  open: OpenSections,
  finished: readonly Thought[]
): Thought[] {
  return current.concat(
    open.later ? [...later].sort(soonestBackFirst) : [],
    open.done ? finished : []
  )
}

function underTheirDays(thoughts: readonly Thought[], limit: number): ListEntry[] {
  const entries: ListEntry[] = []
  let day: { type: 'day'; id: string; thoughts: Thought[] } | undefined
  for (const thought of thoughts) {
    if (!day || thought.createdAt < day.id) {
      if (entries.length >= limit) break
      day = { type: 'day', id: dayjs(thought.createdAt).startOf('day').toISOString(), thoughts: [] }
      entries.push(day)
    }
    day.thoughts.push(thought)
    if (entries.length < limit) entries.push(thought)
  }
  return entries
}

/**
 * The first rows of a list: current thoughts, then Later and Done. Stopping at `limit` keeps a
 * change to a long list as quick as one to a short list.
 */
export function listEntries(
  { current, later, doneCount }: ThoughtGroups,
  open: OpenSections,
  limit: number,
  { finished = [], byDay = true }: { finished?: readonly Thought[]; byDay?: boolean } = {}
): ListEntry[] {
  const entries = byDay ? underTheirDays(current, limit) : current.slice(0, limit)
  if (entries.length >= limit) return entries
  const section = (id: ListSection, count: number, thoughts: readonly Thought[]): ListEntry[] => {
    if (count <= 0) return []
    const heading = { type: 'section', id, count, open: open[id] } as const
    return open[id] ? [heading, ...thoughts.slice(0, limit)] : [heading]
  }
  return [
    ...entries,
    ...(current.length + later.length === 0 ? [{ type: 'clear', id: 'clear' } as const] : []),
    ...section('later', later.length, [...later].sort(soonestBackFirst)),
    ...section('done', doneCount, finished),
  ].slice(0, limit)
}
