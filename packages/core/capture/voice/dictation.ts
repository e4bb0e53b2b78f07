import type { Speech, SpeechEvent, SpeechProblem } from '../../ports/speech'
import { hear, NOTHING_HEARD } from './transcript'

export interface Dictation {
  status: 'starting' | 'listening' | 'stopped'
  /** The finished ones, then the one in progress. */
  phrases: string[]
  /** From 0 to 1. */
  level: number
  problem: SpeechProblem | null
}

/** Long enough to look in the fridge. */
const SILENCE_MS = 15_000
/** Android answers "busy" to a start that comes straight after an end. */
const RESTART_MS = 200
const SHORT_RUN_MS = 1000
const MAX_SHORT_RUNS = 3

/**
 * Listens until stopped, a problem or a long silence, restarting a recognizer that ends by itself.
 * `onChange` gets the first state at once, and `stopped` exactly once, whatever the cause.
 */
export function startDictation(
  speech: Speech,
  locale: string,
  onChange: (state: Dictation) => void
): { stop(): Dictation } {
  let state: Dictation = { status: 'starting', phrases: [], level: 0, problem: null }
  let silenceTimer: ReturnType<typeof setTimeout> | undefined
  let restartTimer: ReturnType<typeof setTimeout> | undefined
  let shortRuns = 0

  function update(change: Partial<Dictation>): void {
    state = { ...state, ...change }
    onChange(state)
  }

  function finish(problem: SpeechProblem | null): Dictation {
    if (state.status === 'stopped') return state
    clearTimeout(silenceTimer)
    clearTimeout(restartTimer)
    speech.stop()
    update({ status: 'stopped', level: 0, problem })
    return state
  }

  function awaitWords(): void {
    clearTimeout(silenceTimer)
    silenceTimer = setTimeout(() => finish(state.phrases.length ? null : 'silence'), SILENCE_MS)
  }

  function listen(): void {
    const earlier = state.phrases
    const startedAt = Date.now()
    let transcript = NOTHING_HEARD

    function onEnd(problem: SpeechProblem | null): void {
      const wasShort = !transcript.phrases.length && Date.now() - startedAt < SHORT_RUN_MS
      shortRuns = wasShort ? shortRuns + 1 : 0
      if ((problem && problem !== 'silence') || shortRuns >= MAX_SHORT_RUNS) {
        finish(problem ?? 'failed')
      } else {
        restartTimer = setTimeout(listen, RESTART_MS)
        update({ level: 0 })
      }
    }

    speech.start(locale, (event: SpeechEvent) => {
      if (state.status === 'stopped') return
      if (event.type === 'end') onEnd(event.problem)
      else if (event.type === 'level') update({ level: event.level })
      else if (event.type === 'transcript') {
        const { changedAt } = transcript
        transcript = hear(transcript, event.text, event.isFinal, Date.now())
        if (transcript.changedAt !== changedAt || state.status === 'starting') awaitWords()
        update({ status: 'listening', phrases: [...earlier, ...transcript.phrases] })
      } else if (state.status === 'starting') {
        // Not sooner: the permission prompt may stay open for any time.
        awaitWords()
        update({ status: 'listening' })
      }
    })
  }

  onChange(state)
  listen()
  return { stop: () => finish(null) }
}
