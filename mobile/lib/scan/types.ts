export interface Photos {
  /** Choose photo. Null if the user backs out. Rejects with a `ScanProblem`. */
  choose(): Promise<string | null>
  /**
   * Makes a modest, upright copy that outlives a restart, and returns a short uri to store. The
   * source is left for the caller to discard. Rejects with a `ScanProblem`.
   */
  keep(uri: string): Promise<string>
  /** What `<Image>` can show for a kept uri, or null if the copy is gone. */
  resolve(uri: string): Promise<string | null>
  /** Deletes a camera shot, the picker's copy or a kept copy, and nothing else. Never throws. */
  discard(uri: string): void
}

export type RequestCamera = () => Promise<'granted' | 'denied' | 'missing'>
