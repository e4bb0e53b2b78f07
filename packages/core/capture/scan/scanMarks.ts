// What recognizers make of hand-drawn marks. A lookalike letter is a mark only before a new word,
// and a lookalike Chinese character only outside Chinese text, so "Oats" and "口红" stay whole.
const ALONE = String.raw`(?![\u3040-\u9fff])`
const TICK = new RegExp(String.raw`^(?:[√区]${ALONE}|×(?! ?\d)|\[ ?[α×√vVX] ?\])`)
const BOX = new RegExp(
  String.raw`^(?:[口囗ロ回〇]${ALONE}|\[[1|J]?(?= |$)(?! ?\])|[|lI1L]\]|[Oo0](?=$| ?[A-Z][a-z]{2}))`
)
const BULLET = new RegExp(
  String.raw`^(?:[一ー]${ALONE}|[。、，°º_=~»|]+|[.,:]+(?!\d)|-{2,}|[-=]?>(?!\d))`
)

const RING = /^[Oo0] /
const CIRCLED = /^[①-⑳] ?/

/** The line with its drawn mark written the way a typed list would have it. */
export function withTypedMark(line: string): string {
  return line
    .replace(TICK, '[x] ')
    .replace(BOX, '[ ] ')
    .replace(BULLET, '- ')
    .replace(CIRCLED, '- ')
}

/** A circle is often missed, so a bare number goes too if it counts on from a circled one. */
function withoutCircledCount(lines: readonly string[]): readonly string[] {
  const circled = lines.findIndex(line => CIRCLED.test(line))
  if (circled < 0) return lines
  const first = parseInt(lines[circled]![0]!.normalize('NFKC')) - circled
  return lines.map((line, index) => line.replace(new RegExp(`^${first + index} `), '- '))
}

/** An O before small letters is a box only where the page's lines agree: "O rings" is an item. */
export function withTypedMarks(lines: readonly string[]): string[] {
  const rings = lines.filter(line => RING.test(line)).length
  const areBoxes = rings >= 3 || (rings === 2 && lines.length < 4)
  return withoutCircledCount(lines).map(line =>
    withTypedMark(areBoxes ? line.replace(RING, '[ ] ') : line)
  )
}
