import { isOpen, type Board, type Reminder, type Thought } from '../model/records'
import { withReplaced } from '../model/sortedList'
import { compareText } from '../model/time'
import type { Change, LocalRepository } from '../ports/repository'
import { reminderIdFor } from '../reminders/reminder'

/** An immutable view of what is open. Parts that a write didn't touch keep their identity. */
export interface Catalog {
  /** The open ones, newest first. The others are in `History`. */
  thoughts: readonly Thought[]
  /** How many thoughts are finished, by Board. Null is the Inbox. */
  finishedCounts: ReadonlyMap<string | null, number>
  /** Finds finished ones too. */
  findThought(id: string): Thought | undefined
  /** By id, iterating in the user's order. */
  boards: ReadonlyMap<string, Board>
  /** By the id of their thought. A finished thought's may be missing. */
  reminders: ReadonlyMap<string, Reminder>
  /** Finds a finished thought's too. */
  findReminder(thoughtId: string): Reminder | undefined
}

export function newestFirst(a: Thought, b: Thought): number {
  return compareText(b.createdAt, a.createdAt) || compareText(a.id, b.id)
}

function readBoards(repository: LocalRepository): Catalog['boards'] {
  const boards = repository
    .list('board')
    .sort((a, b) => a.sortOrder - b.sortOrder || compareText(a.id, b.id))
  return new Map(boards.map(board => [board.id, board]))
}

function readReminders(repository: LocalRepository): Catalog['reminders'] {
  return new Map(repository.list('reminder').map(reminder => [reminder.thoughtId, reminder]))
}

function countFinished(repository: LocalRepository): Catalog['finishedCounts'] {
  const counts = new Map<string | null, number>()
  repository.finishedCounts().forEach((count, boardId) => {
    const place = boardId !== null && repository.get('board', boardId) ? boardId : null
    counts.set(place, (counts.get(place) ?? 0) + count)
  })
  return counts
}

export function readCatalog(repository: LocalRepository): Catalog {
  return {
    thoughts: repository.listOpen().sort(newestFirst),
    finishedCounts: countFinished(repository),
    findThought: id => repository.get('thought', id),
    boards: readBoards(repository),
    reminders: readReminders(repository),
    findReminder: thoughtId => repository.get('reminder', reminderIdFor(thoughtId)),
  }
}

/** The id of each thought that the changes touch, with the thought as it was before them. */
export function changedThoughts(changes: readonly Change[]): Map<string, Thought | undefined> {
  const earlier = new Map<string, Thought | undefined>()
  for (const change of changes) {
    if (change.kind === 'thought' && !earlier.has(change.id)) earlier.set(change.id, change.before)
  }
  return earlier
}

export function updateCatalog(
  catalog: Catalog,
  changes: readonly Change[],
  repository: LocalRepository
): Catalog {
  const touched = (kind: Change['kind']): boolean => changes.some(change => change.kind === kind)
  const earlier = changedThoughts(changes)
  const wereOpen = [...earlier.values()].filter(isOpen) as Thought[]
  const areOpen = [...earlier.keys()].map(catalog.findThought).filter(isOpen) as Thought[]
  // A thought that comes back out of history brings its reminder along.
  const reminderReturned = areOpen.some(
    ({ id }) => !isOpen(earlier.get(id)) && catalog.findReminder(id) !== catalog.reminders.get(id)
  )
  const counts = countFinished(repository)
  const sameCounts =
    counts.size === catalog.finishedCounts.size &&
    [...counts].every(([place, count]) => catalog.finishedCounts.get(place) === count)
  return {
    ...catalog,
    thoughts: withReplaced(catalog.thoughts, wereOpen, areOpen, newestFirst),
    finishedCounts: sameCounts ? catalog.finishedCounts : counts,
    boards: touched('board') ? readBoards(repository) : catalog.boards,
    reminders:
      touched('reminder') || reminderReturned ? readReminders(repository) : catalog.reminders,
  }
}

/** The Board a thought or draft is in. Null is the Inbox, also when its Board is gone. */
export function boardOf(boards: Catalog['boards'], item: { boardId: string | null }): Board | null {
  return item.boardId === null ? null : (boards.get(item.boardId) ?? null)
}
