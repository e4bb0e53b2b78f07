import type { Kind, Records, Stored, Thought } from '../model/records'
import type { Steps } from '../model/steps'

export interface Repository {
  /**
   * Records that are not deleted, in no particular order. For thoughts this reads all of history.
   * Reminders that went into history with their thoughts are left out.
   */
  list<K extends Kind>(kind: K): Records[K][]
  get<K extends Kind>(kind: K, id: string): Records[K] | undefined
  /** Stamps the record and the parts that changed. Throws a `UserError` if the write fails. */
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
  /** Thoughts that are neither finished nor deleted. It reads no history. */
  listOpen(): Thought[]
  /** How many thoughts are finished, by their `boardId`. It reads no history. */
  finishedCounts(): Map<string | null, number>
  /** Tombstones and purge markers included. It reads all of history. */
  listStored<K extends Kind>(kind: K): Stored<K>[]
  getStored<K extends Kind>(kind: K, id: string): Stored<K> | undefined
  /** Reads history a little at a time, after which listing it is quick. */
  readAll(): Steps
  /** Finishes a migration, purges, and moves what is no longer open out of a launch's way. */
  tidy(): Steps
  /**
   * Writes without stamping: for merged records and for fields that stay on the device. It repairs
   * a damaged record, whose bytes are kept under another key.
   */
  putVerbatim<K extends Kind>(kind: K, stored: Stored<K>): void
  /** Runs several writes and tells listeners once. It is not a transaction. */
  batch<T>(writes: () => T): T
  /** Runs writes of which all land or none, and returns what they changed. */
  transaction(writes: () => void): Change[]
  subscribe(listener: (changes: Change[]) => void): () => void
  /** How many stored values are damaged or in a newer format, of those read so far. */
  unreadableCount(): number
}
