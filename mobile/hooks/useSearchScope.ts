import { useHistory } from '@/stores/history'
import { useBeforeTicking } from '@/stores/ticking'
import type { Thought } from '@thoughts/core/model/records'
import { comingUp, withLinks, type Collection } from '@thoughts/core/organize/search/collections'
import { useVisibleRecords } from './useVisibleRecords'

interface SearchScope {
  open: readonly Thought[]
  /** Finished or deleted, latest first. */
  past: readonly Thought[]
  /** False until the past thoughts have been read. */
  loaded: boolean
}

const NONE: readonly Thought[] = []

/** The thoughts of one collection, or all that aren't deleted. */
export function useSearchScope(collection: Collection | undefined): SearchScope {
  const records = useVisibleRecords()
  const history = useHistory(collection !== 'comingUp')
  const [thoughts, finished] = useBeforeTicking(records.thoughts, history?.finished ?? NONE)
  const loaded = history !== undefined
  switch (collection) {
    case 'comingUp':
      return { open: comingUp(thoughts, records.reminders, records.now), past: NONE, loaded: true }
    case 'links':
      return { open: withLinks(thoughts), past: withLinks(finished), loaded }
    case 'finished':
      return { open: NONE, past: finished, loaded }
    case 'deleted':
      return { open: NONE, past: history?.deleted ?? NONE, loaded }
    default:
      return { open: thoughts, past: finished, loaded }
  }
}
