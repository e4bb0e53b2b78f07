import { context } from '@/lib/context'
import { t } from '@/lib/i18n'
import type { Thought } from '@thoughts/core/model/records'
import { deleteNow, putBack } from '@thoughts/core/storage/deleted'
import { notify, showUndo, tryWrite } from './notice'
import { placeName, quote } from './thoughtCommands'

export function putThoughtBack({ id, title }: Thought): void {
  const undo = tryWrite(() => putBack(context, [id]))
  const place = placeName(context.repository.get('thought', id)?.boardId ?? null)
  if (undo?.length) showUndo(t('search.wasPutBack', { place, what: quote(title) }), undo)
}

export function deleteForGood(thoughts: readonly Thought[]): void {
  tryWrite(() => {
    const ids = thoughts.map(({ id }) => id)
    deleteNow(context, ids)
    notify(t('search.wereDeleted', { count: ids.length }))
  })
}
