import dayjs from 'dayjs'
import type { Thought } from '../model/records'
import { compareText } from '../model/time'
import { snoozedAt } from '../resurface/snooze'
import { boardOf, type Catalog } from './catalog'

/** The thoughts of the Inbox or of one Board, newest first. */
export interface ThoughtGroups {
  current: Thought[]
  later: Thought[]
  done: Thought[]
}

export type ListSection = 'later' | 'done'

export type ListEntry =
  | Thought
  | { type: 'day'; id: string; thoughts: Thought[] }
  | { type: 'section'; id: ListSection; count: number; open: boolean }
  | { type: 'clear'; id: 'clear' }

export function groupThoughts(
  catalog: Catalog,
  boardId: string | null,
  now: number
): ThoughtGroups {
  const isSnoozed = snoozedAt(now)
  const groups: ThoughtGroups = { current: [], later: [], done: [] }
  for (const thought of catalog.thoughts) {
    if ((boardOf(catalog.boards, thought)?.id ?? null) !== boardId) continue
    groups[thought.status === 'done' ? 'done' : isSnoozed(thought) ? 'later' : 'current'].push(
      thought
    )
  }
  return groups
}

const SECTION_ORDER: Record<ListSection, (a: Thought, b: Thought) => number> = {
  later: (a, b) => compareText(a.snoozeUntil ?? '', b.snoozeUntil ?? ''),
  done: (a, b) => compareText(b.completedAt ?? '', a.completedAt ?? ''),
}

/**
 * The first rows of a list: thoughts under their day, then Later and Done. Stopping at `limit`
 * keeps a change to a long list as quick as one to a short list.
 */
export function listEntries(
  groups: ThoughtGroups,
  open: Record<ListSection, boolean>,
  limit: number
): ListEntry[] {
  let entries: ListEntry[] = []
  let day: { type: 'day'; id: string; thoughts: Thought[] } | undefined
  for (const thought of groups.current) {
    if (!day || thought.createdAt < day.id) {
      if (entries.length >= limit) return entries
      day = { type: 'day', id: dayjs(thought.createdAt).startOf('day').toISOString(), thoughts: [] }
      entries.push(day)
    }
    day.thoughts.push(thought)
    if (entries.length < limit) entries.push(thought)
  }
  if (groups.current.length + groups.later.length === 0)
    entries.push({ type: 'clear', id: 'clear' })
  for (const id of ['later', 'done'] as const) {
    const thoughts = groups[id]
    if (thoughts.length > 0)
      entries.push({ type: 'section', id, count: thoughts.length, open: open[id] })
    if (open[id]) entries = entries.concat([...thoughts].sort(SECTION_ORDER[id]))
  }
  return entries.slice(0, limit)
}
