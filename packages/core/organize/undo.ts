import { isPurged, type Kind, type Records } from '../model/records'
import type { Context } from '../ports/context'

/** The fields that an action changed, with the values they had. */
export type UndoPatch = {
  [K in Kind]: { kind: K; id: string; fields: Partial<Records[K]> }
}[Kind]

export const UNDO_WINDOW = 5000

/** Changes fields of one record. Nothing happens, and nothing is returned, if it is gone. */
export function revise<K extends Kind>(
  { repository }: Context,
  kind: K,
  id: string,
  patchFor: (record: Records[K]) => Partial<Records[K]>
): UndoPatch[] {
  const record = repository.get(kind, id)
  if (!record) return []
  const patch = patchFor(record)
  const changed = (Object.keys(patch) as (keyof Records[K])[]).filter(
    field => patch[field] !== record[field]
  )
  if (changed.length === 0) return []
  repository.put(kind, { ...record, ...patch })
  const fields = Object.fromEntries(changed.map(field => [field, record[field]]))
  return [{ kind, id, fields }]
}

export function remove({ repository }: Context, kind: Kind, id: string): UndoPatch[] {
  if (!repository.get(kind, id)) return []
  repository.softDelete(kind, id)
  return [{ kind, id, fields: { deletedAt: null } }]
}

/** A new write of the earlier values, so that edits to other fields stand and sync sees it. */
export function applyUndo({ repository }: Context, undo: readonly UndoPatch[]): void {
  repository.batch(() => {
    for (const { kind, id, fields } of [...undo].reverse()) {
      const stored = repository.getStored(kind, id)
      if (!stored || isPurged(stored)) continue
      if (stored.deletedAt !== null && !('deletedAt' in fields)) continue
      repository.put(kind, { ...stored, ...fields } as Records[Kind])
    }
  })
}

/** Runs the steps as one change. If a write fails, those before it are taken back. */
export function asOneAction(context: Context, steps: readonly (() => UndoPatch[])[]): UndoPatch[] {
  const undo: UndoPatch[] = []
  return context.repository.batch(() => {
    try {
      for (const step of steps) undo.push(...step())
      return undo
    } catch (error) {
      applyUndo(context, undo)
      throw error
    }
  })
}
