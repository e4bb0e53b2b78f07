import type { Board, Thought } from '../model/records'
import type { NewId } from '../ports/context'
import { readListItem, type ListItem } from './text/listItems'

/** What text is read against, however it was captured. */
export interface Reader {
  newId: NewId
  now: number
  locale: string
  boards: ReadonlyMap<string, Board>
  /** The open thoughts. */
  thoughts: readonly Thought[]
}

/** Lines that are known to be a list, as rows to review. */
export function readList(lines: readonly string[], _reader: Reader): ListItem[] {
  return lines.flatMap((text, line) => {
    const item = readListItem(text)
    return item ? { ...item, line } : []
  })
}
