import { isAndroid, mockNative } from './platform'

export const APP_GROUP = 'file:///private/AppGroup/A1B2/'

/** The in-memory module that expo-file-system ships for tests, kept from one launch to the next. */
export function installFileSystem() {
  const native = jest.requireActual('../../node_modules/expo-file-system/mocks/FileSystem')
  native.__resetMockFileSystem()
  const folders = [native.cacheDirectory, native.documentDirectory, APP_GROUP]
  new native.FileSystemDirectory(APP_GROUP).create({ intermediates: true })
  const appleSharedContainers = isAndroid ? {} : { 'group.com.example.thoughts': APP_GROUP }
  mockNative('expo-file-system/src/ExpoFileSystem', { ...native, appleSharedContainers })

  const listIn = (folder: string): string[] =>
    new native.FileSystemDirectory(folder)
      .listAsRecords()
      .flatMap(({ uri, isDirectory }) => (isDirectory ? listIn(uri) : uri))
  return {
    cache: native.cacheDirectory as string,
    read: (uri: string): string => new native.FileSystemFile(uri).textSync(),
    write(uri: string, text: string): string {
      new native.FileSystemFile(uri).write(text)
      return uri
    },
    /** Everything in the app's folders and its App Group. */
    list: () => folders.flatMap(listIn),
  }
}

export type Files = ReturnType<typeof installFileSystem>
