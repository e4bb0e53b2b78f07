import { newThought, type Thought, type ThoughtText } from '../model/records'
import { UserError } from '../model/userError'
import { iso, MINUTE } from '../model/time'
import { asOneAction, type UndoPatch } from '../organize/undo'
import type { Context } from '../ports/context'
import type { Repository } from '../ports/repository'
import { setReminder } from '../reminders/reminder'
import { composeText, noteExcess, type Draft, type ReviewRow } from './draft'
import { rowsToSave } from './review'
import { bearsOnDate } from './text/dateWords'
import { joinLines } from './text/plainText'

export interface SavedDraft {
  thoughts: Thought[]
  undo: UndoPatch[]
}

type Entry = ThoughtText & Pick<Draft, 'id' | 'boardId' | 'remindAt'>

function textOfRow(
  row: ReviewRow,
  { link: shared, listNote = '', message = '' }: Draft
): ThoughtText {
  const { title, note, link } = composeText({
    title: row.text,
    note: row.note ?? '',
    link: row.link,
  })
  const secondLink = link && shared && link !== shared ? shared : ''
  // First in the note, where the thought's time is read from it later.
  const day = row.day && bearsOnDate(row.day, row.text) ? row.day : ''
  return { title, note: joinLines(day, note, listNote, message, secondLink), link: link ?? shared }
}

function entriesOf(draft: Draft): Entry[] {
  const { id, boardId, remindAt, rows } = draft
  if (!rows) return [{ id, boardId, remindAt, ...composeText(draft) }]
  const chosen = rowsToSave(rows)
  const firstWithoutReminder = chosen.find(row => !row.remindAt)
  return chosen.map(row => ({
    id: row.id,
    boardId: row.boardId === undefined ? boardId : row.boardId,
    remindAt: row.remindAt ?? (row === firstWithoutReminder ? remindAt : null),
    ...textOfRow(row, draft),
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
export function saveDraft(context: Context, draft: Draft, newest?: Thought): SavedDraft {
  const { repository } = context
  const entries = entriesOf(draft)
  if (!entries[0]?.title) throw new UserError('titleEmpty')
  const excess = Math.max(...entries.map(noteExcess))
  if (excess > 0) throw new UserError(draft.rows ? 'rowTooLong' : 'noteTooLong', excess)

  const top = topOfBatch(entries.length, context.now(), newest)
  const thoughts = entries.map(({ remindAt, boardId, ...text }, index) =>
    newThought({
      ...text,
      boardId: boardId && repository.get('board', boardId) ? boardId : null,
      source: draft.source,
      createdAt: iso(top - index),
    })
  )
  const undo = asOneAction(context, () => {
    for (const { id, remindAt } of entries) if (remindAt) setReminder(context, id, remindAt)
    thoughts.forEach(thought => repository.put('thought', thought))
  })
  return { thoughts, undo }
}
