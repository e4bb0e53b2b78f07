import { gutter, space } from '@/constants/scales'
import type { DraftEditor } from '@/hooks/useDraftEditor'
import { t } from '@/lib/i18n'
import { useServices } from '@/stores/services'
import { useSuggestedBoardId } from '@/stores/suggestions'
import type { Dictation } from '@thoughts/core/capture/voice/dictation'
import { composeText, isBlank, noteExcess, type Draft } from '@thoughts/core/capture/draft'
import { router } from 'expo-router'
import { use, useEffect, useRef, type ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { ReminderSheet } from '../reminder/ReminderSheet'
import { Field, type FieldHandle } from '../ui/Field'
import { CloseSheetButton } from '../ui/Sheet'
import { openSheet, SheetContext, useCloseSheet } from '../ui/sheetStack'
import { DraftBoards } from './DraftBoards'
import { DraftMessages, WaitingDrafts } from './DraftMessages'
import { DraftOffers } from './DraftOffers'
import { DraftToolbar } from './DraftToolbar'
import { VoiceProblem } from './VoicePanel'

interface Props {
  draft: Draft
  editor: DraftEditor
  /** Quick Capture's own draft, rather than one that came from outside. */
  isOwn: boolean
  voiceProblem: Dictation['problem']
  onSave(): void
  onListen(): void
}

export function DraftForm({
  draft,
  editor,
  isOwn,
  voiceProblem,
  onSave,
  onListen,
}: Props): ReactNode {
  const close = useCloseSheet()
  const { covered } = use(SheetContext)
  const title = useRef<FieldHandle>(null)
  const canSpeak = useServices(state => state.voiceSupported)
  const text = composeText(draft)
  const isEmpty = isBlank(draft)
  const suggested = useSuggestedBoardId(text.title ? text : null)

  useEffect(() => {
    if (isOwn && !covered) title.current?.focus()
  }, [isOwn, covered, draft.id])

  const setReminder = (remindAt: string | null): void =>
    editor.update(current => ({ ...current, remindAt }))
  const askWhen = (): void => openSheet(<ReminderSheet time={null} onChange={setReminder} />)
  const scan = (): void => {
    close()
    router.navigate('/scan')
  }

  return (
    <>
      <ScrollView keyboardShouldPersistTaps="always" contentContainerStyle={styles.fields}>
        <View style={styles.titleRow}>
          <Field
            ref={title}
            multiline
            scrollEnabled={false}
            autoFocus={isOwn}
            variant="entry"
            label={t('capture.title')}
            placeholder={t('capture.titlePlaceholder')}
            enterKeyHint={isOwn ? 'next' : 'done'}
            value={draft.title}
            onChangeText={editor.typeTitle}
            onReturn={isOwn ? editor.saveAndContinue : onSave}
            style={styles.grow}
          />
          {isOwn && (
            <View style={styles.close}>
              <CloseSheetButton />
            </View>
          )}
        </View>
        <Field
          multiline
          scrollEnabled={false}
          variant="detail"
          label={t('capture.note')}
          placeholder={t('capture.notePlaceholder')}
          value={draft.note}
          onChangeText={editor.typeNote}
        />
      </ScrollView>
      <View style={styles.fields}>
        <DraftOffers draft={draft} link={text.link} editor={editor} onReminder={setReminder} />
        <DraftMessages draft={draft} text={text} editor={editor} />
        {isEmpty && isOwn && <WaitingDrafts onScan={scan} />}
        <VoiceProblem problem={voiceProblem} />
      </View>
      <DraftBoards boardId={draft.boardId} suggested={suggested} editor={editor} />
      <DraftToolbar
        onScan={isOwn ? scan : null}
        onVoice={isOwn && canSpeak ? onListen : null}
        onRemind={draft.remindAt === null ? askWhen : null}
        onClear={isOwn && !isEmpty ? editor.clear : null}
        canSave={text.title !== '' && noteExcess(text) === 0}
        onSave={onSave}
      />
    </>
  )
}

const styles = StyleSheet.create({
  fields: { paddingHorizontal: gutter },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start' },
  grow: { flex: 1 },
  close: { marginRight: -space.md },
})
