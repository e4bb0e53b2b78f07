import { dismissNotice, runUndo } from '@/stores/notice'
import { useRecords } from '@/stores/records'
import { runCommand, type Command } from '@/stores/thoughtCommands'
import { groupThoughts } from '@thoughts/core/organize/listing'
import {
  NEW_SESSION,
  sortProgress,
  sortReducer,
  type SortProgress,
} from '@thoughts/core/organize/sorting'
import { useReducer } from 'react'

type Decision =
  { type: 'skip' } | { type: 'done' | 'notNow' | 'delete' } | (Command & { type: 'move' })

export interface SortControls {
  step(decision: Decision): void
  back(): void
}

export function useSortSession(): [SortProgress, SortControls] {
  const records = useRecords()
  const [session, dispatch] = useReducer(sortReducer, NEW_SESSION)
  const progress = sortProgress(session, groupThoughts(records, null, records.now).current)
  if (progress.arrivals.length > 0) dispatch({ type: 'arrived', thoughts: progress.arrivals })

  const wentBack = (): void => dispatch({ type: 'wentBack' })
  const step: SortControls['step'] = decision => {
    const id = progress.thought?.id
    if (id === undefined) return
    dismissNotice()
    const undo = decision.type === 'skip' ? [] : runCommand(decision, [id], wentBack)
    if (undo) dispatch({ type: 'handled', step: { id, outcome: decision.type, undo } })
  }
  const back = (): void => {
    dismissNotice()
    if (runUndo(session.steps.at(-1)?.undo ?? [])) wentBack()
  }
  return [progress, { step, back }]
}
