import { loadLexicon } from '@thoughts/core/capture/scan/lexicon'
import { scannedItems } from '@thoughts/core/capture/scan/scannedItems'
import { column, photograph, type Written } from '@thoughts/core/testing/photograph'
import { readerOf } from '@thoughts/core/testing/reader'
import { File, Paths } from 'expo-file-system'
import { Platform } from 'react-native'
import { textRecognizer } from './textRecognizer'

const mockRecognize = jest.fn()
jest.mock('expo-mlkit-ocr/build/ExpoMlkitOcrModule', () => ({
  recognizeText: (uri: string) => mockRecognize(uri),
}))
jest.mock('expo-image/src/ExpoImage', () => ({}))
jest.mock('expo-image/src/ImageModule', () => ({}))
jest.mock('expo-image-manipulator/src/NativeImageManipulatorModule', () => ({}))

const isVision = Platform.OS === 'ios'
const photo = new File(Paths.document, 'scan-photos', 'page.jpg')
beforeAll(() => photo.create({ intermediates: true }))
beforeEach(() => mockRecognize.mockReset())

/** Both boxes are upright, however the text is turned. Vision's are fractions scaled up. */
const reported = ({ x, y, width, height }) =>
  isVision
    ? { x: x + 0.37, y: y + 0.81, width: width + 0.2, height: height - 0.4 }
    : { x: Math.round(x), y: Math.round(y), width: Math.round(width), height: Math.round(height) }

const linesOf = (written: Written[], degrees = 0) =>
  photograph(written, degrees).map(({ text, box, words }) => ({
    text,
    boundingBox: reported(box),
    elements: words.map(word => ({ text: word.text, boundingBox: reported(word.box) })),
  }))

/**
 * As ExpoMlkitOcrModule's sources build it. The Swift sends one block, even for a blank page, sorted
 * by the lines' lower edges. The Kotlin sends ML Kit's blocks in no order, and none for a blank page.
 */
function finds(lines) {
  const bottom = ({ boundingBox }) => boundingBox.y + boundingBox.height
  const groups = isVision
    ? [[...lines].sort((a, b) => bottom(a) - bottom(b))]
    : lines.map(line => [line]).reverse()
  const textOf = some => some.map(({ text }) => text).join('\n')
  const blocks = groups.map(group => ({
    text: textOf(group),
    boundingBox: group[0]?.boundingBox ?? { x: 0, y: 2048, width: 0, height: 0 },
    lines: group,
  }))
  mockRecognize.mockResolvedValue({ text: textOf(blocks), blocks })
}

async function rowsFrom(lines) {
  finds(lines)
  const fragments = await textRecognizer.recognize(photo.uri)
  return scannedItems(photo.uri, fragments, await loadLexicon([]), readerOf()).rows
}
const textsFrom = async lines => (await rowsFrom(lines)).map(({ text }) => text)

test('the kept photo is read as it is, also after an update has moved the app', async () => {
  finds([])
  const onStage = jest.fn()
  const stored = 'file:///old-container/Documents/scan-photos/page.jpg'
  expect(await textRecognizer.recognize(stored, { onStage })).toEqual([])
  expect(mockRecognize.mock.calls).toEqual([[photo.uri]])
  expect(onStage.mock.calls).toEqual([['reading']])
})

describe.each([0, 7, -12, 90, 180])('on a photo turned by %d°', degrees => {
  const read = (...written: Written[][]) => textsFrom(linesOf(written.flat(), degrees))

  test('times, amounts and phone numbers stay with their items', async () => {
    const items = ['Dentist', 'Swimming club', 'Trip money', 'Plumber']
    const details = ['3pm', 'Friday', '£12', '07700 900123']
    expect(await read(column(0, items, 300), column(500, details, 300))).toEqual(
      items.map((item, row) => `${item} ${details[row]}`)
    )
  })

  test('two columns are read down each, even where a line was read straight across', async () => {
    const across = column(0, ['milk'.padEnd(25) + 'soap'], 300)
    expect(
      await read(across, column(0, ['eggs', 'rye bread'], 360), column(500, ['foil', 'tea'], 360))
    ).toEqual(['milk', 'eggs', 'rye bread', 'soap', 'foil', 'tea'])
  })
})

test('a misread word is repaired, and its row knows its place on the photo', async () => {
  const [row] = await rowsFrom(linesOf([['oat miik', 100, 300]]))
  expect(row).toMatchObject({ text: 'oat milk', scan: [{ repairs: [{ read: 'miik' }] }] })
  expect(row.scan[0].strip.x).toBeCloseTo(180, -0.5)
  expect(row.scan[0].strip.y).toBeCloseTo(300, -0.5)
})

test('a line stays whole when its words have no boxes of their own', async () => {
  const [first, second] = linesOf(column(0, ['oat milk', 'eggs']))
  // Vision then repeats the line's box, and ML Kit sends an empty one.
  const boundingBox = isVision ? first.boundingBox : {}
  const elements = first.elements.map(({ text }) => ({ text, boundingBox }))
  expect(await textsFrom([{ ...first, elements }, second])).toEqual(['oat milk', 'eggs'])
})

test('a line whose own box is empty comes last', async () => {
  const unplaced = { text: 'rice', boundingBox: {}, elements: [{ text: 'rice', boundingBox: {} }] }
  expect(await textsFrom([unplaced, ...linesOf(column(0, ['milk']))])).toEqual(['milk', 'rice'])
})

test('a failure names no file, and a photo that is gone is not asked for', async () => {
  mockRecognize.mockRejectedValue(new Error('Failed to load image from: /private/list.jpg'))
  for (const uri of [photo.uri, photo.uri.replace('page', 'gone')]) {
    await expect(textRecognizer.recognize(uri)).rejects.toMatchObject({ message: 'failed' })
  }
  expect(mockRecognize).toHaveBeenCalledTimes(1)
})

test('a cancel does not wait for the recognizer', async () => {
  const cancel = new AbortController()
  mockRecognize.mockImplementation(() => new Promise(() => cancel.abort()))
  const scan = () => textRecognizer.recognize(photo.uri, { signal: cancel.signal })
  await expect(scan()).rejects.toMatchObject({ reason: 'cancelled' })
  await expect(scan()).rejects.toMatchObject({ reason: 'cancelled' })
  expect(mockRecognize).toHaveBeenCalledTimes(1)
})
