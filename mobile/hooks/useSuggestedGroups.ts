import { useSuggester } from '@/stores/suggestions'
import type { Thought } from '@thoughts/core/model/records'
import { groupSuggestions } from '@thoughts/core/organize/suggestions/suggester'
import { useEffect, useState } from 'react'

export type SuggestedGroup = ReturnType<typeof groupSuggestions>[number]

// More than anyone looks over at once; the rest are offered as these get filed.
const NEWEST = 200
const SETTLE_TIME = 150

/** Worked out a moment after the list has changed, so that no tap waits for it. */
export function useSuggestedGroups(unsorted: readonly Thought[]): SuggestedGroup[] {
  const suggester = useSuggester(state => state.suggester)
  const [groups, setGroups] = useState<SuggestedGroup[]>([])
  useEffect(() => {
    if (!suggester) return
    const timer = setTimeout(() => {
      const next = groupSuggestions(suggester, unsorted.slice(0, NEWEST))
      setGroups(known => (known.length + next.length === 0 ? known : next))
    }, SETTLE_TIME)
    return () => clearTimeout(timer)
  }, [suggester, unsorted])
  return groups
}
