import type { DraftEditor } from '@/hooks/useDraftEditor'
import { explain } from '@/lib/explain'
import { t } from '@/lib/i18n'
import { SCAN_DRAFT, useDrafts } from '@/stores/drafts'
import { showPendingShares, waitingKeys } from '@/stores/incoming'
import { useRecords } from '@/stores/records'
import { noteExcess, trimToFit, type Draft } from '@thoughts/core/capture/draft'
import { findSavedLink } from '@thoughts/core/capture/text/links'
import { LIMITS } from '@thoughts/core/model/limits'
import type { ThoughtText } from '@thoughts/core/model/records'
import { UserError } from '@thoughts/core/model/userError'
import { boardOf } from '@thoughts/core/organize/catalog'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { ReminderNotice } from '../reminder/ReminderNotice'
import { Message } from '../ui/Message'
import { useCloseSheet } from '../ui/sheetStack'
import { useAnnouncement } from '../ui/useAnnouncement'

interface Props {
  draft: Draft
  text: ThoughtText
  editor: DraftEditor
}

export function DraftMessages({ draft, text, editor }: Props): ReactNode {
  const { problem, confirmation, update } = editor
  const excess = noteExcess(text)
  const tooLong = excess > 0 && explain(new UserError('noteTooLong', excess))
  const overflows = draft.title.length > LIMITS.title && text.note !== draft.note.trim()
  useAnnouncement(confirmation?.text)
  return (
    <>
      {problem && problem !== tooLong && <Message kind="problem" text={problem} />}
      {tooLong && (
        <Message
          kind="problem"
          text={tooLong}
          action={{ label: t('capture.trim'), run: () => update(trimToFit) }}
        />
      )}
      {overflows && excess === 0 && <Message text={t('capture.overflow')} />}
      {text.link && <AlreadySaved link={text.link} draftId={draft.id} />}
      {draft.remindAt && <ReminderNotice onlyIfOff />}
      <View role="status">{confirmation && <Message {...confirmation} />}</View>
    </>
  )
}

function AlreadySaved({ link, draftId }: { link: string; draftId: string }): ReactNode {
  const twin = findSavedLink(
    useRecords(state => state.thoughts),
    link
  )
  const board = useRecords(({ boards }) => twin && boardOf(boards, twin))
  if (!twin || twin.id === draftId) return null
  const place = board?.name ?? t('common.inbox')
  return (
    <Message
      text={t(twin.status === 'done' ? 'capture.alreadyDone' : 'capture.alreadySaved', { place })}
    />
  )
}

/** The way back to shares and scans that were left unsaved. */
export function WaitingDrafts({ onScan }: { onScan(): void }): ReactNode {
  const count = useDrafts(drafts => waitingKeys(drafts).length)
  const hasScan = useDrafts(({ captures }) => captures[SCAN_DRAFT] !== undefined)
  const close = useCloseSheet()
  const label = t('capture.resume')
  const openShares = (): void => {
    close()
    showPendingShares(waitingKeys(useDrafts.getState()))
  }
  return (
    <>
      {count > 0 && (
        <Message text={t('capture.waiting', { count })} action={{ label, run: openShares }} />
      )}
      {hasScan && <Message text={t('capture.scanWaiting')} action={{ label, run: onScan }} />}
    </>
  )
}
