import { deviceLocale } from '@/lib/locale'
import { newId } from '@/lib/newId'
import { speech } from '@/lib/voice/speech'
import { currentReader } from '@/stores/captureCommands'
import type { Draft } from '@thoughts/core/capture/draft'
import {
  startDictation,
  type Dictation,
  type Microphone,
} from '@thoughts/core/capture/voice/dictation'
import { withPhrases } from '@thoughts/core/capture/voice/exactWords'
import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { AppState } from 'react-native'

interface Handlers {
  /** Called for each new word, so that an interruption of any kind loses none. */
  onDraft(draft: Draft): void
  onEnd(problem: Dictation['problem']): void
}

const STARTING: Dictation = { status: 'starting', phrases: [], level: 0, problem: null }

// Its word lists are large, so it loads while the user speaks.
const loadRequests = (): Promise<typeof import('@thoughts/core/capture/voice/spoken')> =>
  import('@thoughts/core/capture/voice/spoken')

/** Listens for as long as the component is mounted, adding to `typed`, which must not change. */
export function useDictation(
  typed: Draft,
  { onDraft, onEnd }: Handlers
): Dictation & { stop(): void } {
  const [dictation, setDictation] = useState(STARTING)
  const microphone = useRef<Microphone>(null)
  const keep = useEffectEvent(onDraft)
  const end = useEffectEvent(onEnd)

  useEffect(() => {
    let last = STARTING
    let leaving = false
    // Should it fail to load, the words stay just as they were heard.
    const loading = loadRequests().catch(() => null)
    const actOn = async (phrases: string[]): Promise<void> => {
      const requests = phrases.length > 0 && (await loading)
      if (requests && !leaving) keep(requests.withSpokenRequests(typed, phrases, currentReader()))
    }
    const started = startDictation(speech, deviceLocale, state => {
      if (leaving) return
      const hasNewWords = state.phrases !== last.phrases && state.phrases.length > 0
      last = state
      setDictation(state)
      if (hasNewWords) keep(withPhrases(typed, state.phrases, newId))
      if (state.status !== 'stopped') return
      void actOn(state.phrases).finally(() => leaving || end(state.problem))
    })
    microphone.current = started
    // Android's permission prompt also sends the app to the background, before any listening.
    const background = AppState.addEventListener('change', state => {
      // Timers don't run in the background, so nothing could end a wait for the last words.
      if (state === 'background' && last.status !== 'starting') started.abort()
    })
    return () => {
      leaving = true
      background.remove()
      started.abort()
    }
  }, [typed])

  return { ...dictation, stop: () => microphone.current?.stop() }
}
