import { context } from '@/lib/context'
import { affectsHistory, readHistory, type History } from '@thoughts/core/storage/history'
import { useEffect } from 'react'
import { create } from 'zustand'

const useLoaded = create<{ history?: History }>(() => ({}))

context.repository.subscribe(changes => {
  if (useLoaded.getState().history && changes.some(affectsHistory))
    useLoaded.setState({ history: readHistory(context.repository) })
})

/** Reads finished and deleted thoughts, once. From then on they follow every write. */
export async function loadHistory(): Promise<History> {
  const history = useLoaded.getState().history ?? readHistory(context.repository)
  useLoaded.setState({ history })
  return history
}

/** Undefined until it is wanted and has been read. */
export function useHistory(wanted: boolean): History | undefined {
  useEffect(() => {
    if (wanted) void loadHistory()
  }, [wanted])
  return useLoaded(({ history }) => (wanted ? history : undefined))
}
