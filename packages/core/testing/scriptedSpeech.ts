import type { Speech, SpeechEvent } from '../ports/speech'

export interface ScriptedSpeech extends Speech {
  holdsMicrophone: boolean
  starts: number
  stops: number
  /** Reaches the last listener even after an abort, as a late event from a recognizer might. */
  emit(event: SpeechEvent): void
  interim(text: string): void
  final(text: string): void
}

export function scriptedSpeech(locales: readonly string[] = ['en-GB']): ScriptedSpeech {
  let listener: (event: SpeechEvent) => void = () => {}
  const speech: ScriptedSpeech = {
    holdsMicrophone: false,
    starts: 0,
    stops: 0,
    isSupported: async locale => locales.includes(locale),
    start(_locale, onEvent) {
      listener = onEvent
      speech.holdsMicrophone = true
      speech.starts++
    },
    stop() {
      speech.stops++
    },
    abort() {
      speech.holdsMicrophone = false
    },
    emit(event) {
      if (event.type === 'end') speech.holdsMicrophone = false
      listener(event)
    },
    interim: text => speech.emit({ type: 'transcript', text, isFinal: false }),
    final: text => speech.emit({ type: 'transcript', text, isFinal: true }),
  }
  return speech
}
