import { isPurged, type Thought } from '../model/records'
import type { Context } from '../ports/context'
import { asOneAction, type UndoPatch } from '../organize/undo'

function deletedAmong({ repository }: Context, ids: readonly string[]): Thought[] {
  return ids.flatMap(id => {
    const stored = repository.getStored('thought', id)
    return stored && !isPurged(stored) && stored.deletedAt !== null ? stored : []
  })
}

/** Each thought returns as it was: in its Board, open or finished, with its reminder. */
export function putBack(context: Context, ids: readonly string[]): UndoPatch[] {
  return asOneAction(context, () => {
    for (const thought of deletedAmong(context, ids)) {
      context.repository.put('thought', { ...thought, deletedAt: null })
    }
  })
}

/** Erases deleted thoughts without waiting for their 30 days. It can't be undone. */
export function deleteNow(context: Context, ids: readonly string[]): void {
  context.repository.transaction(() => {
    for (const { id, updatedAt, edits } of deletedAmong(context, ids)) {
      context.repository.putVerbatim('thought', { id, purged: true, updatedAt, edits })
    }
  })
}
