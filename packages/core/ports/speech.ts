export type SpeechProblem =
  'denied' | 'dictationOff' | 'language' | 'silence' | 'network' | 'interrupted' | 'failed'

export type SpeechEvent =
  | { type: 'listening' }
  /** An interim transcript replaces the one before it; a final one closes the utterance. */
  | { type: 'transcript'; text: string; isFinal: boolean }
  /** From 0 to 1. */
  | { type: 'level'; level: number }
  /** The recognizer is done and has released the microphone. Nothing follows. */
  | { type: 'end'; problem: SpeechProblem | null }

export interface Speech {
  isSupported(locale: string): Promise<boolean>
  /** Asks for permission, then listens. A failure may be thrown, or arrive as an `end` event. */
  start(locale: string, onEvent: (event: SpeechEvent) => void): void
  /** Asks for the words that were said but not yet reported. `end` should follow, and may not. */
  stop(): void
  /** Releases the microphone, even while still starting. No event follows. */
  abort(): void
}
