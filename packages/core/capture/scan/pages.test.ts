import * as v from 'valibot'
import { column, photograph, type Written } from '../../testing/photograph'
import { readerOf } from '../../testing/reader'
import { blankDraft, draftSchema, type Draft } from '../draft'
import { joinWithRowAbove } from '../review'
import { loadLexicon, type Lexicon } from './lexicon'
import { hasCorrections, scanAsOne, titleRow, withoutPage, withPage } from './pages'
import { scannedItems } from './scannedItems'

let lexicon: Lexicon
beforeAll(async () => void (lexicon = await loadLexicon([])))

const reader = readerOf()
const page = (photo: string, ...lines: string[]) =>
  scannedItems(photo, photograph(column(0, lines)), lexicon, reader)
const blank = blankDraft('draft', 'scan')
const texts = ({ rows }: Draft) => rows.map(({ text }) => text)
const edited = (draft: Draft, index: number, text: string): Draft => ({
  ...draft,
  rows: draft.rows.map((row, at) => (at === index ? { ...row, text } : row)),
})
const twoPages = () =>
  withPage(withPage(blank, page('a', '- milk', '- birthday card')), page('b', 'and stamps', 'foil'))
const joinedAcross = () => {
  const draft = twoPages()
  return { ...draft, rows: joinWithRowAbove(draft.rows, draft.rows[2].id) }
}

test("any page is retaken in its place, and the other's corrections stay", () => {
  const draft = withPage(edited(twoPages(), 3, 'tin foil'), page('c', 'eggs'), 'a')
  expect(texts(draft)).toEqual(['eggs', 'and stamps', 'tin foil'])
  expect(draft.pages.map(({ photo }) => photo)).toEqual(['c', 'b'])
})

test('only a page whose lines were changed, joined or removed has corrections', () => {
  const corrected = (draft: Draft) => draft.pages.map(each => hasCorrections(draft, each))
  const draft = twoPages()
  expect(corrected(draft)).toEqual([false, false])
  expect(corrected(edited(draft, 3, 'tin foil'))).toEqual([false, true])
  expect(corrected({ ...draft, rows: draft.rows.slice(1) })).toEqual([true, false])
  expect(corrected(joinedAcross())).toEqual([true, true])
})

test('a row joined across pages gives each line once after either is retaken', () => {
  const draft = edited(joinedAcross(), 1, 'birthday cards and stamps')
  expect(texts(withPage(draft, page('c', 'and stamps', 'foil'), 'b'))).toEqual([
    'milk',
    'birthday cards',
    'and stamps',
    'foil',
  ])
  expect(texts(withPage(joinedAcross(), page('c', 'milk', 'birthday card'), 'a'))).toEqual([
    'milk',
    'birthday card',
    'and stamps',
    'foil',
  ])
  expect(texts(withoutPage(edited(draft, 1, 'birthday card and 6 stanps'), 'b'))).toEqual([
    'milk',
    'birthday card',
  ])
})

test('a scan stored by the first release opens whole, and its pages can be removed', () => {
  const stored = {
    ...{ id: 'd', source: 'scan', title: '', note: '', link: null, linksStayText: false },
    ...{ boardId: null, remindAt: null },
    rows: ['milk', 'foil', 'typed in'].map(text => ({ id: text, text, checked: true })),
    pages: ['milk', 'foil'].map(id => ({ photo: `${id}.jpg`, rowIds: [id], leftOut: 0 })),
  }
  const draft = v.parse(draftSchema, stored)
  expect(draft).toEqual(stored)
  expect(hasCorrections(draft, draft.pages[0])).toBe(true)
  expect(texts(withoutPage(draft, 'milk.jpg'))).toEqual(['foil', 'typed in'])
})

describe('Keep as one comes first', () => {
  const scan = (lines: Written[]) =>
    withPage(blank, scannedItems('a', photograph(lines), lexicon, reader))
  const centred = (text: string, y: number, scale = 1): Written => [
    text,
    500 - text.length * 10 * scale,
    y,
    scale,
  ]

  test('for a poster, under its largest text', () => {
    const poster = scan([
      centred('The school presents', 100),
      centred('SUMMER', 250, 3),
      centred('FAIR', 400, 3),
      centred('Saturday 12 June', 560, 1.4),
      centred('Games, cakes and a raffle', 700),
      centred('Entry £2', 780),
      centred('https://example.org/fair', 900),
    ])
    expect(scanAsOne(poster)).toMatchObject({
      title: 'SUMMER FAIR',
      note: 'The school presents\nSaturday 12 June\nGames, cakes and a raffle\nEntry £2\nhttps://example.org/fair',
      rows: null,
    })
  })

  test('for a letter, under its subject', () => {
    const body = ['The class will visit the museum on Friday and will need a', 'packed lunch.']
    const letter = scan(column(0, ['Dear parents,', 'Re: Museum trip', ...body, 'Thank you']))
    const ticked = letter.rows.filter(row => row.checked)
    expect(ticked.map(row => row.text)).toEqual([body.join(' ')])
    expect(scanAsOne(letter)).toMatchObject({
      title: 'Re: Museum trip',
      note: `Dear parents\n${body.join(' ')}\nThank you`,
    })
  })

  test('for a flyer set against the margin, without the lines that were unticked', () => {
    const details = ['15 February, 9am to 3pm', 'Bring:', 'boots', 'Sponsored by Acme']
    const flyer = scan([['Football camp', 0, 40, 1.6], ...column(0, details, 160)])
    flyer.rows.at(-1).checked = false
    expect(scanAsOne(flyer)).toMatchObject({
      title: 'Football camp',
      note: '15 February, 9am to 3pm\nBring:\nboots',
      pages: [],
    })
  })

  test('but not for a list with a big heading', () => {
    const list = scan([['This week', 0, 20, 2], ...column(0, ['dentist 3pm', 'milk', 'eggs'], 140)])
    expect(titleRow(list)).toBeUndefined()
  })
})
