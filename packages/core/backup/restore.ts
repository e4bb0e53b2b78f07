import { newThought, type Kind, type Records, type Reminder, type Thought } from '../model/records'
import { UserError } from '../model/userError'
import type { Context } from '../ports/context'
import type { LocalRepository } from '../ports/repository'
import { reminderIdFor } from '../reminders/reminder'
import type { Backup } from './format'

type Write = { [K in Kind]: { kind: K; record: Records[K] } }[Kind]

export interface RestorePlan {
  /** Each Board and thought of the file is counted once; a reminder counts with its thought. */
  counts: {
    /** Added or brought back. */
    boards: number
    /** Added or brought back. */
    thoughts: number
    /** Replaced by the file's newer version. */
    updated: number
    unchanged: number
  }
  writes: Write[]
}

/** The file's reminder as a record, unless the device has the same or has changed it since. */
function reminderToRestore(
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

/** What restoring would do. It writes nothing. */
export function planRestore({ repository }: Context, backup: Backup): RestorePlan {
  const counts = { boards: 0, thoughts: 0, updated: 0, unchanged: 0 }
  const writes: Write[] = []
  const reminders = new Map(backup.reminders.map(saved => [saved.thoughtId, saved]))

  for (const board of backup.boards) {
    const local = repository.get('board', board.id)
    const wins = !local || board.updatedAt > local.updatedAt
    if (wins) writes.push({ kind: 'board', record: board })
    counts[!local ? 'boards' : wins ? 'updated' : 'unchanged']++
  }

  for (const thought of backup.thoughts) {
    const saved = reminders.get(thought.id)
    const reminder = saved && reminderToRestore(repository, saved, thought, backup.exportedAt)
    // Before its thought, so that a restore which was cut short comes out the same when repeated.
    if (reminder) writes.push({ kind: 'reminder', record: reminder })

    const local = repository.get('thought', thought.id)
    const wins = !local || thought.updatedAt > local.updatedAt
    if (wins) {
      const { lastSurfacedAt } = local ?? thought
      // The file has no edit counters. Counting its text as typed here means that sync can set it
      // beside another device's text, but never drop it unseen.
      const edits = { [repository.editorId()]: 1 }
      writes.push({ kind: 'thought', record: newThought({ ...thought, lastSurfacedAt, edits }) })
    }
    counts[!local ? 'thoughts' : wins || reminder ? 'updated' : 'unchanged']++
  }
  return { counts, writes }
}

/**
 * A record keeps the file's stamp, so that it doesn't beat later edits on other devices. Only one
 * that has to overrule a later deletion is stamped anew.
 */
function write(repository: LocalRepository, { kind, record }: Write): void {
  const stored = repository.getStored(kind, record.id)
  if (!stored) return repository.putVerbatim(kind, record)
  // This carries on the edit counters of what it replaces.
  const written = repository.put(kind, record)
  const { updatedAt } = record
  if (updatedAt > stored.updatedAt) repository.putVerbatim(kind, { ...written, updatedAt })
}

/** Merges a backup into the device's records. It can be repeated, also after a `UserError`. */
export function restoreBackup(context: Context, backup: Backup): void {
  const { repository } = context
  let setAside: UserError | undefined
  repository.batch(() => {
    for (const step of planRestore(context, backup).writes) {
      try {
        write(repository, step)
      } catch (error) {
        // One damaged record on the device must not keep all the later ones from coming back.
        if (error instanceof UserError && error.reason === 'recordUnreadable') setAside = error
        else throw error
      }
    }
  })
  if (setAside) throw setAside
}
