import { context } from '@/lib/context'
import { putDraft, TYPED_DRAFT, useDrafts } from '@/stores/drafts'
import { blankDraft, isBlank } from '@thoughts/core/capture/draft'
import { openSheet } from '../ui/sheetStack'
import { CaptureSheet } from './CaptureSheet'

/** Opens Quick Capture on the draft in progress, or else on a new one for the given Board. */
export function openCapture(boardId: string | null, { listening = false } = {}): void {
  const draft = useDrafts.getState()[TYPED_DRAFT]
  if (!draft || isBlank(draft)) putDraft(TYPED_DRAFT, blankDraft(context.newId(), 'typed', boardId))
  openSheet(
    <CaptureSheet
      key={TYPED_DRAFT}
      draftKey={TYPED_DRAFT}
      openedIn={boardId}
      startListening={listening}
    />
  )
}
