import { fixedTextRecognizer } from '../../testing/fixedTextRecognizer'
import { scannedItems } from './scannedItems'

const texts = (...lines: string[]) => scannedItems(lines).items.map(item => item.text)

test.each([
  ...['O ', 'o ', '0 ', 'O', '[] ', '[ ] ', '[ ', '[1 ', 'I] ', '口', '口 ', '☐ ', '□'],
  ...['- ', '-', '—', '一', '• ', '. ', '。', '* ', '-> ', '_', '1. ', '2) '],
])('the mark %j is stripped', mark => {
  expect(scannedItems([`${mark}Milk`]).items).toEqual([{ text: 'Milk', checked: true }])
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
  '口红',
  '一次性手套',
  '[urgent] form',
])('%j stays whole', line => expect(texts(line)).toEqual([line]))

test('a heading and what is ticked off start unchecked', () => {
  expect(scannedItems(['Shopping:', '√ Milk', '☑ Eggs', 'Rice']).items).toEqual([
    { text: 'Shopping:', checked: false },
    { text: 'Milk', checked: false },
    { text: 'Eggs', checked: false },
    { text: 'Rice', checked: true },
  ])
})

test('lines under two characters and empty boxes are dropped', () => {
  expect(texts('', ' ', 'a', 'e\u0301', '- x', 'O', '[]', '口', '---', 'PE')).toEqual(['PE'])
})

test('a photo with 63 lines gives 50 rows and says that 13 were left out', async () => {
  const lines = Array.from({ length: 63 }, (_, index) => `item ${index + 1}`)
  const { items, leftOut } = scannedItems(
    await fixedTextRecognizer(['☐', ...lines]).recognize('photo')
  )
  expect(items.map(item => item.text)).toEqual(lines.slice(0, 50))
  expect(leftOut).toBe(13)
})
