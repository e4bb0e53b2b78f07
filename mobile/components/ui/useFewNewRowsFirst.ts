import { useDeferredValue } from 'react'
import type { ListItem } from './rowLayout'

const NEW_ROWS = 4
const NONE: readonly never[] = []

let isLaunching = true

/** The first screen is drawn whole, since no tap is waiting for it. */
export function endLaunch(): void {
  isLaunching = false
}

/**
 * Making rows is most of the work of opening or filling a list. So the frame that answers a tap
 * gets the first few new ones, and the rest follow straight after it.
 */
export function useFewNewRowsFirst<T extends ListItem>(items: readonly T[]): readonly T[] {
  const drawn = useDeferredValue(items, isLaunching ? undefined : NONE)
  if (drawn === items) return items
  const ids = new Set(drawn.map(({ id }) => id))
  const later = new Set(items.filter(({ id }) => !ids.has(id)).slice(NEW_ROWS))
  return later.size === 0 ? items : items.filter(item => !later.has(item))
}
