import type { Board, Thought } from '../model/records'
import type { NewId } from '../ports/context'
import { toRows, type Draft, type ReviewRow } from './draft'
import { findOpenTwin } from './openTwin'
import { datedBy } from './text/dateWords'
import { linesOf, readLines } from './text/lines'
import { itemsOf, type ListItem } from './text/listItems'
import { offerTimes } from './times/offeredTime'

/** What text is read against, however it was captured. */
export interface Reader {
  newId: NewId
  now: number
  locale: string
  boards: ReadonlyMap<string, Board>
  /** The open thoughts. */
  thoughts: readonly Thought[]
}

/** An item that is already open somewhere starts unticked. */
function rowsOf(items: readonly ListItem[], { thoughts, newId }: Reader): ReviewRow[] {
  return toRows(items, newId).map(row =>
    row.checked && findOpenTwin(thoughts, row.text) ? { ...row, checked: false } : row
  )
}

export type ListLine = Pick<ReviewRow, 'text' | 'scan'> & { checked?: boolean }

/** Lines that are known to be a list, one item to a line, as rows to review. */
export function readRows(given: readonly ListLine[], reader: Reader): ReviewRow[] {
  const lines = readLines(given.map(({ text }) => text))
  const items = itemsOf(lines, reader.boards.values()).map((item, place) => {
    const line = given[lines[place]!.index]!
    return { ...line, ...item, checked: item.checked && line.checked !== false }
  })
  return rowsOf(items, reader)
}

export function readPastedRows(text: string, reader: Reader): ReviewRow[] {
  return rowsOf(itemsOf(linesOf(text), reader.boards.values()), reader)
}

/** The words in which to look for a row's time. */
export function rowTimeWords({ text, day }: ReviewRow): string {
  return (day ? datedBy(day, text) : null) ?? text
}

/** The time that one tap would set for a text, if it names one in full. */
export function likeliestTime(
  text: string,
  { now, locale }: Pick<Reader, 'now' | 'locale'>
): string | null {
  const [offer] = offerTimes(text, { now, locale })
  return offer && !offer.needsTime ? offer.fireAt : null
}

/** Puts a draft under review. A Board that all rows name becomes the list's own. */
export function withRows(
  { chosenFor = [], ...draft }: Draft,
  items: readonly ListItem[],
  reader: Reader
): Draft {
  const earlier = new Map(chosenFor.map(row => [row.text, row]))
  const rows = rowsOf(items, reader).map(row => ({ ...row, ...earlier.get(row.text) }))
  const [named, ...others] = new Set(
    rows.filter(row => row.kind !== 'heading').map(row => row.boardId)
  )
  const isOneBoard = named && others.length === 0
  // A reminder that was already set goes to the row that names its time.
  const { remindAt } = draft
  const reminded =
    remindAt &&
    (rows.find(row => row.remindAt === remindAt) ??
      rows.find(
        row => row.checked && !row.remindAt && likeliestTime(rowTimeWords(row), reader) === remindAt
      ))
  if (reminded) reminded.remindAt = remindAt
  return {
    ...draft,
    boardId: isOneBoard ? named : draft.boardId,
    remindAt: reminded ? null : remindAt,
    rows: isOneBoard ? rows.map(({ boardId, ...row }) => row) : rows,
  }
}
