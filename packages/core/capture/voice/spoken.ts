import { LIMITS } from '../../model/limits'
import type { NewId } from '../../ports/context'
import { toRows, type Draft } from '../draft'
import { readListItems } from '../text/listItems'
import { fitTitle, oneLine } from '../text/plainText'

/** Adds a transcript to what was typed. Phrases with pauses between them are offered as a list. */
export function withSpokenPhrases(draft: Draft, phrases: readonly string[], newId: NewId): Draft {
  const spoken = phrases.map(oneLine).filter(Boolean)
  if (spoken.length === 0) return draft
  const asOne = fitTitle([draft.title.trim(), ...spoken].join(' '), draft.note)
  const heard = spoken.map(text => ({ text, checked: true }))
  const rows = draft.rows
    ? [...draft.rows, ...toRows(heard, newId)]
    : toRows([...readListItems(draft.title), ...heard, ...readListItems(draft.note)], newId)
  const isList = draft.rows !== null || (spoken.length > 1 && rows.length <= LIMITS.listRows)
  return { ...draft, ...asOne, source: 'voice', rows: isList ? rows : null }
}
