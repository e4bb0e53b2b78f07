import { Directory, File, Paths } from 'expo-file-system'
import { choosePhoto } from './choosePhoto'
import { scaledDownCopy } from './scaledDownCopy'
import { failAs } from './scanProblems'
import type { Photos } from './types'

// Among the documents, since the system may empty the cache in the middle of a review.
const KEPT_FOLDER = 'scan-photos'

/** Found by name, because iOS moves the app's folders with each update. */
function keptFile(uri: string): File | null {
  const [folder, name] = uri.split('/').slice(-2)
  return folder === KEPT_FOLDER && name ? new File(Paths.document, KEPT_FOLDER, name) : null
}

async function keep(uri: string): Promise<string> {
  const copy = await scaledDownCopy(uri)
  try {
    const folder = new Directory(Paths.document, KEPT_FOLDER)
    folder.create({ idempotent: true })
    const kept = new File(folder, Paths.basename(copy))
    await new File(copy).move(kept)
    return kept.uri
  } finally {
    photos.discard(copy)
  }
}

export const photos: Photos = {
  choose: choosePhoto,
  keep: uri => keep(uri).catch(failAs('failed')),
  async resolve(uri) {
    const file = keptFile(uri)
    return file?.exists ? file.uri : null
  },
  discard(uri) {
    try {
      // The camera, the picker and the manipulator all write to the app's own cache.
      const isTemporary = uri.startsWith(Paths.cache.uri) && !uri.includes('/../')
      const file = isTemporary ? new File(uri) : keptFile(uri)
      if (file?.exists) file.delete()
    } catch {
      // A photo left behind must not fail the save that follows.
    }
  },
}
