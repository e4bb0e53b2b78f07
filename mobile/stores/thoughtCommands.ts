import { context } from '@/lib/context'
import { formatReturnDay } from '@/lib/formatTime'
import { t } from '@/lib/i18n'
import { cutAt } from '@thoughts/core/capture/text/plainText'
import * as actions from '@thoughts/core/organize/thoughtActions'
import type { UndoPatch } from '@thoughts/core/organize/undo'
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

/** Carries a command out, and returns how to take it back with a line that names it. */
export function carryOut(command: Command, ids: Ids): [undo: UndoPatch[], text: string] {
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

/** A command with its Undo in the snackbar. False if the write failed. */
export function runCommand(command: Command, ids: Ids): boolean {
  const outcome = tryWrite(() => carryOut(command, ids))
  if (outcome && outcome[0].length > 0) showUndo(outcome[1], outcome[0])
  return outcome !== undefined
}
