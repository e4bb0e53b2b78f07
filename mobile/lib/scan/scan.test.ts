import { readingOrder } from '@thoughts/core/capture/scan/readingOrder'
import { Directory, File, Paths } from 'expo-file-system'
import { Platform } from 'react-native'
import { requestCamera } from './cameraAccess'
import { choosePhoto } from './choosePhoto'
import { photos } from './photos'
import { textRecognizer } from './textRecognizer'

const mockRecognize = jest.fn()
const mockPick = jest.fn()
const mockRequest = jest.fn()
const mockSaved: { width: number; height: number }[] = []
const mockUnreleased = new Set<object>()
const mockDiskCache = new Set<string>()

jest.mock('expo-mlkit-ocr/build/ExpoMlkitOcrModule', () => ({
  recognizeText: (uri: string) => mockRecognize(uri),
}))
jest.mock('expo-image-picker/src/ExponentImagePicker', () => ({
  launchImageLibraryAsync: (options: object) => mockPick(options),
}))
jest.mock(
  '../../../node_modules/react-native-permissions/dist/commonjs/specs/NativeRNPermissions',
  () => ({ request: (name: string) => mockRequest(name) })
)
const mockShared = (fields: object) => {
  const object = { ...fields, release: () => mockUnreleased.delete(object) }
  mockUnreleased.add(object)
  return object
}
// A picture here is a file that holds its size as JSON.
jest.mock('expo-image/src/ExpoImage', () => ({}))
jest.mock('expo-image/src/ImageModule', () => ({
  async loadAsync({ uri }, { maxWidth, maxHeight }) {
    const { File } = require('expo-file-system')
    const { width, height } = JSON.parse(new File(uri).textSync())
    const scale = Math.min(1, maxWidth / width, maxHeight / height)
    mockDiskCache.add(uri)
    return mockShared({ width: width * scale, height: height * scale })
  },
  clearDiskCache: async () => mockDiskCache.clear(),
}))
jest.mock('expo-image-manipulator/src/NativeImageManipulatorModule', () => ({
  manipulate({ width, height }) {
    const { File, Paths } = require('expo-file-system')
    async function saveAsync() {
      const file = new File(Paths.cache, `copy-${mockSaved.push({ width, height })}.jpg`)
      file.write(JSON.stringify({ width, height }))
      return { uri: file.uri, width, height, base64: null }
    }
    return mockShared({ renderAsync: async () => mockShared({ saveAsync }) })
  },
}))

function shot(content = '{"width":6000,"height":8000}', folder = Paths.cache): string {
  const file = new File(folder, 'shot.jpg')
  file.write(content)
  return file.uri
}
const cached = () => Paths.cache.list().map(entry => entry.name)
const box = (y: number, x = 40) => ({ x, y, width: 160, height: 50 })
const line = (text: string, boundingBox: object) => ({
  text,
  boundingBox,
  elements: [{ text, boundingBox }],
})

/** Vision sends one block sorted by height; ML Kit sends its blocks in any order. */
function reply(...lines: ReturnType<typeof line>[]) {
  const groups = Platform.OS === 'ios' ? [lines] : lines.map(each => [each]).reverse()
  return {
    text: '',
    blocks: groups.map(group => ({ text: '', boundingBox: box(0), lines: group })),
  }
}

async function linesOn(uri: string, options?: object): Promise<string[]> {
  const lines = readingOrder(await textRecognizer.recognize(uri, options))
  return lines.map(({ parts }) => parts.map(({ text }) => text).join(' '))
}

beforeEach(() => {
  mockRecognize.mockReset()
  Paths.cache.create({ idempotent: true, intermediates: true })
  Paths.cache.list().forEach(entry => entry.delete())
})
afterEach(() => expect([...mockUnreleased, ...mockDiskCache]).toEqual([]))

