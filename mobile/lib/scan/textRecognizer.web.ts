import type { RecognizeOptions, TextRecognizer } from '@thoughts/core/ports/textRecognizer'
import { scaledDownCanvas } from './scaledDownCanvas'
import { photos } from './photos'
import { cancellable } from './scanProblems'
import type { WorkerReply } from './worker/main'

/** Written by scripts/buildOcr.ts. */
const WORKER_ADDRESS = '/ocr/worker.js'

/** A worker with its engine loaded, waiting for the next photo. */
let idleWorker: Worker | undefined

function readInWorker(
  photo: ImageBitmap,
  { signal, onStage }: RecognizeOptions
): Promise<string[]> {
  if (!idleWorker) onStage?.('loading')
  const worker = idleWorker ?? new Worker(WORKER_ADDRESS, { type: 'module' })
  idleWorker = undefined
  return new Promise<string[]>((resolve, reject) => {
    // Ending the worker is the only way to interrupt the engine; the next scan starts a new one.
    const giveUp = (): void => {
      worker.terminate()
      reject()
    }
    signal?.addEventListener('abort', giveUp)
    worker.onerror = giveUp
    worker.onmessage = ({ data }: MessageEvent<WorkerReply>) => {
      if (data.type === 'reading') return onStage?.('reading')
      if (data.type === 'failed') return giveUp()
      signal?.removeEventListener('abort', giveUp)
      idleWorker?.terminate()
      idleWorker = worker
      resolve(data.lines)
    }
    worker.postMessage(photo, [photo])
  })
}

/** PaddleOCR, fetched from the app's own files on the first scan. */
export const textRecognizer: TextRecognizer = {
  recognize: (uri, options = {}) =>
    cancellable(options.signal, async () => {
      const canvas = await scaledDownCanvas((await photos.resolve(uri)) ?? uri)
      options.signal?.throwIfAborted()
      return readInWorker(canvas.transferToImageBitmap(), options)
    }),
}
