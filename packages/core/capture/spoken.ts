import { LIMITS } from '../model/limits'
import type { NewId } from '../ports/context'
import { toRows, type Draft } from './draft'
import { readListItems } from './listItems'
import { fitTitle, oneLine } from './text'

/** Adds a transcript to what was typed. Phrases with pauses between them are offered as a list. */
export function withSpokenPhrases(draft: Draft, phrases: readonly string[], newId: NewId): Draft {
  const spoken = phrases.map(oneLine).filter(Boolean)
  if (spoken.length === 0) return draft
  const asOne = fitTitle([draft.title.trim(), ...spoken].join(' '), draft.note)
  const items = [
    ...readListItems(draft.title),
    ...spoken.map(text => ({ text, checked: true })),
    ...readListItems(draft.note),
  ]
  const isList = spoken.length > 1 && items.length <= LIMITS.listRows
  return { ...draft, ...asOne, source: 'voice', rows: isList ? toRows(items, newId) : null }
}
