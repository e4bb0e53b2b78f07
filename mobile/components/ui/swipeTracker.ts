import { lightHaptic } from '@/lib/haptics'
import { spendTouch } from './tapRule'

export type Side = 1 | -1

export interface SwipePhase {
  side: Side
  /** Far enough to act when the finger lifts. */
  armed: boolean
}

interface SwipedRow {
  subject: string
  /** Null once the swipe is over. */
  show(phase: SwipePhase | null): void
  act(side: Side): void
}

/** Joins an area's one gesture to the row that it began on. */
export interface SwipeTracker {
  /** A finger came down, on a row or beside them. */
  touch(row: SwipedRow | null): void
  grab(): void
  drag(side: Side, armed: boolean): void
  /** The finger lifted. The row acts once it has slid out, or as soon as another is grabbed. */
  lift(side: Side | null): void
  settle(): void
  /** The row has gone, or shows something else. */
  forget(subject: string): void
}

export function createSwipeTracker(): SwipeTracker {
  let touched: SwipedRow | null = null
  let held: SwipedRow | null = null
  let outcome: Side | null = null

  const settle = (): void => {
    const [row, side] = [held, outcome]
    held = outcome = null
    row?.show(null)
    if (side) row?.act(side)
  }
  return {
    touch: row => void (touched = row),
    grab() {
      const isCaughtAgain = !outcome && held?.subject === touched?.subject
      const next = touched?.subject === held?.subject && outcome ? null : touched
      if (!isCaughtAgain) settle()
      if (spendTouch()) held = next
    },
    drag(side, armed) {
      if (held && armed) lightHaptic()
      held?.show({ side, armed })
    },
    lift: side => void (outcome = side),
    settle,
    forget(subject) {
      if (touched?.subject === subject) touched = null
      if (held?.subject !== subject) return
      outcome = null
      settle()
    },
  }
}
