import { File, Paths } from 'expo-file-system'
import { ShareIntentModule } from 'expo-share-intent'
import { AppState } from 'react-native'
import { handOver } from './handOver'
import type { WatchShares } from './types'

interface SharedFile {
  contentUri?: string
  /** Usually a copy in the cache, under the sender's name for the file. */
  filePath?: string | null
}

interface Payload {
  text?: string
  meta?: { title?: string }
  /** Beside a single file, the library lists a stray pair of strings. */
  files?: SharedFile[]
}

/** The text that came with an image, which plugins/withAndroidShares.js leaves in a file. */
function takeCaption(): string {
  const file = new File(Paths.cache, 'shared-caption')
  if (!file.exists) return ''
  const text = file.textSync()
  file.delete()
  return text
}

function imageUris(files: SharedFile[]): string[] {
  return files.flatMap(({ contentUri, filePath }, index) => {
    if (!contentUri) return []
    const copy = `file://${filePath?.split('/').map(encodeURIComponent).join('/')}`
    // Of several files with one name, only the last is left in the cache.
    const isOverwritten = files.slice(index + 1).some(later => later.filePath === filePath)
    return copy.startsWith(Paths.cache.uri) && !isOverwritten ? copy : contentUri
  })
}

/**
 * Android. The activity holds each share until it is asked for, and is resumed after each one.
 * The library's hook is not used: it forgets a share when the app goes inactive.
 */
export const watchShares: WatchShares = handlers => {
  const inbound = ShareIntentModule!

  function withoutImages(): void {
    const text = takeCaption()
    if (text) handlers.onText({ text })
    handlers.onUnreadable()
  }

  async function collect(): Promise<void> {
    if (!inbound.hasShareIntent('')) return
    try {
      // The module drops the intent itself once it has sent it.
      await inbound.getShareIntent('')
    } catch {
      withoutImages()
    }
  }

  const subscriptions = [
    inbound.addListener('onChange', ({ value }) => {
      const { text, meta, files } = value as Payload
      if (files) handOver(handlers, { text: takeCaption() }, imageUris(files))
      else handlers.onText({ title: meta?.title, text })
    }),
    // After any other error the module either carries on or has no share.
    inbound.addListener('onError', ({ value }) => value.startsWith('empty uri') && withoutImages()),
    AppState.addEventListener('change', state => state === 'active' && void collect()),
  ]
  void collect()
  return () => subscriptions.forEach(subscription => subscription.remove())
}
