import { STARTER_NAMES } from '@/stores/boardCommands'
import { groupThoughts } from '@thoughts/core/organize/listing'
import { groupForFiling, type FilingGroup } from '@thoughts/core/organize/suggestions/filing'
import { useState } from 'react'
import { useSuggestedTargets } from './useSuggestedTargets'
import { useVisibleRecords } from './useVisibleRecords'

interface FilingReview {
  /** Undefined until the suggestions are known. */
  groups: FilingGroup[] | undefined
  /** The thoughts that the user has unticked. */
  left: ReadonlySet<string>
  unsortedCount: number
  toggle(id: string): void
  move(id: string, boardId: string): void
}

const without = (ids: ReadonlySet<string>, id: string): Set<string> =>
  new Set([...ids].filter(other => other !== id))

/** The suggestions as they were on opening, so that nothing is filed unseen, with corrections. */
export function useFilingReview(): FilingReview {
  const records = useVisibleRecords()
  const unsorted = groupThoughts(records, null, records.now).current
  const suggested = useSuggestedTargets(unsorted, false)
  const [moved, setMoved] = useState<ReadonlyMap<string, string>>(new Map())
  const [left, setLeft] = useState<ReadonlySet<string>>(new Set())
  const targetOf = (id: string): string | undefined => moved.get(id) ?? suggested?.get(id)
  const isKnown = suggested !== undefined || unsorted.length === 0
  return {
    groups: isKnown ? groupForFiling(unsorted, targetOf, records.boards, STARTER_NAMES) : undefined,
    left,
    unsortedCount: unsorted.length,
    toggle: id => setLeft(ids => (ids.has(id) ? without(ids, id) : new Set(ids).add(id))),
    move(id, boardId) {
      setMoved(targets => new Map(targets).set(id, boardId))
      setLeft(ids => without(ids, id))
    },
  }
}
