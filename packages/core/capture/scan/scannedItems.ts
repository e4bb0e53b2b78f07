import { countGraphemes } from 'unicode-segmenter/grapheme'
import { readListItem, type ListItem } from '../text/listItems'
import { withTypedMark } from './scanMarks'
import { oneLine } from '../text/plainText'

const MIN_CHARACTERS = 2
const MAX_ROWS = 50

/** The rows to review, and how many more the photo had. */
export function scannedItems(lines: readonly string[]): { items: ListItem[]; leftOut: number } {
  const items = lines
    .flatMap(line => readListItem(withTypedMark(oneLine(line))) ?? [])
    .filter(item => countGraphemes(item.text) >= MIN_CHARACTERS)
  return { items: items.slice(0, MAX_ROWS), leftOut: Math.max(0, items.length - MAX_ROWS) }
}
