import { LIMITS } from '../model/limits'
import { UserError } from '../model/userError'
import type { NewId } from '../ports/context'
import { requireWithinInputLimit, toRows, type ReviewRow } from './draft'
import { readListItems } from './text/listItems'
import { oneLine, tidy } from './text/plainText'

type Rows = readonly ReviewRow[]

export function withinRowLimit(rows: ReviewRow[]): ReviewRow[] {
  if (rows.length > LIMITS.listRows) throw new UserError('tooManyRows', rows.length)
  return rows
}

export function rowsToSave(rows: Rows): ReviewRow[] {
  return rows.filter(row => row.checked && row.text.trim() !== '')
}

/** Several lines pasted into a row become rows of their own. */
export function editRow(rows: Rows, id: string, text: string, newId: NewId): ReviewRow[] {
  requireWithinInputLimit(text)
  const clean = tidy(text)
  const pasted = clean.includes('\n') ? readListItems(clean) : null
  const edited = (row: ReviewRow): ReviewRow[] =>
    pasted
      ? [{ ...row, text: pasted[0]?.text ?? '' }, ...toRows(pasted.slice(1), newId)]
      : [{ ...row, text: clean }]
  return withinRowLimit(rows.flatMap(row => (row.id === id ? edited(row) : row)))
}

export function toggleRow(rows: Rows, id: string): ReviewRow[] {
  return rows.map(row => (row.id === id ? { ...row, checked: !row.checked } : row))
}

export function deleteRow(rows: Rows, id: string): ReviewRow[] {
  return rows.filter(row => row.id !== id)
}

export function joinWithRowAbove(rows: Rows, id: string): ReviewRow[] {
  const index = rows.findIndex(row => row.id === id)
  const [above, row] = [rows[index - 1], rows[index]]
  if (!above || !row) return [...rows]
  const text = oneLine(`${above.text} ${row.text}`)
  const scan = (above.scan ?? row.scan) && [...(above.scan ?? []), ...(row.scan ?? [])]
  const joined = { ...row, ...above, text, scan, checked: above.checked || row.checked }
  return [...rows.slice(0, index - 1), joined, ...rows.slice(index + 1)]
}

export function addRow(rows: Rows, id: string): ReviewRow[] {
  return withinRowLimit([...rows, { id, text: '', checked: true }])
}
