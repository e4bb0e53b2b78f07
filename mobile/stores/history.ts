import { context } from '@/lib/context'
import { inSlices } from '@/lib/inSlices'
import { historySteps, updateHistory, type History } from '@thoughts/core/storage/history'
import { useEffect } from 'react'
import { create } from 'zustand'
import { useRecords } from './records'

const useLoaded = create<{ history?: History }>(() => ({}))
let loading: Promise<void> | undefined

async function load(): Promise<void> {
  const { repository } = context
  useLoaded.setState({ history: await inSlices(historySteps(repository)) })
  useRecords.setState({ unreadable: repository.unreadableCount() })
  repository.subscribe(changes =>
    useLoaded.setState(({ history }) => ({ history: updateHistory(history!, changes, repository) }))
  )
}

/** Reads finished and deleted thoughts, once. From then on they follow every write. */
export async function loadHistory(): Promise<History> {
  await (loading ??= load())
  return useLoaded.getState().history!
}

/** Undefined until it is wanted and has been read. */
export function useHistory(wanted: boolean): History | undefined {
  useEffect(() => {
    if (wanted) void loadHistory()
  }, [wanted])
  return useLoaded(({ history }) => (wanted ? history : undefined))
}
