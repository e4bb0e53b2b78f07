import type { Board } from '../model/records'
import { inGroups, type Steps } from '../model/steps'
import { UserError } from '../model/userError'
import type { Context } from '../ports/context'
import type { Chunk } from './chunk'
import { applyWrites, writesToMerge } from './mergeIn'
import type { TicketSet } from './tickets'
import { foldTwins } from './twinBoards'
import { sameVersion, type Entry } from './versions'

// Listeners hear of a merge once. Only a large download comes in parts.
const LARGEST_BATCH = 60

function mergeEntry(context: Context, entry: Entry, retired: TicketSet, boards: Board[]): void {
  const { repository } = context
  try {
    repository.transaction(() => {
      applyWrites(repository, writesToMerge(repository, entry, retired.has))
      if (entry.kind === 'board') foldTwins(context, boards)
    })
  } catch (error) {
    // A record that a newer release stored stays as it is, and doesn't hold up the others.
    if (!(error instanceof UserError && error.reason === 'recordUnreadable')) throw error
  }
}

/** Merges the chunks' records into the device's own, in order, and returns those that differed. */
export function* pull(
  context: Context,
  chunks: readonly Chunk[],
  retired: TicketSet
): Steps<Entry[]> {
  const { repository } = context
  const boards = repository.list('board')
  const incoming: Entry[] = []
  for (const { entries } of chunks) {
    yield
    for (const entry of entries) {
      const local = repository.getStored(entry.kind, entry.stored.id)
      if (!sameVersion(local, entry.stored)) incoming.push(entry)
    }
  }
  // Boards before their thoughts, which would otherwise pass through the Inbox.
  const isBoard = ({ kind }: Entry): boolean => kind === 'board'
  const ordered = [...incoming.filter(isBoard), ...incoming.filter(entry => !isBoard(entry))]
  for (const group of inGroups(ordered, LARGEST_BATCH)) {
    yield
    repository.batch(() => group.forEach(entry => mergeEntry(context, entry, retired, boards)))
  }
  return incoming
}
