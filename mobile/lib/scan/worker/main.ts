import { readingOrder } from '@thoughts/core/capture/scan/readingOrder'
import { loadModels } from './models'
import { readPhoto } from './readPhoto'

export type WorkerReply =
  { type: 'reading' } | { type: 'read'; lines: string[] } | { type: 'failed' }

const reply = (message: WorkerReply): void => self.postMessage(message)
const loading = loadModels()

self.onmessage = async ({ data: photo }: MessageEvent<ImageBitmap>) => {
  try {
    const models = await loading
    reply({ type: 'reading' })
    reply({ type: 'read', lines: readingOrder(await readPhoto(models, photo)) })
  } catch {
    reply({ type: 'failed' })
  } finally {
    photo.close()
  }
}
