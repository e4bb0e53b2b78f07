export interface RecognizeOptions {
  signal?: AbortSignal
  /** `loading` comes only where the engine has to be fetched first. */
  onStage?(stage: 'loading' | 'reading'): void
}

export interface TextRecognizer {
  /** The photo's lines in reading order, unfiltered. Rejects with a `ScanProblem`. */
  recognize(uri: string, options?: RecognizeOptions): Promise<string[]>
}

/** Carries only a reason: a recognizer's own errors name the user's files. */
export class ScanProblem extends Error {
  constructor(readonly reason: 'notPicture' | 'failed' | 'cancelled') {
    super(reason)
    this.name = 'ScanProblem'
  }
}
