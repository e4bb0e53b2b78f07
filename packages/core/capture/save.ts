import { newThought, type Thought, type ThoughtText } from '../model/records'
import { UserError } from '../model/userError'
import { iso, MINUTE } from '../model/time'
import type { Context } from '../ports/context'
import type { Repository } from '../ports/repository'
import { setReminder } from '../reminders/reminder'
import { composeText, noteExcess, type Draft } from './draft'
import { rowsToSave } from './review'

function textsOf(draft: Draft): (ThoughtText & { id: string })[] {
  if (!draft.rows) return [{ id: draft.id, ...composeText(draft) }]
  return rowsToSave(draft.rows).map(({ id, text }) => ({
    id,
    ...composeText({ title: text, note: '' }),
  }))
}

/** True when the app stopped between saving a draft and clearing it. */
export function wasSaved(repository: Repository, draft: Draft): boolean {
  const ids = draft.rows ? rowsToSave(draft.rows).map(row => row.id) : [draft.id]
  return ids.length > 0 && ids.every(id => repository.get('thought', id))
}

/** The newest `createdAt` of a batch: late enough that all of it sorts above what was just saved. */
function topOfBatch(count: number, now: number, newest: Thought | undefined): number {
  const previous = newest ? Date.parse(newest.createdAt) : 0
  const start = previous >= now && previous < now + MINUTE ? previous + 1 : now
  return start + count - 1
}

/** The one save of every capture method. A list reads top to bottom in a newest-first Inbox. */
export function saveDraft(context: Context, draft: Draft, newest?: Thought): Thought[] {
  const { repository } = context
  const texts = textsOf(draft)
  const [first] = texts
  if (!first?.title) throw new UserError('titleEmpty')
  const excess = Math.max(...texts.map(noteExcess))
  if (excess > 0) throw new UserError(draft.rows ? 'rowTooLong' : 'noteTooLong', excess)

  const top = topOfBatch(texts.length, context.now(), newest)
  const boardId = draft.boardId && repository.get('board', draft.boardId) ? draft.boardId : null
  return repository.batch(() => {
    // First, because a reminder without its thought is harmless and the reverse is a broken promise.
    setReminder(context, first.id, draft.remindAt)
    return texts.map((text, index) =>
      repository.put(
        'thought',
        newThought({ ...text, boardId, source: draft.source, createdAt: iso(top - index) })
      )
    )
  })
}
