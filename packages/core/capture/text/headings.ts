import type { Board } from '../../model/records'
import { isOnlyWhen } from './dateWords'
import type { Line } from './lines'
import { comparable, countWords } from './plainText'

const FILLER = /\b(?:for|the|my|our|list|stuff|things|bits|jobs|tasks|to[ -]?dos?)\b/gi
const TITLE =
  /\b(?:(?:check)?list|to[ -]?dos?|ingredients|groceries|jobs|chores|errands|(?:term|diary|key|important) dates|einkaufsliste)\b|^(?:shopping|packing|(?:weekly|big|food) shop|(?:things )?to (?:buy|get|pack|bring))\b(?! bags?| tape)/i
const SECTION =
  /^(?:dairy|produce|fridge|freezer|frozen|bakery|pantry|cupboard|household|toiletries|clothes|other|misc|fruit (?:&|and) veg|tesco|asda|aldi|lidl|sainsbury['’]?s|morrisons|waitrose|costco|walmart|target|ikea|chemist|pharmacy)$/i
export const LONGEST_HEADING = 6

/** Finds the Board that a heading such as "School", "SCHOOL:" or "For school" names. */
export function boardFinder(boards: Iterable<Board>): (heading: string) => string | undefined {
  const ids = new Map([...boards].map(({ name, id }) => [comparable(name), id]))
  return heading => ids.get(comparable(heading)) ?? ids.get(comparable(heading.replace(FILLER, '')))
}

const isShouted = (text: string): boolean => /\p{Lu}{2}/u.test(text) && !/[\p{Ll}\d]/u.test(text)
const isLower = ({ text }: Line): boolean => !/^\p{Lu}/u.test(text)

/** For each line, whether it names the lines under it. */
export function findHeadings(
  lines: readonly Line[],
  namesBoard: (text: string) => unknown
): boolean[] {
  const hasBullets = lines.some(({ mark }) => mark === 'item')
  const shouted = lines.filter(({ text }) => isShouted(text)).length
  const starts = lines.flatMap((line, place) => (place === 0 || line.afterGap ? place : []))
  // Each paragraph has one capitalized line, its first.
  const isInSections =
    starts.length > 1 &&
    starts.length * 2 < lines.length &&
    lines.every((line, place) => isLower(line) !== (place === 0 || line.afterGap))
  const opensWithHeading = !lines[0]?.mark && !!lines[1]?.mark

  return lines.map(({ text, mark, indent, afterGap, fromChat }, place) => {
    const next = lines[place + 1]
    if (mark === 'heading' || /[:：]$/.test(text.slice(-1))) return true
    if (!next || mark === 'done') return false
    if (next.indent > indent + 1) return true
    if (mark) return false
    const opens = place === 0 || (afterGap && !fromChat)
    if (hasBullets && next.mark && (opens || opensWithHeading)) return true
    if (countWords(text) > LONGEST_HEADING) return false
    if (namesBoard(text) || isOnlyWhen(text)) return true
    if (isShouted(text) && shouted * 2 <= lines.length && !isShouted(next.text)) {
      return shouted > 1 || (opens && text.length > 4)
    }
    if (!opens) return false
    const standsApart = place === 0 && !fromChat && next.afterGap && lines[2]?.afterGap === false
    return standsApart || isInSections || SECTION.test(text) || (TITLE.test(text) && !isTask(text))
  })
}

const isTask = (text: string): boolean =>
  /^(?:make|write|do|buy|get|print|check|send|order|finish|update) /i.test(text)
