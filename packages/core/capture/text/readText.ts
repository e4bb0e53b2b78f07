import { LIMITS } from '../../model/limits'
import type { Board } from '../../model/records'
import { isCourtesy, openLetter, type Letter } from './courtesies'
import { linesOf, type Line } from './lines'
import { wholeLink } from './links'
import { itemsOf, type ListItem } from './listItems'
import { withoutBold } from './marks'
import { countWords, cutAt, joinLines, oneLine, splitFirstLine } from './plainText'
import { hasSpeakerOrVerb, isList, isSentence } from './prose'
import { asOpening, asTitle, realSentences } from './sentences'

export interface List {
  items: ListItem[]
  /** The whole text, where the list stands in a message that says more. */
  message?: string
  /** That message without the items. */
  aroundRows?: string
}

/** The text as one thought, and as a list if it is one. */
interface Reading {
  title: string
  note: string
  list?: List
}

/** A message that leaves room in a note for a row's own words. */
export const fitsEveryNote = (message: string): boolean =>
  message.length <= LIMITS.note - LIMITS.title

function listIn(text: string, lines: Line[], letter: Letter, boards: Iterable<Board>): List {
  const { subject, body, isAddressed } = letter
  const hasMarks = body.filter(({ mark }) => mark).length > 1
  const hasStop = ({ text }: Line): boolean => /[.!]$/.test(text.slice(-1))
  // "No sweets please." after bullets is a remark on them.
  const isRemark = (line: Line): boolean => hasMarks && hasStop(line) && countWords(line.text) > 2
  const isAside = (line: Line, place: number): boolean =>
    !line.mark &&
    (isCourtesy(line.text) ||
      isRemark(line) ||
      (line.fromChat && !/[\p{L}\p{N}]/u.test(line.text)) ||
      ((hasMarks || (place === 0 && hasSpeakerOrVerb(line.text))) && isSentence(line)))
  const isMessage = (isAddressed || body.some(isAside)) && fitsEveryNote(text)
  // Where no note can hold the greeting and sign-off, they stay in sight as unticked rows.
  const shown = isMessage ? body : lines
  const inBody = new Map(body.map(line => [line.index, line.text]))

  const items = itemsOf(shown, boards, subject).map((item, place): ListItem => {
    const line = shown[place]!
    const isTask = inBody.has(line.index) && !isAside(line, place)
    return isTask ? item : { ...item, checked: false, kind: 'heading' }
  })
  if (subject) items.unshift({ text: subject, checked: false, kind: 'heading' })
  if (!isMessage) return { items }
  const around = lines.map(line => line.text.replace(inBody.get(line.index) ?? '', ''))
  return { items, message: text, aroundRows: joinLines(...around) }
}

/** The first real sentence is a message's title, and the whole text its note. */
function asMessage(text: string, { subject, body, isAddressed }: Letter): Reading {
  if (subject) return { title: subject, note: text }
  const [only] = body.length === 1 && !isAddressed ? body : []
  const sentences = realSentences(body).filter(sentence => !wholeLink(sentence))
  const [first] = sentences
  const isProse = isAddressed || body.some(isSentence)
  const isOneSentence = only && first === only.text
  if (first && isProse && !isOneSentence) {
    return { title: cutAt(asOpening(asTitle(first)), LIMITS.title)[0], note: text }
  }
  if (body[0]?.fromChat) return { title: body[0].text, note: text }
  // A sentence that was only wrapped is whole again.
  if (isOneSentence && isProse) return { title: oneLine(text), note: '' }
  const [title, note] = splitFirstLine(text)
  return { title: withoutBold(title), note }
}

/** Reads pasted or shared text. `heading` is the subject or title that came with it. */
export function readText(text: string, boards: Iterable<Board>, heading = ''): Reading {
  const lines = linesOf(text)
  const opened = openLetter(lines)
  const letter = { ...opened, subject: heading || opened.subject }
  if (!isList(letter)) return asMessage(text.trim(), letter)
  const [title, note] = splitFirstLine(joinLines(heading, text))
  return { title, note, list: listIn(text.trim(), lines, letter, boards) }
}
