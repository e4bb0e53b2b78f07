import { afterPaint } from '@/lib/afterPaint'
import { context } from '@/lib/context'
import { crashLogger } from '@/lib/crash/crashLogger'
import { inSlices } from '@/lib/inSlices'
import type { ThoughtText } from '@thoughts/core/model/records'
import { inGroups } from '@thoughts/core/model/steps'
import type { NamedBoard, Suggester } from '@thoughts/core/organize/suggestions/suggester'
import { useEffect, useSyncExternalStore } from 'react'
import { create } from 'zustand'
import { offeredStarters, STARTER_NAMES } from './boardCommands'
import { loadHistory } from './history'
import { useRecords } from './records'

/** The model is mutable; `revision` tells readers that it has learned something. */
export const useSuggester = create<{ suggester: Suggester | null; revision: number }>(() => ({
  suggester: null,
  revision: 0,
}))

/** Until the user has a Board of their own naming, the starters stand too, under their names. */
function boardsToSuggest(): NamedBoard[] {
  const { boards } = useRecords.getState()
  const starters = offeredStarters(boards)
  const onlyStarters = boards.size + starters.length === STARTER_NAMES.length
  return [...boards.values(), ...(onlyStarters ? starters.map(name => ({ id: name, name })) : [])]
}

let learner: Suggester | undefined
let started = false
// One at a time and in order, so that an old state of a thought never replaces a newer one.
let lessons = Promise.resolve()

function learn(thoughts: Parameters<Suggester['learn']>[0]): void {
  const suggester = learner
  if (!suggester) return
  lessons = lessons
    .then(async () => {
      // The frame that answers the user comes first.
      await new Promise<void>(afterPaint)
      suggester.setBoards(boardsToSuggest())
      await inSlices(suggester.learn(thoughts))
      const { revision } = suggester
      if (revision !== useSuggester.getState().revision)
        useSuggester.setState({ suggester, revision })
    })
    .catch(crashLogger.record)
}

async function load(): Promise<void> {
  if (!learner) {
    const { prepareSuggester } = await import('@thoughts/core/organize/suggestions/suggester')
    learner = await inSlices(prepareSuggester())
    learn(useRecords.getState().thoughts)
    await lessons
  }
  const finishedIn = [...useRecords.getState().finishedCounts.keys()]
  if (finishedIn.some(boardId => boardId !== null)) learn((await loadHistory()).finished)
}

/** Nothing is loaded or learned until a screen first wants a suggestion. */
export function useSuggestionsWanted(wanted: boolean): void {
  useEffect(() => {
    if (!wanted || started) return
    started = true
    afterPaint(() =>
      load().catch(error => {
        // Such as a browser that went offline before it had the words. The next screen tries again.
        started = false
        crashLogger.record(error)
      })
    )
  }, [wanted])
}

export function startSuggesting(): () => void {
  return context.repository.subscribe(changes =>
    learn(changes.filter(change => change.kind === 'thought'))
  )
}

const READERS_PER_TASK = 4
const readers = new Set<() => void>()

function addReader(reader: () => void): () => void {
  readers.add(reader)
  return () => readers.delete(reader)
}

// A few at a time: drawing a screenful of chips at once would hold up a tap on a slow phone.
useSuggester.subscribe(() => {
  for (const group of inGroups([...readers], READERS_PER_TASK))
    setTimeout(() => group.forEach(reader => readers.has(reader) && reader()), 0)
})

/** A Board's id, or the name of a starter Board that isn't made yet. */
export function useSuggestedBoardId(text: ThoughtText | null): string | null {
  useSuggestionsWanted(text !== null)
  return useSyncExternalStore(
    addReader,
    () => (text && useSuggester.getState().suggester?.suggest(text)) ?? null
  )
}
