import { median, type Piece } from './pageTilt'

export const usualHeight = (pieces: readonly Piece[]): number =>
  median(pieces.map(piece => piece.height))

export const gapBetween = (a: Piece, b: Piece): number =>
  Math.max(a.left - b.right, b.left - a.right)

/** How far from level two pieces are, in line heights. */
export const rise = (a: Piece, b: Piece): number =>
  Math.abs(a.middle - b.middle) / Math.max(a.height, b.height)

export const letterWidth = ({ left, right, text }: Piece): number => (right - left) / text.length

/** As close as the lines of one printed paragraph. Recognizers agree on widths more than on heights. */
export const isSetClose = (above: Piece, below: Piece): boolean =>
  below.middle - above.middle < letterWidth(above) * 3.8

/** Pieces of one line, from left to right. It takes its height from the first one given. */
export function joined(pieces: readonly Piece[]): Piece {
  const inOrder = [...pieces].sort((a, b) => a.left - b.left)
  return {
    ...pieces[0]!,
    text: inOrder.map(piece => piece.text.trim()).join(' '),
    parts: inOrder.flatMap(piece => piece.parts),
    left: inOrder[0]!.left,
    right: Math.max(...pieces.map(piece => piece.right)),
  }
}
