import { LIMITS } from '../model/limits'
import { composeText, type Draft } from './draft'
import { withRows, type Reader } from './reader'
import { openLetter } from './text/courtesies'
import { datedParts } from './text/datedParts'
import { boardFinder } from './text/headings'
import { linesOf } from './text/lines'
import { commaParts, linkParts } from './text/listedParts'
import type { ListItem } from './text/listItems'
import { comparable, joinLines } from './text/plainText'
import { fitsEveryNote, readText, type List } from './text/readText'
import { realSentences } from './text/sentences'

type Text = Pick<Draft, 'title' | 'note'>
type Parts = List & Pick<Draft, 'isProse'>

const countOf = (items: readonly ListItem[]): number => items.filter(item => item.checked).length
const bodyOf = (text: string) => openLetter(linesOf(text)).body

/** A title that was taken from the message is already in the note. */
function wholeText({ title, note }: Text): string {
  return comparable(note).includes(comparable(title)) ? note.trim() : joinLines(title, note)
}

/** The words in which to look for a thought's time: not when a message was sent, nor its sign-off. */
export function wordsNamingTimes(text: Text): string {
  if (!text.note) return text.title
  return joinLines(...bodyOf(wholeText(text).slice(0, LIMITS.note)).map(line => line.text))
}

/** Whether a title is one part or one item of the message in its note, where others have dates. */
export function isPartOfNote(
  { title, note }: Text,
  clock: Pick<Reader, 'now' | 'locale'>
): boolean {
  const body = bodyOf(note)
  const parts = datedParts(realSentences(body), clock)
  const isTitle = ({ text }: { text: string }): boolean =>
    comparable(composeText({ title: text, note: '' }).title) === comparable(title)
  return parts.length > 1 && [...parts, ...body.filter(({ mark }) => mark)].some(isTitle)
}

function underHeading(items: ListItem[], { boards }: Reader): ListItem[] {
  const boardId = items[0]?.kind && boardFinder(boards.values())(items[0].text)
  return boardId ? items.map(item => ({ ...item, boardId })) : items
}

function partsOf(text: Text, reader: Reader): Parts | null {
  const whole = wholeText(text)
  // A title over a list is its heading, and a title over a line or two is no list.
  const heading = whole === text.note.trim() ? '' : text.title
  const { list } = readText(text.note, reader.boards.values(), heading)
  if (list) return list.items.length <= LIMITS.listRows ? list : null
  if (!fitsEveryNote(whole)) return null

  // A subject repeats what its message says, so the two are read apart.
  const readings = [text.note, text.title].filter(Boolean).map(each => realSentences(bodyOf(each)))
  const several = (find: (sentences: string[]) => ListItem[]): ListItem[] =>
    readings.map(find).find(items => countOf(items) > 1) ?? []
  const dated = several(sentences => datedParts(sentences, reader))
  const links = linkParts(bodyOf(whole))
  const prose = links.length > dated.length ? links : dated
  const isProse = prose.length > 1
  const items = isProse ? prose : underHeading(several(commaParts), reader)
  if (items.length === 0 || items.length > LIMITS.listRows) return null

  const kept = comparable(items.map(item => item.text + (item.link ?? '')).join(''))
  return { items, isProse, message: kept === comparable(whole) ? undefined : whole }
}

/** How many thoughts "Split into N" would make. Fewer than two is no offer. */
export function countParts(text: Text, reader: Reader): number {
  return countOf(partsOf(text, reader)?.items ?? [])
}

export function splitDraft(draft: Draft, reader: Reader): Draft {
  const parts = partsOf(draft, reader)
  if (!parts) return draft
  const { items, isProse, message, aroundRows } = parts
  // A link that is one of the parts is no longer the link of them all.
  const isInText = draft.link && isProse && wholeText(draft).includes(draft.link)
  const link = isInText ? null : draft.link
  const split = { ...draft, link, isProse, message, aroundRows, listNote: undefined }
  return withRows(split, items, reader)
}
