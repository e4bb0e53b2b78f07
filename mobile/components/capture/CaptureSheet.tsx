import { useDraftEditor } from '@/hooks/useDraftEditor'
import { useLastDefined } from '@/hooks/useLastDefined'
import { context } from '@/lib/context'
import { t } from '@/lib/i18n'
import { dropDraft, putDraft, TYPED_DRAFT, useDrafts } from '@/stores/drafts'
import { finishOffer, offer, useOffers } from '@/stores/incoming'
import { notify, tryWrite } from '@/stores/notice'
import type { Dictation } from '@thoughts/core/capture/dictation'
import { blankDraft, keepAsOne } from '@thoughts/core/capture/draft'
import X from 'lucide-react-native/icons/x'
import { use, useEffect, useState, type ReactNode } from 'react'
import { Button, IconButton } from '../ui/Button'
import { Sheet, SheetHeading } from '../ui/Sheet'
import { SheetContext, useCloseSheet } from '../ui/sheetStack'
import { DraftForm } from './DraftForm'
import { ReviewList } from './ReviewList'
import { VoicePanel } from './VoicePanel'

interface Props {
  draftKey: string
  startListening?: boolean
}

/** Quick Capture, and the receiver of a share: the same sheet on different drafts. */
export function CaptureSheet({ draftKey, startListening = false }: Props): ReactNode {
  const { closing } = use(SheetContext)
  const close = useCloseSheet()
  const editor = useDraftEditor(draftKey)
  const stored = useDrafts(drafts => drafts[draftKey])
  const draft = useLastDefined(closing ? undefined : stored)
  const [listening, setListening] = useState(startListening)
  const [voiceProblem, setVoiceProblem] = useState<Dictation['problem']>(null)
  const isOwn = draftKey === TYPED_DRAFT
  const isOffered = useOffers(({ keys }) => keys.includes(draftKey))

  useEffect(() => {
    // Quick Capture's own offer is met once it shows; the next share waits until this one closes.
    if (isOffered && (isOwn ? !closing : closing)) finishOffer(draftKey)
  }, [closing, draftKey, isOffered, isOwn])
  useEffect(() => {
    // Another browser tab has saved or cleared it.
    if (stored || closing) return
    if (isOwn) putDraft(draftKey, blankDraft(context.newId(), 'typed'))
    else close()
  }, [stored, closing, isOwn, draftKey, close])
  if (!draft) return null

  const save = (): void => {
    if (editor.save()) close()
  }
  const discard = (): void => {
    close()
    dropDraft(draftKey)
    const bringBack = (): void => {
      tryWrite(() => putDraft(draftKey, draft))
      offer([draftKey])
    }
    notify(t('capture.discarded'), {
      action: { label: t('common.undo'), run: bringBack },
      urgent: true,
    })
  }
  const endListening = (problem: Dictation['problem']): void => {
    setListening(false)
    setVoiceProblem(problem)
  }
  const label = t(draft.source === 'shared' ? 'capture.shared' : 'capture.open')
  const heading = (title: string): ReactNode => (
    <SheetHeading title={title}>
      <Button kind="quiet" label={t('capture.discard')} onPress={isOwn ? editor.clear : discard} />
      <IconButton glyph={X} tone="soft" label={t('common.close')} onPress={close} />
    </SheetHeading>
  )

  return (
    <Sheet label={label}>
      {listening ? (
        !closing && (
          <VoicePanel
            draft={draft}
            onDraft={next => editor.update(() => next)}
            onEnd={endListening}
          />
        )
      ) : draft.rows ? (
        <>
          {heading(t('capture.reviewTitle'))}
          <ReviewList draft={draft} editor={editor} voiceProblem={voiceProblem} onSave={save}>
            <Button
              kind="tonal"
              label={t('capture.keepAsOne')}
              onPress={() => editor.update(keepAsOne)}
            />
          </ReviewList>
        </>
      ) : (
        <>
          {!isOwn && heading(t(draft.source === 'shared' ? 'capture.sharedTitle' : 'capture.open'))}
          <DraftForm
            draft={draft}
            editor={editor}
            isOwn={isOwn}
            voiceProblem={voiceProblem}
            onSave={save}
            onListen={() => setListening(true)}
          />
        </>
      )}
    </Sheet>
  )
}
