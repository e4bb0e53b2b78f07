import { deviceLocale } from '@/lib/locale'
import type { Fragment } from '@thoughts/core/capture/scan/pageTilt'
import {
  ScanProblem,
  type RecognizeOptions,
  type TextRecognizer,
} from '@thoughts/core/ports/textRecognizer'
import { scaledDownCanvas } from './scaledDownCanvas'
import { photos } from './photos'
import { cancellable } from './scanProblems'
import type { WorkerReply, WorkerRequest } from './worker/main'

/** Written by scripts/buildOcr.ts. */
const WORKER_ADDRESS = '/ocr/worker.js'

/** A worker with its engine loaded, waiting for the next photo. */
let idleWorker: Worker | undefined

function readInWorker(
  photo: ImageBitmap,
  { signal, onStage }: RecognizeOptions
): Promise<Fragment[]> {
  if (!idleWorker) onStage?.('loading')
  const worker = idleWorker ?? new Worker(WORKER_ADDRESS, { type: 'module' })
  idleWorker = undefined
  return new Promise((resolve, reject) => {
    let isLoaded = false
    // Ending the worker is the only way to interrupt the engine; the next scan starts a new one.
    const giveUp = (): void => {
      worker.terminate()
      reject(new ScanProblem(isLoaded ? 'failed' : 'unloaded'))
    }
    signal?.addEventListener('abort', giveUp)
    worker.onerror = giveUp
    worker.onmessage = ({ data }: MessageEvent<WorkerReply>) => {
      isLoaded ||= data.type === 'reading'
      if (data.type === 'reading') return onStage?.('reading')
      if (data.type === 'failed') return giveUp()
      signal?.removeEventListener('abort', giveUp)
      idleWorker?.terminate()
      idleWorker = worker
      resolve(data.fragments)
    }
    worker.postMessage({ photo, locale: deviceLocale } satisfies WorkerRequest, [photo])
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
