import type { Board, Reminder, Thought } from '../model/records'
import { compareText } from '../model/time'
import type { Change, Repository } from '../ports/repository'

/** An immutable view of everything not deleted. Parts that a write didn't touch keep identity. */
export interface Catalog {
  /** The open ones, newest first. The others are in `History`. */
  thoughts: readonly Thought[]
  /** How many thoughts are finished, by Board. Null is the Inbox. */
  finishedCounts: ReadonlyMap<string | null, number>
  /** Finds finished ones too. */
  findThought(id: string): Thought | undefined
  /** By id, iterating in the user's order. */
  boards: ReadonlyMap<string, Board>
  /** By the id of their thought. */
  reminders: ReadonlyMap<string, Reminder>
}

export function newestFirst(a: Thought, b: Thought): number {
  return compareText(b.createdAt, a.createdAt) || compareText(a.id, b.id)
}

function readBoards(repository: Repository): Catalog['boards'] {
  const boards = repository
    .list('board')
    .sort((a, b) => a.sortOrder - b.sortOrder || compareText(a.id, b.id))
  return new Map(boards.map(board => [board.id, board]))
}

function readReminders(repository: Repository): Catalog['reminders'] {
  return new Map(repository.list('reminder').map(reminder => [reminder.thoughtId, reminder]))
}

const isOpen = (thought: Thought): boolean => thought.status === 'active'

function countFinished(repository: Repository): Catalog['finishedCounts'] {
  const counts = new Map<string | null, number>()
  for (const { boardId, status } of repository.list('thought')) {
    const place = boardId && repository.get('board', boardId) ? boardId : null
    if (status === 'done') counts.set(place, (counts.get(place) ?? 0) + 1)
  }
  return counts
}

export function readCatalog(repository: Repository): Catalog {
  return {
    thoughts: repository.list('thought').filter(isOpen).sort(newestFirst),
    finishedCounts: countFinished(repository),
    findThought: id => repository.get('thought', id),
    boards: readBoards(repository),
    reminders: readReminders(repository),
  }
}

function mergeThoughts(
  sorted: readonly Thought[],
  changedIds: Set<string>,
  repository: Repository
): Thought[] {
  const fresh = [...changedIds]
    .flatMap(id => repository.get('thought', id) ?? [])
    .filter(isOpen)
    .sort(newestFirst)
  const merged: Thought[] = []
  let next = 0
  for (const thought of sorted) {
    if (changedIds.has(thought.id)) continue
    while (next < fresh.length && newestFirst(fresh[next]!, thought) < 0)
      merged.push(fresh[next++]!)
    merged.push(thought)
  }
  return merged.concat(fresh.slice(next))
}

export function updateCatalog(
  catalog: Catalog,
  changes: readonly Change[],
  repository: Repository
): Catalog {
  const touched = (kind: Change['kind']): boolean => changes.some(change => change.kind === kind)
  const thoughtIds = new Set(changes.filter(({ kind }) => kind === 'thought').map(({ id }) => id))
  return {
    ...catalog,
    thoughts: touched('thought')
      ? mergeThoughts(catalog.thoughts, thoughtIds, repository)
      : catalog.thoughts,
    finishedCounts: countFinished(repository),
    boards: touched('board') ? readBoards(repository) : catalog.boards,
    reminders: touched('reminder') ? readReminders(repository) : catalog.reminders,
  }
}

/** The Board a thought or draft is in. Null is the Inbox, also when its Board is gone. */
export function boardOf(boards: Catalog['boards'], item: { boardId: string | null }): Board | null {
  return item.boardId === null ? null : (boards.get(item.boardId) ?? null)
}

export function countActiveByBoard({ thoughts }: Catalog): Map<string, number> {
  const counts = new Map<string, number>()
  for (const { boardId, status } of thoughts) {
    if (boardId !== null && status === 'active') counts.set(boardId, (counts.get(boardId) ?? 0) + 1)
  }
  return counts
}
