import { startDraft } from '@/stores/captureCommands'
import { getDraft, TYPED_DRAFT } from '@/stores/drafts'
import { isBlank } from '@thoughts/core/capture/draft'
import { openSheet } from '../ui/sheetStack'
import { CaptureSheet } from './CaptureSheet'

/** Opens Quick Capture on the draft in progress, or else on a new one for the given Board. */
export function openCapture(boardId: string | null, { listening = false } = {}): void {
  const draft = getDraft(TYPED_DRAFT)
  if (!draft || isBlank(draft)) startDraft(TYPED_DRAFT, boardId)
  openSheet(
    <CaptureSheet
      key={TYPED_DRAFT}
      draftKey={TYPED_DRAFT}
      openedIn={boardId}
      startListening={listening}
    />
  )
}
