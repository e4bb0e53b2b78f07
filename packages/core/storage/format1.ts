import { digest } from '../model/digest'
import { noBookkeeping, type Kind, type Stored } from '../model/records'
import { importedRank } from '../model/stamps'
import { toStored } from '../model/validation'

/** From the id, so that a device which is updated years later finds it retired. */
function ticketOf(id: unknown): string {
  return `format1:${parseInt(digest(String(id)) + digest(String(id), 1).slice(5), 16)}`
}

/** Format 1 had no stamps. Every device reads one of its records as the very same version. */
export function fromFormat1<K extends Kind>(
  kind: K,
  value: Record<string, unknown>
): Stored<K> | undefined {
  const { updatedAt, edits } = value
  const upgraded: Record<string, unknown> = {
    ...value,
    ...noBookkeeping(),
    edits,
    tickets: value.status === 'active' && value.deletedAt === null ? [ticketOf(value.id)] : [],
    imported: [updatedAt, edits],
    rank: kind === 'thought' ? importedRank(String(updatedAt)) : '',
  }
  return toStored(kind, field => upgraded[field])
}
