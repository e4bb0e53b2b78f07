import { readListItem } from '../text/listItems'
import { median, pageTilt, straighten, type Fragment, type Piece } from './pageTilt'
import { withTypedMark } from './scanMarks'

const UNIT = 'x|×|k?g|[mcd]?l|lbs?|oz|pts?|pints?|pcs?|pk|packs?|tins?|cans?|bags?|doz(?:en)?'
const QUANTITY = new RegExp(
  String.raw`^\(?[x×£$€]? ?[\d½¼¾]+(?:[.,/]\d+)? ?(?:${UNIT}|[£$€])?[.)]?$` +
    // A handwritten 1 is often read as a letter, or missed.
    String.raw`|^[il|]? ?(?:kg?|g|l|x)?$`,
  'i'
)

// Distances in line heights.
const GUTTER = 0.7
const WIDE_GUTTER = 3
const MARGIN_WOBBLE = 1.5

/** Lines as a person would read them: down each column in turn, however the photo was held. */
export function readingOrder(found: readonly Fragment[]): string[] {
  const fragments = found.filter(({ text }) => text.trim() !== '')
  const placed = fragments
    .filter(hasBox)
    .map(each => ({ ...each, words: each.words?.filter(hasBox) }))
  const tilt = pageTilt(placed)
  const pieces = placed.flatMap(fragment => splitAtWideGaps(fragment, tilt))
  const lines = columnsOf(withAsidesAttached(pieces)).flatMap(rowsOf)
  // Text that came without a position is still worth reviewing.
  return [...lines, ...fragments.filter(each => !hasBox(each)).map(({ text }) => text.trim())]
}

// ML Kit's box can be an empty object.
const hasBox = ({ box }: Fragment) => box.width > 0 && box.height > 0
const usualHeight = (pieces: Piece[]) => median(pieces.map(piece => piece.height))
const gapBetween = (a: Piece, b: Piece) => Math.max(a.left - b.right, b.left - a.right)
const rise = (a: Piece, b: Piece) => Math.abs(a.middle - b.middle) / Math.max(a.height, b.height)
const sideBySide = (a: Piece, b: Piece) =>
  rise(a, b) < 0.5 &&
  gapBetween(a, b) > -Math.min(a.height, b.height, a.right - a.left, b.right - b.left) * 0.8

function joined(pieces: Piece[]): Piece {
  const inOrder = [...pieces].sort((a, b) => a.left - b.left)
  return {
    ...pieces[0]!,
    text: inOrder.map(piece => piece.text.trim()).join(' '),
    left: inOrder[0]!.left,
    right: Math.max(...pieces.map(piece => piece.right)),
  }
}

/** Recognizers sometimes read straight across two columns. */
function splitAtWideGaps(fragment: Fragment, tilt: number): Piece[] {
  const whole = straighten(fragment, tilt)
  const words = (fragment.words ?? []).map(word => straighten(word, tilt))
  if (words.map(word => word.text).join(' ') !== fragment.text) return [whole]
  const runs: Piece[][] = []
  for (const word of words) {
    const run = runs.at(-1)
    if (run && gapBetween(run.at(-1)!, word) < usualHeight(words) * 2) run.push(word)
    else runs.push([word])
  }
  return runs.length > 1 ? runs.map(joined) : [whole]
}

const isMark = ({ text }: Piece) => readListItem(withTypedMark(text.trim())) === null
const isAside = (piece: Piece) => isMark(piece) || QUANTITY.test(piece.text.trim())

/** Boxes, bullets and quantities belong to the item beside them, however far off they stand. */
function withAsidesAttached(pieces: Piece[]): Piece[] {
  const items = pieces.filter(piece => !isAside(piece))
  const asides = pieces.filter(isAside).map(aside => {
    const row = items
      .filter(item => rise(item, aside) < 0.7)
      .sort((a, b) => gapBetween(a, aside) - gapBetween(b, aside))
    const nearest = (isOnSide: (item: Piece) => boolean) => {
      const side = row.filter(isOnSide)
      // Tightly spaced lines can both be level with it.
      return side
        .filter(item => gapBetween(item, side[0]!) < 0)
        .sort((a, b) => rise(a, aside) - rise(b, aside))[0]
    }
    const [before, after] = [
      nearest(item => item.left < aside.left),
      nearest(item => item.left >= aside.left),
    ]
    return { aside, before, after }
  })
  // Between two columns, a quantity goes the way that those at the page's edges go.
  const trailing = asides
    .filter(({ aside }) => !isMark(aside))
    .reduce((votes, { before, after }) => votes + Number(!after) - Number(!before), 0)

  const rows = new Map(items.map(item => [item, [item]]))
  for (const { aside, before, after } of asides) {
    let owner = after ?? before
    if (before && after && !isMark(aside)) {
      const nearer = gapBetween(after, aside) - gapBetween(before, aside)
      if ((trailing || nearer) > 0) owner = before
    }
    // A tick or a speck after an item says nothing that its title should.
    if (owner && owner === before && isMark(aside)) continue
    if (owner) rows.get(owner)!.push(aside)
    else rows.set(aside, [aside])
  }
  return [...rows.values()].map(joined)
}

/** Cuts at the margin where most lines start with others to their left, and repeats on each side. */
function columnsOf(pieces: Piece[]): Piece[][] {
  const height = usualHeight(pieces)
  const [cut] = pieces
    .map(({ left: margin }) => ({ margin, support: marginSupport(pieces, margin, height) }))
    .sort((a, b) => b.support - a.support || a.margin - b.margin)
  if (!cut?.support) return [pieces]

  const right = pieces.filter(piece => piece.left >= cut.margin)
  const rest = pieces.filter(piece => piece.left < cut.margin)
  const bottom = Math.max(
    ...[...right, ...rest.filter(piece => piece.right < cut.margin)].map(piece => piece.middle)
  )
  const footer = rest.filter(piece => piece.middle > bottom)
  const left = rest.filter(piece => piece.middle <= bottom)
  return [...columnsOf(left), ...columnsOf(right), footer]
}

/** How many lines start a column at this margin; 0 if it is no margin. */
function marginSupport(pieces: Piece[], margin: number, height: number): number {
  const clear = pieces.filter(piece => piece.right <= margin)
  const right = pieces.filter(piece => piece.left >= margin)
  const crossing = pieces.length - clear.length - right.length
  const starts = right.filter(piece => piece.left < margin + height * MARGIN_WOBBLE)
  if (clear.length < 2 || starts.length < 2 || crossing > clear.length) return 0
  // Lines that start just left of it show that the real margin is further over.
  const strays = pieces.filter(
    piece => piece.left < margin && piece.left > margin - height * MARGIN_WOBBLE
  )
  // Lines indented under headings are never level with them.
  const isBeside = starts.some(start => clear.some(piece => rise(piece, start) < 0.9))
  const gutter = margin - median(clear.map(piece => piece.right))
  if (gutter < height * (isBeside ? GUTTER : WIDE_GUTTER)) return 0
  return Math.max(0, starts.length - strays.length)
}

function rowsOf(column: Piece[]): string[] {
  const rows: Piece[][] = []
  for (const piece of [...column].sort((a, b) => a.middle - b.middle || a.left - b.left)) {
    const row = rows.at(-1)
    if (row?.every(other => sideBySide(other, piece))) row.push(piece)
    else rows.push([piece])
  }
  return rows.map(row => joined(row).text)
}
