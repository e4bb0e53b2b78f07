import { fixedTextRecognizer } from '../../testing/fixedTextRecognizer'
import { column, photograph } from '../../testing/photograph'
import { readerOf } from '../../testing/reader'
import { loadLexicon, type Lexicon } from './lexicon'
import { scannedItems } from './scannedItems'

let lexicon: Lexicon
beforeAll(async () => void (lexicon = await loadLexicon([])))

const items = (...lines: string[]) =>
  scannedItems('photo', photograph(column(0, lines)), lexicon, readerOf()).rows.map(
    ({ text, checked }) => ({ text, checked })
  )
const texts = (...lines: string[]) => items(...lines).map(item => item.text)

test.each([
  ...['O ', 'o ', '0 ', 'O', '[] ', '[ ] ', '[ ', '[1 ', 'I] ', '口', '口 ', '☐ ', '□'],
  ...['- ', '-', '—', '一', '• ', '. ', '。', '* ', '-> ', '_', '1. ', '2) '],
])('the mark %j is stripped', mark => {
  expect(items(`${mark}Milk`)).toEqual([{ text: 'Milk', checked: true }])
})

test.each([
  'Oats',
  'OJ',
  '0.5 kg rice',
  '.5 kg rice',
  '2 lemons',
  '×2 lemons',
  '-5 degrees bag',
  '7up',
  'O rings for the tap',
  '0 sugar cola',
  '£20 for Sam',
  '口红',
  '一次性手套',
  '[urgent] form',
])('%j stays whole', line => expect(texts(line)).toEqual([line]))

test('a heading and what is ticked off start unchecked', () => {
  expect(items('Shopping:', '√ Milk', '☑ Eggs', 'Rice')).toEqual([
    { text: 'Shopping:', checked: false },
    { text: 'Milk', checked: false },
    { text: 'Eggs', checked: false },
    { text: 'Rice', checked: true },
  ])
})

test.each(['[x] foil', '[α] foil', '[×]foil'])('%j is foil, ticked off', line => {
  expect(items('milk', line)[1]).toEqual({ text: 'foil', checked: false })
})

test('an O before small letters is a box only where the lines agree', () => {
  expect(texts('O milk', 'o eggs', '0 rice', 'foil')).toEqual(['milk', 'eggs', 'rice', 'foil'])
  const whole = ['O rings for the tap', '0 sugar cola', '£20 for Sam', 'foil']
  expect(texts(...whole)).toEqual(whole)
})

test('circled numbers go, also where the circle was missed, and quantities stay', () => {
  expect(texts('1 tea', '② 1 kg flour', '3 soap', '6 eggs')).toEqual([
    'tea',
    '1 kg flour',
    'soap',
    '6 eggs',
  ])
  expect(texts('1 lime', '2 lemons', '3 pears')).toEqual(['1 lime', '2 lemons', '3 pears'])
})

test('lines under two characters and empty boxes are dropped', () => {
  expect(texts('', ' ', 'a', 'e\u0301', '- x', 'O', '[]', '口', '---', 'PE')).toEqual(['PE'])
})

test('a photo with 63 lines gives 50 rows and says that 13 were left out', async () => {
  const lines = Array.from({ length: 63 }, (_, index) => `item ${index + 1}`)
  const found = await fixedTextRecognizer(['☐', ...lines]).recognize('photo')
  const { rows, page } = scannedItems('photo', found, lexicon, readerOf())
  expect(rows.map(item => item.text)).toEqual(lines.slice(0, 50))
  expect(page.leftOut).toBe(13)
})
