import { writeChecklist } from '../organize/checklist'
import type { Draft, ReviewRow } from './draft'
import { rowsToSave } from './review'
import { openLetter } from './text/courtesies'
import { linesOf } from './text/lines'
import { comparable, cutAt, joinLines, oneLine } from './text/plainText'
import { isList } from './text/prose'

type Text = Pick<Draft, 'title' | 'note'>

const wordsOf = ({ text, link = '' }: ReviewRow): string => oneLine(`${text} ${link}`)

/** The text as it was before it was cut into rows, with whatever was changed in them since. */
function asProse({ title, note, message, listNote = '' }: Draft, rows: readonly ReviewRow[]): Text {
  const lines = rowsToSave(rows).map(wordsOf)
  const before = comparable(title + note)
  if (message) {
    const added = rowsToSave(rows).filter(row => !before.includes(comparable(row.text)))
    return { title, note: joinLines(note, ...added.map(wordsOf)) }
  }
  if (comparable(lines.join('') + listNote) === before) return { title, note }
  return { title: lines[0] ?? '', note: joinLines(...lines.slice(1), listNote) }
}

/** What a message says around its list. */
function aroundList(message: string): string {
  const lines = linesOf(message)
  const letter = openLetter(lines)
  if (!isList(letter)) return message
  const inBody = new Map(letter.body.map(({ index, text }) => [index, text]))
  return joinLines(...lines.map(({ index, text }) => text.replace(inBody.get(index) ?? '', '')))
}

const [NAMED_IN_TITLE, SHORT_TITLE] = [3, 60]

/** "milk, eggs, bread…", for a list without a heading. */
function titleOfItems(items: readonly ReviewRow[]): string {
  const first = items.slice(0, NAMED_IN_TITLE).map(({ text }) => oneLine(text))
  const [title, rest] = cutAt(first.join(', '), SHORT_TITLE)
  return rest || items.length > first.length ? `${title.replace(/,$/, '')}…` : title
}

/** Lines that can be ticked. Rows that the user unticked stay out. */
function asChecklist({ message, listNote = '' }: Draft, all: readonly ReviewRow[]): Text {
  const rows = all.filter(row => (row.checked || row.kind) && row.text.trim())
  const isHeading = (row?: ReviewRow): boolean => row?.kind === 'heading' && !row.checked
  // The first of several sections is not the title of them all.
  const hasTitle = isHeading(rows[0]) && (isHeading(rows[1]) || rows.filter(isHeading).length === 1)
  const lines = rows
    .slice(hasTitle ? 1 : 0)
    .map(row =>
      isHeading(row) ? row.text : writeChecklist([{ text: wordsOf(row), ticked: !row.checked }])
    )
  return {
    title: hasTitle
      ? rows[0]!.text.replace(/\s?[:：]$/, '')
      : titleOfItems(rows.filter(row => !isHeading(row))),
    note: joinLines(...lines, message ? aroundList(message) : '', listNote),
  }
}

/** Leaves the review with one thought, which takes the soonest of the rows' reminders. */
export function keepAsOne(draft: Draft): Draft {
  const { rows, isProse, message, listNote, ...rest } = draft
  if (!rows) return draft
  const { title, note } = isProse ? asProse(draft, rows) : asChecklist(draft, rows)
  const kept = rowsToSave(rows)
  const [remindAt = null] = [draft, ...kept].flatMap(each => each.remindAt ?? []).sort()
  const boards = new Set(kept.map(row => (row.boardId === undefined ? draft.boardId : row.boardId)))
  const [boardId = draft.boardId] = boards.size === 1 ? boards : []
  const rowNotes = kept.flatMap(row => row.note ?? [])
  return { ...rest, title, note: joinLines(note, ...rowNotes), remindAt, boardId, rows: null }
}
