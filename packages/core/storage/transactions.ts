import { isPurged, visible, type Kind, type Stored } from '../model/records'
import type { Change, LocalRepository } from '../ports/repository'
import type { Placed, RecordStore, Rewrite } from './recordStore'

export interface Transactions extends Pick<LocalRepository, 'batch' | 'transaction' | 'subscribe'> {
  /** Writes a record, as part of the transaction that is under way or as one of its own. */
  write(kind: Kind, after: Placed): void
  /** Tells listeners of writes that are stored already. */
  announce(rewrites: readonly Rewrite[]): void
}

/** A record that only moves into or out of history hasn't changed. */
function changesIn(rewrites: readonly Rewrite[]): Change[] {
  return rewrites
    .filter(({ before, after }) => before?.stored !== after?.stored)
    .map(({ kind, id, before, after }) => {
      return { kind, id, before: visible(before?.stored), after: visible(after?.stored) } as Change
    })
}

function stateOf(stored: Stored<Kind>): string {
  if (isPurged(stored)) return 'purged'
  return stored.deletedAt !== null ? 'deleted' : 'status' in stored ? stored.status : 'active'
}

/** Done, Delete, Delete now and their Undo add no text, and must work when storage is full. */
function isUrgent({ before, after }: Rewrite): boolean {
  if (!before || !after) return false
  return before.stored === after.stored || stateOf(before.stored) !== stateOf(after.stored)
}

/** Writes change memory at once, so that later ones see them, and reach storage together. */
export function openTransactions(records: RecordStore): Transactions {
  const listeners = new Set<(changes: Change[]) => void>()
  let unannounced: Change[] | null = null
  let unsaved: Rewrite[] | null = null

  function batch<T>(writes: () => T): T {
    if (unannounced) return writes()
    const changes: Change[] = (unannounced = [])
    try {
      return writes()
    } finally {
      unannounced = null
      if (changes.length > 0) listeners.forEach(listener => listener(changes))
    }
  }

  function announce(rewrites: readonly Rewrite[]): void {
    batch(() => changesIn(rewrites).forEach(change => unannounced!.push(change)))
  }

  function transaction(writes: () => void): Change[] {
    const isOutermost = unsaved === null
    const rewrites = (unsaved ??= [])
    const start = rewrites.length
    try {
      writes()
      if (isOutermost && rewrites.length > 0) records.save(rewrites, rewrites.every(isUrgent))
    } catch (error) {
      for (const { kind, id, before } of rewrites.splice(start).reverse()) {
        records.hold(kind, id, before)
      }
      throw error
    } finally {
      if (isOutermost) unsaved = null
    }
    if (isOutermost) announce(rewrites)
    return changesIn(rewrites.slice(start))
  }

  return {
    batch,
    transaction,
    announce,
    write(kind, after) {
      const { id } = after.stored
      transaction(() => {
        unsaved!.push({ kind, id, before: records.find(kind, id), after })
        records.hold(kind, id, after)
      })
    },
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
  }
}
