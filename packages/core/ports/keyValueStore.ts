export interface KeyValueStore {
  keys(): string[]
  get(key: string): string | undefined
  /** Throws a `UserError` when the value could not be kept. */
  set(key: string, value: string): void
  remove(key: string): void
  /** Writes made elsewhere, such as in another browser tab. `null` means any key may differ. */
  onOutsideChange(listener: (key: string | null) => void): () => void
}
