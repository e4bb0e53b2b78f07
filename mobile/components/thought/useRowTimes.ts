import { afterPaint } from '@/lib/afterPaint'
import { crashLogger } from '@/lib/crash/crashLogger'
import { inSlices } from '@/lib/inSlices'
import type { Thought } from '@thoughts/core/model/records'
import { startTransition, useEffect, useState, type ReactElement } from 'react'

type Chips = ReactElement | null

/** Kept, so that a row that scrolls back into view has its full height at once. */
const known = new WeakMap<Thought, Chips>()
const waiting = new Map<(chips: Chips) => void, Thought>()
let isReading = false

function* answerWaiting(read: (thought: Thought) => Chips): Generator<void, void> {
  for (const [show, thought] of waiting) {
    waiting.delete(show)
    if (!known.has(thought)) known.set(thought, read(thought))
    startTransition(() => show(known.get(thought)!))
    yield
  }
  isReading = false
}

function readSoon(): void {
  if (isReading) return
  isReading = true
  afterPaint(() =>
    import('./RowTimes')
      .then(({ rowTimesOf }) => inSlices(answerWaiting(rowTimesOf)))
      .catch(error => {
        // The next row tries again.
        isReading = false
        crashLogger.record(error)
      })
  )
}

/** The time rules load and run after the rows are on screen, and only a row with a time is redrawn. */
export function useRowTimes(thought: Thought): Chips {
  const [chips, setChips] = useState(known.get(thought) ?? null)
  useEffect(() => {
    waiting.set(setChips, thought)
    readSoon()
    return () => void waiting.delete(setChips)
  }, [thought])
  return chips
}
