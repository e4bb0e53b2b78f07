import { afterPaint } from '@/lib/afterPaint'
import { context } from '@/lib/context'
import type { ThoughtText } from '@thoughts/core/model/records'
import { createSuggester, type Suggester } from '@thoughts/core/organize/suggestions/suggester'
import { create } from 'zustand'
import { useRecords } from './records'

/** The model is mutable; `revision` tells readers that it has learned something. */
export const useSuggester = create<{ suggester: Suggester | null; revision: number }>(() => ({
  suggester: null,
  revision: 0,
}))

export function startSuggesting(): () => void {
  const suggester = createSuggester(useRecords.getState())
  useSuggester.setState({ suggester })
  return context.repository.subscribe(changes =>
    // Learning, and every visible row asking again, can follow the frame that answers the tap.
    afterPaint(() => {
      suggester.apply(changes)
      useSuggester.setState(({ revision }) => ({ revision: revision + 1 }))
    })
  )
}

export function useSuggestedBoardId(text: ThoughtText | null): string | null {
  return useSuggester(({ suggester }) => (text && suggester?.suggest(text)) ?? null)
}
