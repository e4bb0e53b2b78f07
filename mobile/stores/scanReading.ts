import { context } from '@/lib/context'
import { t } from '@/lib/i18n'
import { failAs } from '@/lib/scan/scanProblems'
import { textRecognizer } from '@/lib/scan/textRecognizer'
import { blankDraft } from '@thoughts/core/capture/draft'
import { loadLexicon } from '@thoughts/core/capture/scan/lexicon'
import { withoutPage, withPage } from '@thoughts/core/capture/scan/pages'
import { scannedItems } from '@thoughts/core/capture/scan/scannedItems'
import { ScanProblem, type RecognizeOptions } from '@thoughts/core/ports/textRecognizer'
import { currentReader } from './captureCommands'
import { getDraft, putDraft } from './drafts'
import { loadHistory } from './history'
import { notifyProblem, tryWrite } from './notice'
import { keepShared } from './scan'
import { keepPhoto, sweepPhotos } from './scanPhotos'
import { dropShared, sharedImages } from './scanQueue'

/** Where a photo's lines go. A retaken page is replaced only once the new one has been read. */
export interface PageTarget {
  draftKey: string
  retaken?: string
  boardId?: string | null
}

const MOST_THOUGHTS = 2000
/** Milliseconds. Years of history can take longer to load than a photo to read. */
const HISTORY_WAIT = 250

/** Last month's shopping is finished by now, and is the best guide to this month's. */
async function ownTexts(): Promise<string[]> {
  const late = new Promise<void>(resolve => setTimeout(resolve, HISTORY_WAIT))
  const finished = (await Promise.race([loadHistory(), late]))?.finished ?? []
  const { boards, thoughts } = currentReader()
  const recent = [thoughts, finished].flatMap(some => some.slice(0, MOST_THOUGHTS))
  return [...[...boards.values()].map(({ name }) => name), ...recent.map(({ title }) => title)]
}

/** Loads what reading needs while the photo is being taken. */
export function prepareReading(): void {
  textRecognizer.prepare?.()
  // If this fails, the reading tries again and says so.
  Promise.all([loadLexicon([]), loadHistory()]).catch(() => {})
}

/** False if the photo holds no text. */
async function readKept(
  photo: string,
  { draftKey, retaken, boardId }: PageTarget,
  options: RecognizeOptions
): Promise<boolean> {
  const [fragments, lexicon] = await Promise.all([
    textRecognizer.recognize(photo, options),
    ownTexts().then(loadLexicon).catch(failAs('unloaded')),
  ])
  if (options.signal?.aborted) throw new ScanProblem('cancelled')
  const items = scannedItems(photo, fragments, lexicon, currentReader())
  if (items.rows.length === 0) return false
  const draft = withPage(
    getDraft(draftKey) ?? blankDraft(context.newId(), 'scan', boardId),
    items,
    retaken
  )
  tryWrite(() => putDraft(draftKey, draft))
  return true
}

/** Reads a photo into a scan's review. False if it holds no text. */
export function readPage(
  uri: string,
  target: PageTarget,
  options: RecognizeOptions
): Promise<boolean> {
  return keepPhoto(uri, photo => readKept(photo, target, options))
}

/** Reads every shared image in turn. One that fails stays, with those after it, for another try. */
export async function readShared(options: RecognizeOptions): Promise<void> {
  let blank = 0
  for (;;) {
    await keepShared()
    const [image] = sharedImages()
    if (!image) return
    const { uri, draftKey } = image
    // The app may have stopped between adding its page and crossing it off.
    const isRead = getDraft(draftKey)?.pages.some(page => page.photo === uri)
    if (!isRead && !(await readKept(uri, { draftKey }, options))) {
      notifyProblem(t('scan.noTextShared', { count: ++blank }))
    }
    dropShared(other => other === image)
    sweepPhotos()
  }
}

export function cancelShared(): void {
  dropShared(() => true)
  sweepPhotos()
}

/** Without its last page and rows, the scan is over. */
export function removePage(draftKey: string, photo: string): void {
  const draft = getDraft(draftKey)
  const rest = draft && withoutPage(draft, photo)
  tryWrite(() => putDraft(draftKey, rest?.pages.length || rest?.rows?.length ? rest : undefined))
  sweepPhotos()
}

export function endScan(draftKey: string): void {
  tryWrite(() => putDraft(draftKey, undefined))
  sweepPhotos()
}
