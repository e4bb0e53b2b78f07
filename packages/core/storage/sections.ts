import { isPurged, type Kind, type Stored } from '../model/records'

// A phone loads a whole store to read one key of it, so history is spread over several.
const SHARDS = 16
const shardName = (shard: number): string => `h${shard}`

/** Deleted thoughts are apart, so that purging them reads nothing else. */
export const DELETED = 'deleted'

export const HISTORY_SECTIONS = [DELETED, ...Array.from({ length: SHARDS }, (_, n) => shardName(n))]

/** By the id's end, which a reminder shares with its thought. */
function shardOf(id: string): string {
  return shardName(parseInt(id.slice(-1), 36) % SHARDS || 0)
}

/** Where in history a record may be. */
export function possibleSections(kind: Kind, id: string): string[] {
  return kind === 'board' ? [] : kind === 'thought' ? [shardOf(id), DELETED] : [shardOf(id)]
}

export function historySection(kind: Kind, stored: Stored<Kind>): string {
  const isTombstone = !isPurged(stored) && stored.deletedAt !== null
  return kind === 'thought' && isTombstone ? DELETED : shardOf(stored.id)
}
