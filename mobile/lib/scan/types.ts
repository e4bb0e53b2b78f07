export interface Photos {
  /**
   * Makes a scaled-down, upright copy that outlives a restart, and returns a short uri to store. The
   * source is left for the caller to discard. Rejects with a `ScanProblem`.
   */
  keep(uri: string): Promise<string>
  /** What `<Image>` can show for a kept uri, or null if the copy is gone. */
  resolve(uri: string): Promise<string | null>
  /** Deletes a camera shot, or the picker's or a share's copy, and nothing else. Never throws. */
  discard(uri: string): void
  /** Deletes a kept copy. */
  remove(uri: string): Promise<void>
}

export type WatchImages = (onImages: (uris: string[]) => void) => () => void

export type RequestCamera = () => Promise<'granted' | 'denied' | 'missing'>
