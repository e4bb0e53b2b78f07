import { afterPaint } from '@/lib/afterPaint'
import { context } from '@/lib/context'
import { t } from '@/lib/i18n'
import { watchDroppedImages } from '@/lib/scan/droppedImages'
import { photos } from '@/lib/scan/photos'
import { describeScanProblem } from '@/lib/scan/scanProblems'
import { iso } from '@thoughts/core/model/time'
import { SCAN_DRAFT, useDrafts } from './drafts'
import { notifyProblem } from './notice'
import { keepPhoto, watchPhotos } from './scanPhotos'
import { changeShared, dropShared, sharedImages, useSharedImages } from './scanQueue'

const MOST_IMAGES = 20

/** The scans under review, the latest last. A share that arrives during one goes on top of it. */
export function scanKeys({ captures } = useDrafts.getState()): string[] {
  return Object.keys(captures)
    .filter(key => key.startsWith(SCAN_DRAFT) && captures[key])
    .sort()
}

let arrivals = 0

/** Stores the images at once, so that they are read even if the app stops first. */
export function receiveImages(uris: string[]): void {
  if (uris.length > MOST_IMAGES) {
    uris.forEach(photos.discard)
    return notifyProblem(t('scan.tooMany', { count: uris.length, most: MOST_IMAGES }))
  }
  const isFirst = scanKeys().length === 0 && sharedImages().length === 0
  const draftKey = isFirst
    ? SCAN_DRAFT
    : `${SCAN_DRAFT}/${iso(context.now())}-${String(arrivals++).padStart(4, '0')}`
  const fresh = [...new Set(uris)].filter(uri => sharedImages().every(image => image.uri !== uri))
  changeShared(images => [...images, ...fresh.map(uri => ({ uri, isKept: false, draftKey }))])
  void keepShared()
}

let keeping = Promise.resolve()

/** Swaps each share's copy, which may be huge and short-lived, for a small one of the app's own. */
export function keepShared(): Promise<void> {
  return (keeping = keeping.then(async () => {
    for (const image of sharedImages().filter(({ isKept }) => !isKept)) {
      await keepPhoto(image.uri, async uri => {
        changeShared(images =>
          images.map(each => (each === image ? { ...image, uri, isKept: true } : each))
        )
      }).catch(error => {
        notifyProblem(describeScanProblem(error))
        dropShared(each => each === image)
      })
    }
  }))
}

/** Opens the scanner for each share of images, and for any that were unread when the app stopped. */
export function watchImages(openScan: () => void): () => void {
  const stops = [
    watchDroppedImages(receiveImages),
    afterPaint(() => {
      if (sharedImages().length > 0) openScan()
      stops.push(
        useSharedImages.subscribe(({ images }, before) => {
          if (images.length > before.images.length) openScan()
        }),
        watchPhotos()
      )
    }),
  ]
  return () => stops.forEach(stop => stop())
}
