import type { Speech, SpeechProblem } from '@thoughts/core/ports/speech'
import { speechProblem } from './speechProblem'

// The browser's recognizer is used directly: the library's web module drops results that arrive
// together with a final one, and lets an old run's events reach the next.

interface BrowserRecognizer extends EventTarget {
  lang: string
  continuous: boolean
  interimResults: boolean
  start(): void
  stop(): void
  abort(): void
}

function recognizerClass(): (new () => BrowserRecognizer) | undefined {
  return Reflect.get(window, 'SpeechRecognition') ?? Reflect.get(window, 'webkitSpeechRecognition')
}

// Browsers report only whether someone is speaking. Measuring the level would take a second stream
// from the microphone, which phones' browsers won't share with the recognizer.
const SPEAKING_LEVEL = 0.6

let current: { recognizer: BrowserRecognizer; subscription: AbortController } | undefined

function abort(): void {
  current?.subscription.abort()
  current?.recognizer.abort()
  current = undefined
}

/** Chrome on Android calls every growing result final, and gives those no confidence. */
const isStillGrowing = (result: SpeechRecognitionResult): boolean =>
  result[0]?.confidence === 0 && /Android/.test(navigator.userAgent)

export const speech: Speech = {
  // Browsers don't list their languages.
  isSupported: async () => recognizerClass() !== undefined,
  start(lang, onEvent) {
    abort()
    const Recognizer = recognizerClass()
    if (!Recognizer) return onEvent({ type: 'end', problem: 'failed' })
    const recognizer = Object.assign(new Recognizer(), {
      lang,
      continuous: true,
      interimResults: true,
    })
    const subscription = new AbortController()
    current = { recognizer, subscription }
    const on = <Details>(type: string, listener: (event: Details) => void): void =>
      recognizer.addEventListener(type, listener as EventListener, { signal: subscription.signal })
    const end = (problem: SpeechProblem | null): void => {
      abort()
      onEvent({ type: 'end', problem })
    }

    let finals = 0
    on<{ results: SpeechRecognitionResultList }>('result', ({ results }) => {
      // Each event holds every result of the run: the finals, then the pieces still in progress.
      let interim = ''
      for (const result of Array.from(results).slice(finals)) {
        const text = result[0]?.transcript ?? ''
        if (result.isFinal) {
          finals++
          onEvent({ type: 'transcript', text, isFinal: !isStillGrowing(result) })
        } else interim += text
      }
      if (interim) onEvent({ type: 'transcript', text: interim, isFinal: false })
      onEvent({ type: 'level', level: interim ? SPEAKING_LEVEL : 0 })
    })
    on('start', () => onEvent({ type: 'listening' }))
    on<{ error: string }>('error', ({ error }) => end(speechProblem(error)))
    on('end', () => end(null))
    recognizer.start()
  },
  stop: () => current?.recognizer.stop(),
  abort,
}
