import { afterPaint } from '@/lib/afterPaint'
import { inSlices } from '@/lib/inSlices'
import { useSuggester, useSuggestionsWanted } from '@/stores/suggestions'
import type { Thought } from '@thoughts/core/model/records'
import { useIsFocused } from 'expo-router'
import { useEffect, useState } from 'react'

/**
 * By thought, the Board id or starter name suggested for it; undefined until first known.
 * It is worked out in slices after a change, so for a moment it may describe the list before.
 */
export function useSuggestedTargets(
  unsorted: readonly Thought[],
  follow = true
): ReadonlyMap<string, string> | undefined {
  useSuggestionsWanted(unsorted.length > 0)
  const { suggester, revision } = useSuggester()
  const [targets, setTargets] = useState<ReadonlyMap<string, string>>()
  const resting = !useIsFocused() || (!follow && targets !== undefined)
  useEffect(() => {
    if (!suggester || resting) return
    const stale = new AbortController()
    // Not before the frame that shows the change.
    afterPaint(() => void inSlices(suggester.suggestAll(unsorted), stale.signal).then(setTargets))
    return () => stale.abort()
  }, [suggester, revision, unsorted, resting])
  return targets
}
