import type { ReviewRow } from '../draft'
import type { Repair } from './scannedLine'

/** Where the repaired word stands in the text, or -1 once the user has changed it. */
function placeOf(text: string, { word, after }: Repair): number {
  const places: number[] = []
  for (let at = text.indexOf(word); at >= 0; at = text.indexOf(word, at + 1)) {
    const around = (text[at - 1] ?? '') + (text[at + word.length] ?? '')
    if (!/[\p{L}\d]/u.test(around)) places.push(at)
  }
  const follows = (at: number) =>
    (text
      .slice(0, at)
      .match(/[\p{L}\d]+/gu)
      ?.at(-1) ?? '') === after
  return places.find(follows) ?? places[0] ?? -1
}

/** The repairs that still show in the row. */
export function repairsIn({ text, scan = [] }: ReviewRow): Repair[] {
  return scan.flatMap(line => line.repairs).filter(repair => placeOf(text, repair) >= 0)
}

/** Puts back what was read in place of one repair. */
export function restoreReading(row: ReviewRow, repair: Repair): ReviewRow {
  const at = placeOf(row.text, repair)
  if (at < 0) return row
  const isOther = ({ read, word, after }: Repair) =>
    read !== repair.read || word !== repair.word || after !== repair.after
  return {
    ...row,
    text: row.text.slice(0, at) + repair.read + row.text.slice(at + repair.word.length),
    scan: row.scan?.map(line => ({ ...line, repairs: line.repairs.filter(isOther) })),
  }
}
