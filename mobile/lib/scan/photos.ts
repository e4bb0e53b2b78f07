import { Directory, File, Paths } from 'expo-file-system'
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

/**
 * The camera, the picker, the manipulator and Android's shares write to the app's own cache. The
 * iOS share extension writes to the App Group, whose address may or may not start with /private.
 */
function isTemporary(uri: string): boolean {
  const folder = uri.split('/').at(-2)
  const groups = Object.values(Paths.appleSharedContainers)
  return (
    (uri.startsWith(Paths.cache.uri) && !uri.includes('/../')) ||
    groups.some(group => group.name === folder)
  )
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
  keep: uri => keep(uri).catch(failAs('failed')),
  async resolve(uri) {
    const file = keptFile(uri)
    return file?.exists ? file.uri : null
  },
  discard(uri) {
    try {
      if (isTemporary(uri)) new File(uri).delete()
    } catch {
      // It is gone already, or the system will clear it. The scan must not fail for that.
    }
  },
  async remove(uri) {
    const file = keptFile(uri)
    if (file?.exists) file.delete()
  },
}
