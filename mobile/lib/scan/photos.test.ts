import { Directory, File, Paths } from 'expo-file-system'
import { Platform } from 'react-native'
import { requestCamera } from './cameraAccess'
import { choosePhoto } from './choosePhoto'
import { photos } from './photos'

const mockPick = jest.fn()
const mockRequest = jest.fn()
const mockSaved: { width: number; height: number }[] = []
const mockUnreleased = new Set<object>()
const mockDiskCache = new Set<string>()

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

beforeEach(() => {
  Paths.cache.create({ idempotent: true, intermediates: true })
  Paths.cache.list().forEach(entry => entry.delete())
})
afterEach(() => expect([...mockUnreleased, ...mockDiskCache]).toEqual([]))

describe('photos', () => {
  test('a 48-megapixel photo is kept scaled down, and a file that is no picture is refused', async () => {
    await photos.keep(shot())
    expect(mockSaved.at(-1)).toEqual({ width: 1536, height: 2048 })
    await expect(photos.keep(shot('%PDF'))).rejects.toMatchObject({ reason: 'notPicture' })
    expect(cached()).toEqual(['shot.jpg'])
  })

  test('a kept copy leaves the cache, is found after the app has moved, and can be removed', async () => {
    const source = shot('{"width":640,"height":480}')
    const kept = await photos.keep(source)
    photos.discard(source)
    expect(cached()).toEqual([])
    expect(JSON.parse(new File(kept).textSync())).toEqual({ width: 640, height: 480 })

    const beforeUpdate = kept.replace(Paths.document.uri, 'file:///old-container/Documents/')
    expect(await photos.resolve(beforeUpdate)).toBe(kept)
    await photos.remove(beforeUpdate)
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

  test("the user's own files are never deleted", async () => {
    const album = new Directory('file:///storage/DCIM/')
    album.create({ intermediates: true })
    const original = shot('{}', album)
    for (const uri of [
      original,
      `${Paths.cache.uri}../../storage/DCIM/shot.jpg`,
      'content://media/1',
    ]) {
      photos.discard(uri)
      await photos.remove(uri)
    }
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
