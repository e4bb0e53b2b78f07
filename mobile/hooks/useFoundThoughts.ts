import { inSlices } from '@/lib/inSlices'
import type { Thought } from '@thoughts/core/model/records'
import {
  bestFirst,
  findMatches,
  findMatchesInSteps,
  type Matches,
} from '@thoughts/core/organize/search/searchThoughts'
import { useEffect, useState } from 'react'

/** So many past thoughts are searched at the keystroke. Older ones follow, in slices. */
const RECENT = 1000

interface Older {
  past: readonly Thought[]
  query: string
  matches: Matches
}

interface Found {
  found: Thought[]
  /** False while older thoughts are still being searched. */
  complete: boolean
}

/** A thought that has just changed may be among the older matches still, in its former state. */
function withoutRepeats(thoughts: Thought[]): Thought[] {
  const seen = new Set<string>()
  return thoughts.filter(({ id }) => !seen.has(id) && seen.add(id))
}

export function useFoundThoughts(
  open: readonly Thought[],
  past: readonly Thought[],
  query: string
): Found {
  const [older, setOlder] = useState<Older>()
  const isBlank = query.trim() === ''

  useEffect(() => {
    const stale = new AbortController()
    // With nothing typed yet, this readies every thought for the first letter.
    if (isBlank) void inSlices(findMatchesInSteps(open.concat(past), ''), stale.signal)
    else if (past.length > RECENT) {
      void inSlices(findMatchesInSteps(past.slice(RECENT), query), stale.signal).then(matches =>
        setOlder({ past, query, matches })
      )
    }
    return () => stale.abort()
  }, [open, past, query, isBlank])

  const parts = [findMatches(open, query), findMatches(past.slice(0, RECENT), query)]
  if (isBlank || past.length <= RECENT) return { found: bestFirst(...parts), complete: true }
  if (older?.query !== query) return { found: bestFirst(...parts), complete: false }
  const found = bestFirst(...parts, older.matches)
  return { found: older.past === past ? found : withoutRepeats(found), complete: true }
}
