import type { Board, Thought } from '../model/records'
import type { NewId } from '../ports/context'
import type { ReviewRow } from './draft'
import { readListItem } from './text/listItems'

/** What text is read against, however it was captured. */
export interface Reader {
  newId: NewId
  now: number
  locale: string
  boards: ReadonlyMap<string, Board>
  /** The open thoughts. */
  thoughts: readonly Thought[]
}

export type ListLine = Pick<ReviewRow, 'text' | 'scan'> & { checked?: boolean }

/** Lines that are known to be a list, as rows to review. */
export function readRows(lines: readonly ListLine[], { newId }: Reader): ReviewRow[] {
  return lines.flatMap(({ text, checked = true, ...rest }) => {
    const item = readListItem(text)
    return item ? { ...rest, ...item, id: newId(), checked: checked && item.checked } : []
  })
}
