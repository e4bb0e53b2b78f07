import type { Fragment } from '../capture/scan/pageTilt'

export interface RecognizeOptions {
  signal?: AbortSignal
  /** `loading` comes only where the engine has to be fetched first. */
  onStage?(stage: 'loading' | 'reading'): void
}

export interface TextRecognizer {
  /** Starts loading, where the engine has to be fetched first. A failure shows at `recognize`. */
  prepare?(): void
  /** A kept photo's runs of text with their places, in any order. Rejects with a `ScanProblem`. */
  recognize(uri: string, options?: RecognizeOptions): Promise<Fragment[]>
}

/** Carries only a reason: a recognizer's own errors name the user's files. */
export class ScanProblem extends Error {
  constructor(readonly reason: 'notPicture' | 'unloaded' | 'failed' | 'cancelled') {
    super(reason)
    this.name = 'ScanProblem'
  }
}
