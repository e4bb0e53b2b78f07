export type CloudEvent =
  /** Another device wrote. */
  | 'changed'
  /** The first download arrived, and writes made before it may have been thrown away. */
  | 'firstDownload'
  /** The user signed in, signed out or switched accounts. */
  | 'accountChanged'
  /** The server turned down a write that the device had accepted. */
  | 'overQuota'

/** The device's copy of a key-value store that the system carries between devices, in its own time. */
export interface CloudStore {
  /** How many bytes its keys and values may take together. */
  readonly quota: number
  isSignedIn(): Promise<boolean>
  readAll(): Promise<Record<string, string>>
  write(key: string, value: string): Promise<'written' | 'overQuota'>
  remove(key: string): Promise<void>
  subscribe(listener: (event: CloudEvent) => void): () => void
}
