import fc from 'fast-check'
import type { Box, Fragment } from './pageTilt'
import { readingOrder } from './readingOrder'

type Written = [text: string, x: number, y: number]
const [LETTER, HEIGHT] = [20, 36]

/** Lines on a page turned by `degrees`, as the phones (upright boxes) or the browser report them. */
function photograph(lines: Written[], degrees = 0, engine = 'phone'): Fragment[] {
  const angle = (degrees * Math.PI) / 180
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)]
  const boxOf = ([text, x, y]: Written): Box => {
    const length = text.length * LETTER
    const [width, height] =
      engine === 'phone'
        ? [
            length * Math.abs(cos) + HEIGHT * Math.abs(sin),
            length * Math.abs(sin) + HEIGHT * Math.abs(cos),
          ]
        : [length, HEIGHT]
    const middle = x + length / 2
    return {
      x: middle * cos - y * sin - width / 2,
      y: middle * sin + y * cos - height / 2,
      width,
      height,
    }
  }
  return lines.map(([text, x, y]) => {
    const words = [...text.matchAll(/\S+/g)].map(word => ({
      text: word[0],
      box: boxOf([word[0], x + word.index * LETTER, y]),
    }))
    const found = { text: text.replace(/ +/g, ' '), box: boxOf([text, x, y]) }
    return engine === 'phone' ? { ...found, words } : { ...found, angle }
  })
}

const column = (x: number, texts: string[], top = 100): Written[] =>
  texts.flatMap((text, row) => (text ? [[text, x, top + row * 60] as Written] : []))
const read = (lines: Written[], degrees = 0) =>
  readingOrder(photograph(lines, degrees).reverse()).join('|')

test('lines are read from the top, whatever order they came in', () => {
  const lines: Written[] = [
    ['eggs', 0, 300],
    ['milk', 0, 100],
    ['bread', 0, 200],
  ]
  expect(readingOrder(photograph(lines))).toEqual(['milk', 'bread', 'eggs'])
})

test.each([0, 5, -5, 15, 90, -90, 84])(
  'two columns of single words at %d° are read down each in turn',
  degrees => {
    const lines = [
      ...column(0, ['milk', 'tomatoes', 'eggs', 'bread']),
      ...column(300, ['stamps', 'foil', 'nappies']),
    ]
    expect(read(lines, degrees)).toBe('milk|tomatoes|eggs|bread|stamps|foil|nappies')
  }
)

test('a heading comes before the columns and a footer after them', () => {
  const lines: Written[] = [
    ['Things for the school trip', 60, 20],
    ...column(0, ['hat', 'coat', 'boots']),
    ...column(400, ['lunch', 'water']),
    ['hand the form in on Friday', 0, 320],
  ]
  expect(read(lines, 4)).toBe(
    'Things for the school trip|hat|coat|boots|lunch|water|hand the form in on Friday'
  )
})

test('a long item that runs under the second column stays in the first', () => {
  const lines = [
    ...column(0, ['milk', 'eggs', 'birthday card for Sam', 'rice']),
    ...column(300, ['soap', 'foil']),
  ]
  expect(read(lines)).toBe('milk|eggs|birthday card for Sam|rice|soap|foil')
})

test('columns are kept apart where their longest line nearly closes the gap', () => {
  const lines = [
    ...column(0, ['rice', 'oat milk', 'jam']),
    ...column(170, ['soap', 'foil', 'pens']),
  ]
  expect(read(lines)).toBe('rice|oat milk|jam|soap|foil|pens')
})

test('columns that the recognizer read straight across are separated', () => {
  expect(read(column(0, ['oat milk        soap', 'eggs            bin bags']), 3)).toBe(
    'oat milk|eggs|soap|bin bags'
  )
})

test('lines indented under headings are one column', () => {
  const lines = [
    ...column(0, ['Mon', '', '', 'Tue']),
    ...column(120, ['', 'swim kit', 'forms', '', 'gym kit']),
  ]
  expect(read(lines)).toBe('Mon|swim kit|forms|Tue|gym kit')
})

