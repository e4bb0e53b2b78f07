export type SpeechProblem =
  'denied' | 'dictationOff' | 'silence' | 'network' | 'interrupted' | 'failed'

export type SpeechEvent =
  | { type: 'listening' }
  /** An interim transcript replaces the one before it; a final one closes the utterance. */
  | { type: 'transcript'; text: string; isFinal: boolean }
  /** From 0 to 1. */
  | { type: 'level'; level: number }
  /** The recognizer gave up by itself and has released the microphone. Nothing follows. */
  | { type: 'end'; problem: SpeechProblem | null }

export interface Speech {
  isSupported(locale: string): Promise<boolean>
  /** Asks for permission, then listens. Never throws: a failure arrives as an `end` event. */
  start(locale: string, onEvent: (event: SpeechEvent) => void): void
  /** Releases the microphone, even while still starting. No event follows. */
  stop(): void
}
