import { KINDS } from '../model/records'
import { UserError } from '../model/userError'
import type { LocalRepository } from '../ports/repository'
import type { Chunk, Entry } from './chunk'
import type { Pause } from './cloudView'
import { mergeVersions } from './merge'
import { sameVersion, withDeviceFields } from './versions'

// Listeners hear of a merge once. Only a download as large as a new phone's first comes in parts.
const LARGEST_BATCH = 500

function mergeEntry(repository: LocalRepository, { kind, stored }: Entry): void {
  const local = repository.getStored(kind, stored.id)
  if (!local) return repository.putVerbatim(kind, stored)
  const { merged, rescued } = mergeVersions(kind, local, stored)
  // The copy first: if the app stops between the two writes, the words are still somewhere.
  if (rescued && !repository.getStored('thought', rescued.id)) {
    repository.putVerbatim('thought', rescued)
  }
  if (!sameVersion(merged, local)) repository.putVerbatim(kind, withDeviceFields(merged, local))
}

function mergeEntries(repository: LocalRepository, entries: readonly Entry[]): void {
  for (const entry of entries) {
    try {
      mergeEntry(repository, entry)
    } catch (error) {
      // A record that this device has set aside stays as it is, and doesn't hold up the others.
      if (!(error instanceof UserError && error.reason === 'recordUnreadable')) throw error
    }
  }
}

/** Merges the chunks' records into the device's own. Doing it twice changes nothing. */
export async function pull(
  repository: LocalRepository,
  chunks: readonly Chunk[],
  pause: Pause
): Promise<void> {
  const incoming: Entry[] = []
  for (const { entries } of chunks) {
    if (entries.size > 0) await pause()
    for (const entry of entries.values()) {
      const local = repository.getStored(entry.kind, entry.stored.id)
      if (!sameVersion(local, entry.stored)) incoming.push(entry)
    }
  }
  // Boards before their thoughts, which would otherwise pass through the Inbox.
  incoming.sort((a, b) => KINDS.indexOf(a.kind) - KINDS.indexOf(b.kind))
  for (let start = 0; start < incoming.length; start += LARGEST_BATCH) {
    await pause()
    repository.batch(() => mergeEntries(repository, incoming.slice(start, start + LARGEST_BATCH)))
  }
}