test('words found apart on one line are joined', () => {
  expect(
    read([
      ['oat', 0, 102],
      ['milk', 80, 98],
      ['red', 0, 160],
      ['onion', 80, 163],
    ])
  ).toBe('oat milk|red onion')
})

describe('what stands beside an item', () => {
  test('quantities in a column of their own join their items', () => {
    const lines = [
      ...column(0, ['lemons', 'brown rice', 'foil', 'onions']),
      ...column(500, ['x2', '1.5 kg', '', '3']),
    ]
    expect(read(lines, -8)).toBe('lemons x2|brown rice 1.5 kg|foil|onions 3')
  })

  test('a quantity between columns goes the way the others do, not to the nearer item', () => {
    const lines = [
      ...column(0, ['milk', 'eggs']),
      ...column(300, ['2', '12']),
      ...column(400, ['soap', 'foil']),
      ...column(700, ['3']),
    ]
    expect(read(lines)).toBe('milk 2|eggs 12|soap 3|foil')
  })

  test('drawn boxes go with the item after them', () => {
    const lines = [
      ...column(0, ['口', '√']),
      ...column(80, ['milk', 'eggs']),
      ...column(220, ['O', 'O']),
      ...column(330, ['soap', 'foil']),
    ]
    expect(read(lines)).toBe('口 milk|√ eggs|O soap|O foil')
  })
})

test('text with an empty box comes last, and boxes with no text are dropped', () => {
  const unplaced = { text: 'rice', box: {} as Box, words: [{ text: 'rice', box: {} as Box }] }
  const lines: Written[] = [
    ['eggs', 0, 200],
    [' ', 0, 150],
    ['milk', 0, 100],
  ]
  expect(readingOrder([unplaced, ...photograph(lines)])).toEqual(['milk', 'eggs', 'rice'])
  expect(readingOrder([])).toEqual([])
})

describe('on any page', () => {
  const line = fc.record({
    text: fc.constantFrom('milk', 'tea', 'tomatoes', 'oat milk', 'call the vet', 'sign trip form'),
    dx: fc.integer({ min: -12, max: 12 }),
    dy: fc.integer({ min: -6, max: 6 }),
    shuffle: fc.nat(),
  })
  const page = fc.array(fc.array(line, { minLength: 2, maxLength: 12 }), {
    minLength: 1,
    maxLength: 3,
  })
  const turn = fc
    .tuple(fc.integer({ min: 0, max: 3 }), fc.integer({ min: -30, max: 30 }))
    .map(([quarters, tilt]) => quarters * 90 + tilt)

  test.each(['phone', 'browser'])('turning and shuffling change nothing (%s)', engine => {
    const property = fc.property(page, turn, (columns, degrees) => {
      const lines = columns.flatMap((rows, across) =>
        rows.map(({ text, dx, dy, shuffle }, down) => ({
          // One line of several words is what shows which way is up.
          written: [
            across + down ? text : 'for the week',
            across * 400 + dx,
            down * 60 + dy,
          ] as Written,
          shuffle,
        }))
      )
      const shuffled = [...lines].sort((a, b) => a.shuffle - b.shuffle).map(each => each.written)
      expect(readingOrder(photograph(shuffled, degrees, engine))).toEqual(
        lines.map(each => each.written[0])
      )
    })
    fc.assert(property, { seed: 5, numRuns: 300 })
  })

  test('no word is lost or doubled, however the boxes lie', () => {
    const side = fc.nat(400)
    const box = fc.record({ x: side, y: side, width: side, height: fc.nat(60) })
    const property = fc.property(
      fc.array(fc.tuple(box, fc.boolean()), { maxLength: 30 }),
      boxes => {
        const found = boxes.map(([box, isWord], index) => ({
          text: `${isWord ? 'item' : ''}${index + 1}`,
          box,
        }))
        const words = readingOrder(found).flatMap(each => each.split(' '))
        expect(words.sort()).toEqual(found.map(each => each.text).sort())
      }
    )
    fc.assert(property, { seed: 5, numRuns: 300 })
  })
})