describe('recognize', () => {
  test('reads a scaled-down copy of a 48-megapixel photo by column, then deletes the copy', async () => {
    mockRecognize.mockResolvedValue(
      reply(
        line('milk', box(100)),
        line('soap', box(104, 600)),
        line('eggs', box(200)),
        line('foil', box(204, 600))
      )
    )
    const onStage = jest.fn()
    expect(await linesOn(shot(), { onStage })).toEqual(['milk', 'eggs', 'soap', 'foil'])
    expect(mockSaved.at(-1)).toEqual({ width: 1536, height: 2048 })
    expect(mockRecognize).toHaveBeenCalledWith(expect.stringMatching(/^file:.*copy-/))
    expect(onStage.mock.calls).toEqual([['reading']])
    expect(cached()).toEqual(['shot.jpg'])
  })

  test('keeps a line whose box is empty, and finds nothing on a blank page', async () => {
    mockRecognize
      .mockResolvedValueOnce(reply(line('rice', {}), line('milk', box(100))))
      .mockResolvedValueOnce(reply())
    expect(await linesOn(shot())).toEqual(['milk', 'rice'])
    expect(await linesOn(shot())).toEqual([])
  })

  test('keeps times with their items, and parts columns that were read straight across', async () => {
    // Vision's boxes are fractions scaled up, and ML Kit's whole pixels.
    const at = (x: number, y: number, width: number) =>
      Platform.OS === 'ios'
        ? { x: x + 0.37, y: y + 0.81, width: width + 0.2, height: 49.6 }
        : { x, y, width, height: 50 }
    const across = (y: number, left: string, right: string) => ({
      text: `${left} ${right}`,
      boundingBox: at(40, y, 720),
      elements: [
        { text: left, boundingBox: at(40, y, 160) },
        { text: right, boundingBox: at(600, y, 160) },
      ],
    })
    mockRecognize
      .mockResolvedValueOnce(
        reply(
          across(300, 'Dentist', '3pm'),
          line('Piano', at(40, 400, 120)),
          line('Friday', at(600, 403, 150))
        )
      )
      .mockResolvedValueOnce(reply(across(300, 'milk', 'soap'), across(400, 'eggs', 'foil')))
    expect(await linesOn(shot())).toEqual(['Dentist 3pm', 'Piano Friday'])
    expect(await linesOn(shot())).toEqual(['milk', 'eggs', 'soap', 'foil'])
  })

  test('keeps a line whole when its words have no boxes of their own', async () => {
    // Vision then repeats the line's box, and ML Kit sends an empty one.
    const boundingBox = Platform.OS === 'ios' ? box(300) : {}
    const elements = ['oat', 'milk'].map(text => ({ text, boundingBox }))
    mockRecognize.mockResolvedValue(
      reply({ text: 'oat milk', boundingBox: box(300), elements }, line('eggs', box(400)))
    )
    expect(await linesOn(shot())).toEqual(['oat milk', 'eggs'])
  })

  test('tells a file that is no picture from a failure, and names no file', async () => {
    await expect(textRecognizer.recognize(shot('%PDF'))).rejects.toMatchObject({
      reason: 'notPicture',
    })
    mockRecognize.mockRejectedValue(new Error('Failed to load image from: /private/list.jpg'))
    await expect(textRecognizer.recognize(shot())).rejects.toMatchObject({
      reason: 'failed',
      message: 'failed',
    })
    expect(cached()).toEqual(['shot.jpg'])
  })

  test('a cancel does not wait for the recognizer, and its copy is still deleted', async () => {
    const cancel = new AbortController()
    let finish = (_: object) => {}
    mockRecognize.mockImplementation(() => {
      cancel.abort()
      return new Promise(resolve => (finish = resolve))
    })
    const scan = () => textRecognizer.recognize(shot(), { signal: cancel.signal })
    await expect(scan()).rejects.toMatchObject({ reason: 'cancelled' })
    await expect(scan()).rejects.toMatchObject({ reason: 'cancelled' })
    finish(reply())
    await new Promise(resolve => setTimeout(resolve))
    expect(mockRecognize).toHaveBeenCalledTimes(1)
    expect(cached()).toEqual(['shot.jpg'])
  })
})

describe('photos', () => {
  test('a kept copy leaves the cache, is found after the app has moved, and can be discarded', async () => {
    const source = shot('{"width":640,"height":480}')
    const kept = await photos.keep(source)
    photos.discard(source)
    expect(cached()).toEqual([])
    expect(JSON.parse(new File(kept).textSync())).toEqual({ width: 640, height: 480 })

    const beforeUpdate = kept.replace(Paths.document.uri, 'file:///old-container/Documents/')
    expect(await photos.resolve(beforeUpdate)).toBe(kept)
    photos.discard(beforeUpdate)
    expect(await photos.resolve(kept)).toBeNull()
  })

  test("the share extension's copy is deleted, and nothing else in the App Group", () => {
    const group = new Directory('file:///var/mobile/Containers/Shared/AppGroup/7F3A/')
    jest.spyOn(Paths, 'appleSharedContainers', 'get').mockReturnValue({ 'group.thoughts': group })
    const reported = new Directory(group.uri.replace('/var', '/private/var'))
    const settings = new Directory(reported, 'Library')
    settings.create({ intermediates: true })
    const uris = [shot('{}', reported), shot('{}', settings)]
    uris.forEach(photos.discard)
    expect(uris.map(uri => new File(uri).exists)).toEqual([false, true])
  })

  test("the user's own files are never deleted", () => {
    const album = new Directory('file:///storage/DCIM/')
    album.create({ intermediates: true })
    const original = shot('{}', album)
    for (const uri of [
      original,
      `${Paths.cache.uri}../../storage/DCIM/shot.jpg`,
      'content://media/1',
    ])
      photos.discard(uri)
    expect(new File(original).exists).toBe(true)
  })

  test('choosing gives the copy that the picker made, or null', async () => {
    mockPick.mockResolvedValueOnce({
      canceled: false,
      assets: [{ uri: 'file:///cache/ImagePicker/1.heic' }],
    })
    mockPick.mockResolvedValueOnce({ canceled: true, assets: null })
    expect([await choosePhoto(), await choosePhoto()]).toEqual([
      'file:///cache/ImagePicker/1.heic',
      null,
    ])
    expect(mockPick).toHaveBeenCalledWith(
      expect.objectContaining({ quality: 1, preferredAssetRepresentationMode: 'current' })
    )
  })
})

test.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'denied'],
  ['unavailable', 'missing'],
])('a camera that is %s is reported as %s', async (status, access) => {
  mockRequest.mockResolvedValue(status)
  expect(await requestCamera()).toBe(access)
  expect(mockRequest).toHaveBeenLastCalledWith(`${Platform.OS}.permission.CAMERA`)
})
