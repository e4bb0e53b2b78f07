import { newId } from '@/lib/newId'
import { deviceLocale } from '@/lib/locale'
import { speech } from '@/lib/voice/speech'
import { startDictation, type Dictation } from '@thoughts/core/capture/voice/dictation'
import type { Draft } from '@thoughts/core/capture/draft'
import { withSpokenPhrases } from '@thoughts/core/capture/voice/spoken'
import { useEffect, useEffectEvent, useState } from 'react'
import { AppState } from 'react-native'

interface Handlers {
  /** Called for each new word, so that an interruption of any kind loses none. */
  onDraft(draft: Draft): void
  onEnd(problem: Dictation['problem']): void
}

/** Listens for as long as the component is mounted, adding to the draft as it was at the start. */
export function useDictation(draft: Draft, { onDraft, onEnd }: Handlers): Dictation {
  const [typed] = useState(draft)
  const [dictation, setDictation] = useState<Dictation>({
    status: 'starting',
    phrases: [],
    level: 0,
    problem: null,
  })
  const keep = useEffectEvent((phrases: string[]) =>
    onDraft(withSpokenPhrases(typed, phrases, newId))
  )
  const end = useEffectEvent(onEnd)

  useEffect(() => {
    let kept: string[] | undefined
    let leaving = false
    let listening = false
    const session = startDictation(speech, deviceLocale, state => {
      if (leaving) return
      listening = state.status === 'listening'
      setDictation(state)
      if (state.phrases !== kept && state.phrases.length > 0) keep((kept = state.phrases))
      if (state.status === 'stopped') end(state.problem)
    })
    // Android's permission prompt also sends the app to the background, before any listening.
    const background = AppState.addEventListener('change', state => {
      if (state === 'background' && listening) session.stop()
    })
    return () => {
      leaving = true
      background.remove()
      session.stop()
    }
  }, [])

  return dictation
}
