import { context } from '@/lib/context'
import { t } from '@/lib/i18n'
import { dismissNotice, notify, tryWrite } from '@/stores/notice'
import { useRecords } from '@/stores/records'
import { carryOut, type Command } from '@/stores/thoughtCommands'
import { groupThoughts } from '@thoughts/core/organize/listing'
import {
  lookAhead,
  NEW_SESSION,
  stepBack,
  withStep,
  type SortProgress,
  type SortSession,
} from '@thoughts/core/organize/sorting'
import { useEffect, useState } from 'react'
import { createStore, useStore } from 'zustand'

export interface SortControls {
  /** Called as a finger comes down. If that thought goes before it lifts, the tap is dropped. */
  aim(): void
  step(command: Command | 'skip'): void
  back(): void
}

function createSession(): SortControls & { store: typeof store; refresh(): void } {
  let session: SortSession = NEW_SESSION
  let aimedAt: string | undefined
  const look = (): SortProgress => {
    const records = useRecords.getState()
    const [next, progress] = lookAhead(session, groupThoughts(records, null, records.now).current)
    session = next
    return progress
  }
  const store = createStore(look)
  // The session's own writes refresh once, when their step has been recorded.
  let writing = false
  const refresh = (): void => void (writing || store.setState(look()))
  const advance = (next: () => SortSession): void => {
    writing = true
    aimedAt = undefined
    session = tryWrite(next) ?? session
    writing = false
    refresh()
  }

  const back = (): void => {
    dismissNotice()
    advance(() => stepBack(context, session))
  }
  const aim = (): void => void (aimedAt = store.getState().thought?.id)
  const step: SortControls['step'] = command => {
    const id = store.getState().thought?.id
    const missed = aimedAt !== undefined && aimedAt !== id
    aimedAt = undefined
    if (id === undefined || missed) return
    advance(() => {
      if (command === 'skip') {
        dismissNotice()
        return withStep(session, id, [])
      }
      const [undo, text] = carryOut(command, [id])
      notify(text, { action: { label: t('common.undo'), run: back } })
      return withStep(session, id, undo)
    })
  }
  return { store, refresh, aim, step, back }
}

export function useSortSession(): [SortProgress, SortControls] {
  const [sorting] = useState(createSession)
  useEffect(() => useRecords.subscribe(sorting.refresh), [sorting])
  return [useStore(sorting.store), sorting]
}
