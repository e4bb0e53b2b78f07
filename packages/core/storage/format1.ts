import { noBookkeeping, type Kind, type Stored } from '../model/records'
import { importedRank } from '../model/stamps'
import { toStored } from '../model/validation'

/** Format 1 had no stamps. Every device reads one of its records as the very same version. */
export function fromFormat1<K extends Kind>(
  kind: K,
  value: Record<string, unknown>
): Stored<K> | undefined {
  const { updatedAt, edits } = value
  return toStored(kind, {
    ...value,
    ...noBookkeeping(),
    edits,
    imported: [updatedAt, edits],
    rank: kind === 'thought' ? importedRank(String(updatedAt)) : '',
  })
}
