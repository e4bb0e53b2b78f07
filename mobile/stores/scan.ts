import { context } from '@/lib/context'
import { photos } from '@/lib/scan/photos'
import { textRecognizer } from '@/lib/scan/textRecognizer'
import { blankDraft, toRows } from '@thoughts/core/capture/draft'
import { withinRowLimit } from '@thoughts/core/capture/review'
import { scannedItems } from '@thoughts/core/capture/scan/scannedItems'
import { ScanProblem, type RecognizeOptions } from '@thoughts/core/ports/textRecognizer'
import { getDraft, putDraft, SCAN_DRAFT } from './drafts'

interface PageOptions extends RecognizeOptions {
  /** Replaces the last page, but only once the new one has been read. */
  retake: boolean
  boardId: string | null
}

/** Reads a photo into the scan's review list. False if it holds no text. */
export async function readPage(
  uri: string,
  { retake, boardId, ...options }: PageOptions
): Promise<boolean> {
  // The original can be huge, and is decoded only for this copy.
  const kept = await photos.keep(uri).finally(() => photos.discard(uri))
  let added = false
  try {
    const photo = await photos.resolve(kept)
    if (!photo) throw new ScanProblem('failed')
    const { items, leftOut } = scannedItems(await textRecognizer.recognize(photo, options))
    if (items.length === 0) return false

    const draft = getDraft(SCAN_DRAFT) ?? blankDraft(context.newId(), 'scan', boardId)
    const replaced = retake ? draft.pages.at(-1) : undefined
    const fresh = toRows(items, context.newId)
    const earlier = (draft.rows ?? []).filter(({ id }) => !replaced?.rowIds.includes(id))
    const rows = withinRowLimit([...earlier, ...fresh])
    const page = { photo: kept, rowIds: fresh.map(({ id }) => id), leftOut }
    added = true
    if (replaced) photos.discard(replaced.photo)
    putDraft(SCAN_DRAFT, {
      ...draft,
      rows,
      pages: [...draft.pages.filter(other => other !== replaced), page],
    })
    return true
  } finally {
    if (!added) photos.discard(kept)
  }
}

export function endScan(pages: readonly { photo: string }[]): void {
  putDraft(SCAN_DRAFT, undefined)
  pages.forEach(({ photo }) => photos.discard(photo))
}
