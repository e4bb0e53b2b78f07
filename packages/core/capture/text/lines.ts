import { withoutChatStamps } from './chatStamps'
import { readMarks, type Mark } from './marks'
import { capitalized, oneLine, tidy } from './plainText'

/** A line that holds something, without its marks and chat stamp. */
export interface Line {
  text: string
  mark: Mark | null
  /** Its place among the lines given. */
  index: number
  indent: number
  /** An empty line or a rule is above it. */
  afterGap: boolean
  fromChat: boolean
}

const HAS_CONTENT = /[\p{L}\p{N}\p{Extended_Pictographic}]/u
const QUOTED = /^(?:> ?)+(?!\d)/
const TAB = '    '

export function readLines(given: readonly string[]): Line[] {
  const raw = given.map(line => tidy(line).replace(QUOTED, ''))
  const unstamped = withoutChatStamps(raw)
  const isChat = unstamped.some((line, index) => line !== raw[index])
  const written = unstamped.flatMap((line, index) => (line.trim() ? index : []))
  let previous = -1
  return readMarks(written.map(index => oneLine(unstamped[index]!))).flatMap((marked, place) => {
    if (!HAS_CONTENT.test(marked.text)) return []
    const index = written[place]!
    const indent = /^\s*/.exec(unstamped[index]!)![0].replaceAll('\t', TAB).length
    const afterGap = previous >= 0 && index > previous + 1
    previous = index
    return { ...marked, index, indent, afterGap, fromChat: isChat }
  })
}

const LEFT_HANGING =
  / (?:(?<!vitamin |plan )a|an|the|and|or|of|your|their|our|&|that|because|if|is|are|be)$/
const FINISHED = /[.!?:…]["”’)]?$/
/** Mail programs wrap lines no shorter than this. */
const NARROWEST_WRAP = 48
const WIDEST_WRAP = 82
const RAGGED_EDGE = 6

function runsOn(above: Line, line: Line, width: number): boolean {
  if (line.mark || line.afterGap || line.fromChat || above.mark === 'heading') return false
  if (/^(?:https?:|www\.)/i.test(line.text) || above.text.endsWith(':')) return false
  if (above.mark && line.indent > above.indent) return true
  if (LEFT_HANGING.test(above.text.slice(-12))) return true
  const { length } = above.text
  const nextWord = line.text.split(' ', 1)[0]!
  const isFull = length <= WIDEST_WRAP && length + nextWord.length + RAGGED_EDGE >= width
  if (!isFull || length < NARROWEST_WRAP - RAGGED_EDGE || FINISHED.test(above.text.slice(-2))) {
    return false
  }
  // Two long items also look like this, but they start alike and don't end as a sentence does.
  const startsLower = (text: string): boolean => /^\p{Ll}/u.test(text)
  return (
    (startsLower(line.text) && (above.mark !== null || !startsLower(above.text))) ||
    above.text.endsWith(',') ||
    /[.!?](?: |$)/.test(line.text)
  )
}

/** Joins the lines that were broken only to fit a width. */
function joinWrapped(lines: readonly Line[]): Line[] {
  const lengths = lines.map(({ text }) => text.length).filter(length => length <= WIDEST_WRAP)
  const width = lengths.reduce((most, length) => Math.max(most, length), NARROWEST_WRAP)
  const joined: Line[] = []
  lines.forEach((line, place) => {
    const [open, above] = [joined.at(-1), lines[place - 1]]
    // The line above, as part of what it continues.
    const end = open && above && { ...open, text: above.text }
    const isMidway = end && open.index !== above.index && !end.mark
    if (end && runsOn(isMidway ? { ...end, text: capitalized(end.text) } : end, line, width)) {
      open.text += ` ${line.text}`
    } else joined.push({ ...line })
  })
  return joined
}

/** A text's lines as they were meant, however it was wrapped. */
export function linesOf(text: string): Line[] {
  return joinWrapped(readLines(tidy(text).split('\n')))
}
