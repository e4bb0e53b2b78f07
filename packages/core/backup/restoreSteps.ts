import {
  isPurged,
  newThought,
  PARTS,
  type Board,
  type Reminder,
  type Thought,
} from '../model/records'
import { boardNamed } from '../organize/boards'
import type { LocalRepository } from '../ports/repository'
import { reminderIdFor } from '../reminders/reminder'
import { applyWrites, writesToMerge } from '../sync/mergeIn'
import { keptBoardId } from '../sync/twinBoards'
import type { Entry } from '../sync/versions'
import type { Backup } from './format'

/** What restoring does with one Board, or with one thought and its reminder. */
export interface RestoreStep {
  effect: 'boards' | 'thoughts' | 'updated' | 'unchanged'
  isFinished?: boolean
  write(): void
}

const UNCHANGED: RestoreStep = { effect: 'unchanged', write() {} }

/**
 * A record keeps the file's stamp, so that it doesn't beat later edits on other devices. Only one
 * that has to overrule a later deletion is stamped anew.
 */
function putBack(
  repository: LocalRepository,
  kind: 'board' | 'reminder',
  record: Board | Reminder
) {
  const stored = repository.getStored(kind, record.id)
  if (stored && stored.updatedAt >= record.updatedAt) repository.put(kind, record)
  else repository.putVerbatim(kind, record)
}

/** A Board that is here under another id stands for the file's, and `ids` says which. */
export function boardSteps(
  repository: LocalRepository,
  saved: readonly Board[]
): { steps: RestoreStep[]; ids: Map<string | null, string> } {
  const boards = repository.list('board')
  const ids = new Map<string | null, string>()
  const steps = saved.map((board): RestoreStep => {
    const local = repository.get('board', keptBoardId(repository, board.id))
    const others = boards.filter(({ id }) => id !== board.id)
    const twin = boardNamed(others, board.name)
    ids.set(board.id, (local ?? twin ?? board).id)
    if (twin || (local && (local.id !== board.id || local.updatedAt >= board.updatedAt))) {
      return UNCHANGED
    }
    boards.push(board)
    return {
      effect: local ? 'updated' : 'boards',
      write: () => putBack(repository, 'board', board),
    }
  })
  return { steps, ids }
}

/** The file's reminder as a record, unless the device has the same or has changed it since. */
export function reminderToRestore(
  repository: LocalRepository,
  { fireAt, state }: Backup['reminders'][number],
  thought: Pick<Thought, 'id' | 'status'>,
  exportedAt: string
): Reminder | undefined {
  const id = reminderIdFor(thought.id)
  const stored = repository.getStored('reminder', id)
  if (repository.get('reminder', id)?.fireAt === fireAt) return undefined
  // Removing a reminder is an edit of its thought, and stands as long as the thought does.
  const changedSince = stored !== undefined && stored.updatedAt >= exportedAt
  if (changedSince && repository.get('thought', thought.id)) return undefined
  return {
    id,
    thoughtId: thought.id,
    fireAt,
    notificationId: null,
    // The export calls it cancelled while its thought is done, and Reopen must still bring it back.
    state: state === 'cancelled' && thought.status === 'active' ? 'cancelled' : 'scheduled',
    // The file gives a reminder no stamp; all that is known is that it stood at the export.
    updatedAt: exportedAt,
    deletedAt: null,
  }
}

/** Sync's merge, less the writes that would change only bookkeeping or make a copy again. */
function visibleWrites(repository: LocalRepository, version: Thought): Entry[] {
  return writesToMerge(repository, { kind: 'thought', stored: version }).filter(({ stored }) => {
    const local = repository.getStored('thought', stored.id)
    if (!local || stored.id !== version.id) return !local
    return PARTS.some(part => (local as Thought)[part] !== (stored as Thought)[part])
  })
}

export function thoughtStep(
  repository: LocalRepository,
  saved: Backup['thoughts'][number],
  reminder: Reminder | undefined
): RestoreStep {
  const local = repository.get('thought', saved.id)
  const isHere = local !== undefined
  // The file also says null for a Board that was gone at the time, which is no move to the Inbox.
  const keepsBoard = isHere && saved.boardId === null && saved.updatedAt <= local.updatedAt
  const { boardId } = keepsBoard ? local : saved
  const version = newThought({ ...saved, boardId, imported: [saved.updatedAt, null] })
  if (isHere && !reminder && visibleWrites(repository, version).length === 0) return UNCHANGED
  return {
    effect: isHere ? 'updated' : 'thoughts',
    isFinished: saved.status === 'done',
    write() {
      const stored = repository.getStored('thought', saved.id)
      if (stored && isPurged(stored)) repository.put('thought', version)
      else if (stored?.deletedAt) repository.put('thought', { ...stored, deletedAt: null })
      applyWrites(repository, visibleWrites(repository, version))
      if (reminder) putBack(repository, 'reminder', reminder)
    },
  }
}
