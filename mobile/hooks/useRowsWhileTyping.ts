import type { Thought } from '@thoughts/core/model/records'
import { useEffect, useState } from 'react'

/** About as many as a keyboard leaves in view. */
const NEW_ROWS = 5
/** More than a list keeps drawn. */
const REMEMBERED = 50
const PAUSE = 250

/**
 * How many results to draw. Making rows is most of a keystroke's work, so it gets only the first
 * few that are new, and the others follow when the typing pauses.
 */
export function useRowsWhileTyping(results: readonly Thought[], query: string): number {
  const [drawn, setDrawn] = useState({ query, results: results.slice(0, REMEMBERED) })
  const isBehind = drawn.query !== query
  useEffect(() => {
    if (!isBehind) return
    const pause = setTimeout(setDrawn, PAUSE, { query, results: results.slice(0, REMEMBERED) })
    return () => clearTimeout(pause)
  }, [isBehind, query, results])
  if (!isBehind) return Infinity
  let room = NEW_ROWS
  const end = results.findIndex(thought => !drawn.results.includes(thought) && room-- === 0)
  return end < 0 ? Infinity : end
}
