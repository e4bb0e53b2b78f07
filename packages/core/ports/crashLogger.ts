export interface CrashLogger {
  /** Never throws, and never passes on an error's message, which can hold a thought's text. */
  record(error: unknown): void
}
