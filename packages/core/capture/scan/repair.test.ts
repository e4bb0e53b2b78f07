import fc from 'fast-check'
import { decode } from './decode'
import { loadLexicon } from './lexicon'
import { repair, wordsFor } from './repair'
import { repairsIn, restoreReading } from './restore'
import type { Step } from './steps'

/** As the browser's model sees a line. In `{ab}` it wavers between two letters; `_` is a blank. */
function seen(line: string): Step[] {
  return [...line.matchAll(/\{(.)(.)\}|./g)].flatMap(([letter, first, second]): Step[] => [
    first
      ? [
          [first.replace('_', ''), 0.7],
          [second.replace('_', ''), 0.3],
        ]
      : [[letter.replace('_', ''), 1]],
    [['', 1]],
    [['', 1]],
  ])
}

async function repaired(wording, { own = [], locale = 'en-GB' } = {}) {
  return repair([wording], wordsFor([wording], await loadLexicon(own), locale))
}
const onPhone = async (text: string, options?) => (await repaired({ text }, options)).text
const inBrowser = async (line: string, locale = 'en-GB') =>
  (await repaired(decode(seen(line), locale), { locale })).text

describe("with no doubts to go by, as from a phone's recognizer", () => {
  test.each([
    ['miik', 'milk'],
    ['Miik and e99s', 'Milk and eggs'],
    ['BUY MI1K', 'BUY MI1K'],
    ['s0 g0 t0 the top 0f it', 'so go to the top of it'],
    ['tornatoes', 'tomatoes'],
    ['clean the wiudows', 'clean the windows'],
    ['swim at 4:1S', 'swim at 4:15'],
    ['+ake wa+er +o cu+', 'take water to cut'],
    ['vet 1o:3O o77oo 90o123', 'vet 10:30 07700 900123'],
  ])('%j becomes %j', async (read, expected) => expect(await onPhone(read)).toBe(expected))

  test.each([
    'ring Priya and Mika about Oisin',
    'Isla’s recorder',
    '2kg 7up 12th B12 4B 07700 900123',
    'miik@example.org www.miik.example/wiudows',
    'RSVP PTA',
    'salt+pepper, tea + milk, A+ c++ +44',
    'O2 H2O 500ml 10oz A0 S0 s10',
    'crème fraîche',
  ])('%j is left alone', async text => expect(await onPhone(text)).toBe(text))

  test("the user's own words are repaired to, and never repaired", async () => {
    const own = ['Pay Tendai', 'miik tokens']
    expect(await onPhone('pay Teudai')).toBe('pay Teudai')
    expect(await onPhone('pay Teudai for miik', { own })).toBe('pay Tendai for miik')
  })

  test('a list in another language is not made English', async () => {
    const text = 'brot milch eier salat wurst'
    expect(await onPhone(text, { locale: 'de-DE' })).toBe(text)
  })
})

describe("with the browser's doubts", () => {
  test.each([
    ['mi{il}k', 'milk'],
    ['coffee{_ }beans', 'coffee beans'],
    ['strawberr{_i}es', 'strawberries'],
    ['tell{_ }Declan', 'tell Declan'],
    ['{又s}oap', 'soap'],
    ['{_f}20 for  Sam', '£20 for Sam'],
    ['pay f12 or {_∈}15', 'pay £12 or €15'],
    ['E45 cream', 'E45 cream'],
    ['miik', 'miik'],
    ['wet s0 bring boots', 'wet so bring boots'],
    ['coffee___beans 2___Packets', 'coffee beans 2 Packets'],
    ['ask A___my', 'ask Amy'],
    ['post{_ }thelettertomorrowmorning', 'post the letter tomorrow morning'],
    ['Nottin{gq}hamshire', 'Nottinghamshire'],
    ['Sainsbury{s_}', 'Sainsburys'],
    ['{uo}n{_ }formatted', 'unformatted'],
    ['the O{cu}R form', 'the OcR form'],
    ['牛奶', '牛奶'],
  ])('%j is read as %j', async (line, expected) => expect(await inBrowser(line)).toBe(expected))

  test('a Chinese device keeps its script', async () => {
    expect(await inBrowser('{又s} 2', 'zh-CN')).toBe('又 2')
  })
})

describe('restoring', () => {
  const rowOf = ({ text, repairs }) => ({
    id: '1',
    text,
    checked: true,
    scan: [{ photo: '', text, repairs }],
  })

  test('changes the repaired word, and not the same word elsewhere', async () => {
    const row = rowOf(await repaired({ text: 'milk and oat miik' }))
    const restored = restoreReading(row, repairsIn(row)[0])
    expect([row.text, restored.text]).toEqual(['milk and oat milk', 'milk and oat miik'])
    expect(repairsIn(restored)).toEqual([])
  })

  test('is no longer offered once the word has been typed over', async () => {
    const row = rowOf(await repaired({ text: 'miik' }))
    expect(repairsIn({ ...row, text: 'milkshake' })).toEqual([])
  })

  test('every repair gives back exactly what was read', async () => {
    const word = fc.oneof(
      fc.constantFrom('miik', 'e99s', 'wiudows,', '(tornatoes)', '4:1S', 'the', '🙂'),
      fc.string({ maxLength: 8 })
    )
    const property = fc.asyncProperty(fc.uniqueArray(word, { maxLength: 6 }), async words => {
      const row = rowOf(await repaired({ text: words.join(' ') }))
      expect(repairsIn(row).reduceRight(restoreReading, row).text).toBe(words.join(' '))
    })
    await fc.assert(property, { seed: 5, numRuns: 200 })
  })
})
