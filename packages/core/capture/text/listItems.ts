import { oneLine, tidy } from './plainText'

export interface ListItem {
  text: string
  /** Headings and items already ticked off start unchecked. */
  checked: boolean
  kind?: 'heading' | 'done'
  note?: string
  link?: string
  boardId?: string
}

const DATE = String.raw`\d{1,4}[./-]\d{1,2}(?:[./-]\d{2,4})?`
const TIME = String.raw`\d{1,2}[:.]\d\d(?::\d\d)?(?: ?[ap]\.?m\.?)?`
const SENDER = String.raw`(?:[^:]{1,40}: )?`
const CHAT_STAMP = new RegExp(
  String.raw`^[\u200e\u200f]?(?:\[(?:${DATE},? ${TIME}|${TIME},? ${DATE})\] ${SENDER}` +
    String.raw`|${DATE}, ${TIME} - ${SENDER}|\[${TIME}\] ${SENDER})`,
  'i'
)
const TICKED = /^(?:\[[x✓✔]\]|\([x✓✔]\)|[☑☒✅✓✔✗✘]\ufe0f?) ?/iu
const TICKED_AT_END = / ?[☑✅✓✔]\ufe0f?$/u
const MARKS = [
  /^(?:\[ ?\]|\( \)|[☐□▢◻◽⬜🔲]\ufe0f?) ?/u,
  // U+F0A7 and U+F0B7 are the bullets that Word puts on the clipboard.
  /^[•◦▪▫■●○‣⁃·・∙➤►▶→\uf0a7\uf0b7]\ufe0f? ?/u,
  // A sign before a number, as in "-5 degrees", belongs to the item.
  /^(?:[-–—*+>] |[-–—](?=\p{L})|\*(?=\p{L}[^*]*$))/u,
  /^(?:\(?\d{1,3}\) ?|\d{1,3}\.(?: |$|(?=\p{L}))|\(?[a-z]\) |\d\ufe0f?\u20e3 ?)/u,
]
const HEADING_MARK = /^#{1,6} /
const UNCHECKING_MARKS = [TICKED, TICKED_AT_END, HEADING_MARK]
const STRUCK_OUT = /^~~?([^~]+)~~?$/
const HAS_CONTENT = /[\p{L}\p{N}\p{Extended_Pictographic}]/u

/** One line of a list without its marks, or null if nothing else is on it. */
export function readListItem(line: string): ListItem | null {
  let text = oneLine(line).replace(CHAT_STAMP, '')
  let checked = true
  const unusedMarks = new Set([...UNCHECKING_MARKS, ...MARKS])
  // Marks come in any order ("1. [x] milk"), but each only once ("1. 2) is the answer").
  for (let mark; (mark = [...unusedMarks].find(pattern => pattern.test(text)));) {
    unusedMarks.delete(mark)
    text = text.replace(mark, '')
    if (UNCHECKING_MARKS.includes(mark)) checked = false
  }
  if (!HAS_CONTENT.test(text)) return null
  const struck = STRUCK_OUT.exec(text)?.[1]
  return { text: struck ?? text, checked: checked && !struck && !/[:：]$/.test(text) }
}

export function readListItems(text: string): ListItem[] {
  return tidy(text)
    .split('\n')
    .flatMap(line => readListItem(line) ?? [])
}
