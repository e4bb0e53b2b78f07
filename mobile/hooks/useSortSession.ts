import { context } from '@/lib/context'
import { t } from '@/lib/i18n'
import { dismissNotice, notify, tryWrite } from '@/stores/notice'
import { useRecords } from '@/stores/records'
import { carryOut, type Command } from '@/stores/thoughtCommands'
import { shelve } from '@thoughts/core/organize/listing'
import {
  admit,
  NEW_SESSION,
  sortProgress,
  stepBack,
  withStep,
  type SortProgress,
  type SortSession,
} from '@thoughts/core/organize/sorting'
import { useEffect, useState } from 'react'
import { createStore, useStore } from 'zustand'

interface SortControls {
  /** Ignored unless `id` is the thought in front, so that a late tap never hits the next one. */
  step(id: string, command: Command | 'skip'): void
  back(): void
}

function createSession(): SortControls & { store: typeof store; refresh(): void } {
  let session: SortSession = NEW_SESSION
  const look = (): SortProgress => {
    const records = useRecords.getState()
    const unsorted = shelve(records, null, records.now).current
    session = admit(session, unsorted)
    return sortProgress(session, unsorted)
  }
  const store = createStore(look)
  // The session's own writes refresh once, when their step has been recorded.
  let writing = false
  const refresh = (): void => void (writing || store.setState(look()))
  const advance = (next: () => SortSession): void => {
    writing = true
    session = tryWrite(next) ?? session
    writing = false
    refresh()
  }

  const back = (): void => {
    dismissNotice()
    advance(() => stepBack(context, session))
  }
  const step: SortControls['step'] = (id, command) => {
    if (store.getState().thought?.id !== id) return
    advance(() => {
      if (command === 'skip') {
        dismissNotice()
        return withStep(session, id, [])
      }
      const [reversals, text] = carryOut(command, [id])
      notify(text, { action: { label: t('common.undo'), run: back } })
      return withStep(session, id, reversals)
    })
  }
  return { store, refresh, step, back }
}

export function useSortSession(): [SortProgress, SortControls] {
  const [sorting] = useState(createSession)
  useEffect(() => useRecords.subscribe(sorting.refresh), [sorting])
  return [useStore(sorting.store), sorting]
}
