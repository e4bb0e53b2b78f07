import { context } from '@/lib/context'
import { formatReturnDay } from '@/lib/formatTime'
import { t } from '@/lib/i18n'
import { cutAt } from '@thoughts/core/capture/text/plainText'
import * as actions from '@thoughts/core/organize/thoughtActions'
import type { UndoPatch } from '@thoughts/core/organize/undo'
import { setReminder } from '@thoughts/core/reminders/reminder'
import { showUndo, tryWrite } from './notice'

export type Command =
  { type: 'done' | 'notNow' | 'reopen' | 'delete' } | { type: 'move'; boardId: string | null }

type Ids = readonly string[]

const NAME_LENGTH = 32

export function quote(text: string): string {
  const [head, tail] = cutAt(text, NAME_LENGTH)
  return t('notice.quoted', { text: tail ? `${head}…` : head })
}

export function nameThoughts(ids: Ids): string {
  const only = ids.length === 1 && context.repository.get('thought', ids[0]!)
  return only ? quote(only.title) : t('common.thoughts', { count: ids.length })
}

export function placeName(boardId: string | null): string {
  return (boardId && context.repository.get('board', boardId)?.name) || t('common.inbox')
}

function describeNotNow(ids: Ids, what: string): string {
  const until = ids.length === 1 && context.repository.get('thought', ids[0]!)?.snoozeUntil
  return until
    ? t('notice.notNow', { what, day: formatReturnDay(until, context.now()) })
    : t('notice.notNowMany', { what })
}

/** How to take a command back, with a line that says what it did. */
function write(command: Command, ids: Ids): [undo: UndoPatch[], text: string] {
  const what = nameThoughts(ids)
  switch (command.type) {
    case 'done':
      return [actions.markDone(context, ids), t('notice.done', { what })]
    case 'notNow':
      return [actions.snooze(context, ids), describeNotNow(ids, what)]
    case 'reopen':
      return [actions.reopen(context, ids), t('notice.reopened', { what })]
    case 'delete':
      return [actions.deleteThoughts(context, ids), t('notice.deleted', { what })]
    case 'move':
      return [
        actions.moveTo(context, ids, command.boardId),
        t('notice.moved', { what, place: placeName(command.boardId) }),
      ]
  }
}

/** Runs a command and puts its Undo in the snackbar. Undefined if the write failed. */
export function runCommand(
  command: Command,
  ids: Ids,
  onUndone?: () => void
): UndoPatch[] | undefined {
  const [undo, text = ''] = tryWrite(() => write(command, ids)) ?? []
  if (undo?.length) showUndo(text, undo, onUndone)
  return undo
}

/** Throws a `UserError`, for the picker to show. */
export function changeReminder(id: string, fireAt: string | null): void {
  setReminder(context, id, fireAt)
}
