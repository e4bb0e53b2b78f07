import type { Kind, Records, Stored } from '../model/records'

export interface Repository {
  /** Records that are not deleted, in no particular order. */
  list<K extends Kind>(kind: K): Records[K][]
  get<K extends Kind>(kind: K, id: string): Records[K] | undefined
  /** Stamps `updatedAt` and counts a text edit. Throws a `UserError` if the write fails. */
  put<K extends Kind>(kind: K, record: Records[K]): Records[K]
  softDelete(kind: Kind, id: string): void
  purgeTombstones(): void
}

/** One record before and after a write; a side is undefined where it was absent or deleted. */
export type Change = {
  [K in Kind]: { kind: K; id: string; before?: Records[K]; after?: Records[K] }
}[Kind]

/** The device's own copy, with what undo, restore and sync need beyond the plain interface. */
export interface LocalRepository extends Repository {
  readonly deviceId: string
  /** The name under which text edits are counted. Unlike `deviceId`, no two phones share one. */
  editorId(): string
  /** Tombstones and purge markers included. */
  listStored<K extends Kind>(kind: K): Stored<K>[]
  getStored<K extends Kind>(kind: K, id: string): Stored<K> | undefined
  /** Writes without stamping: for merged records and for fields that stay on the device. */
  putVerbatim<K extends Kind>(kind: K, stored: Stored<K>): void
  /** Runs several writes and tells listeners once. It is not a transaction. */
  batch<T>(writes: () => T): T
  /** Runs writes of which all land or none, and returns what they changed. */
  transaction(writes: () => void): Change[]
  subscribe(listener: (changes: Change[]) => void): () => void
  /** How many stored values are damaged or in a newer format. They are never overwritten. */
  unreadableCount(): number
}
