import type { Board } from '../../model/records'
import { bearsOnDate, leansOnRow, namesDay } from './dateWords'
import { boardFinder, findHeadings } from './headings'
import { readLines, type Line } from './lines'
import { firstLink, withoutLink } from './links'

export interface ListItem {
  text: string
  /** Headings and items already ticked off start unchecked. */
  checked: boolean
  kind?: 'heading' | 'done'
  link?: string
  boardId?: string
  day?: string
}

/** Markdown's "[Soup](https://…)" is the word, with its link. */
function withLinkApart(text: string): Pick<ListItem, 'text' | 'link'> {
  const link = text.includes('](') && firstLink(text)
  const words = link && text.startsWith('](', link.start - 2) && withoutLink(text, link)
  return words ? { text: words, link: link.href } : { text }
}

/** One item for each line. Those under a heading that names a Board are sent there. */
export function itemsOf(
  lines: readonly Line[],
  boards: Iterable<Board> = [],
  title = ''
): ListItem[] {
  const boardNamed = boardFinder(boards)
  const headings = findHeadings(lines, boardNamed)
  let above: { depth: number; text: string; boardId?: string }[] = [
    { depth: -2, text: title, boardId: title && boardNamed(title) },
  ]

  // The row that may name the day of an hour: the one just above, its paragraph's first, or a sentence.
  let [opening, previous, sentence] = ['', '', '']

  return lines.map(({ text, mark, indent, afterGap }, place): ListItem => {
    const isHeading = headings[place]
    if (isHeading || afterGap) opening = previous = ''
    // A heading straight above another is the title of them all.
    const isTitle = isHeading && headings[place + 1]
    const depth = isTitle ? indent - 1 : indent + (mark && mark !== 'heading' ? 0.5 : 0)
    // A plain heading holds all lines up to the next; a bulleted one only those indented under it.
    above = above.filter(each => each.depth < depth || (!isHeading && Number.isInteger(each.depth)))
    const boardId = (isHeading && boardNamed(text)) || above.at(-1)?.boardId
    const day =
      !isHeading &&
      (above.find(each => bearsOnDate(each.text, text))?.text ??
        [previous, opening, sentence].find(row => row && leansOnRow(row, text)))
    if (namesDay(text)) sentence = /[.!]$/.test(text) ? text : ''
    if (!isHeading) {
      if (place === 0 || afterGap) opening = text
      else if (namesDay(text)) opening = ''
      previous = day || text
    }
    if (isHeading) above.push({ depth, text: text.replace(/[:：]$/, ''), boardId })
    const kind = isHeading ? 'heading' : mark === 'done' ? 'done' : undefined
    return {
      ...withLinkApart(text.replace(/[,;]$/, '')),
      checked: !kind,
      ...(kind && { kind }),
      ...(boardId && { boardId }),
      ...(day && { day }),
    }
  })
}

/** One line, read with no list around it, or null if it holds only marks. */
export function readListItem(line: string): ListItem | null {
  return itemsOf(readLines([line]))[0] ?? null
}
