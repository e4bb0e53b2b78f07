export interface BackupFiles {
  /** Offers the file in the share sheet, or downloads it. Rejects if it could not be written. */
  save(name: string, json: string): Promise<void>
  /** The chosen file's text, or null if none was chosen. Rejects with a `BackupProblem`. */
  pick(): Promise<string | null>
}
