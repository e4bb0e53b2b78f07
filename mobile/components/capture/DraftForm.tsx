import { gutter, space } from '@/constants/scales'
import type { DraftEditor } from '@/hooks/useDraftEditor'
import { t } from '@/lib/i18n'
import { useRecords } from '@/stores/records'
import { useServices } from '@/stores/services'
import { useSuggestedBoardId } from '@/stores/suggestions'
import type { Dictation } from '@thoughts/core/capture/dictation'
import { composeText, isBlank, noteExcess, type Draft } from '@thoughts/core/capture/draft'
import { boardOf } from '@thoughts/core/organize/catalog'
import { router } from 'expo-router'
import Bell from 'lucide-react-native/icons/bell'
import Eraser from 'lucide-react-native/icons/eraser'
import Mic from 'lucide-react-native/icons/mic'
import ScanLine from 'lucide-react-native/icons/scan-line'
import X from 'lucide-react-native/icons/x'
import { use, useEffect, useRef, type ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { BoardChips, useBoardChoices } from '../board/BoardChips'
import { ReminderSheet } from '../reminder/ReminderSheet'
import { Button, IconButton } from '../ui/Button'
import { Field, type FieldHandle } from '../ui/Field'
import { openSheet, SheetContext, useCloseSheet } from '../ui/sheetStack'
import { DraftMessages, WaitingDrafts } from './DraftMessages'
import { DraftOffers } from './DraftOffers'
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

  useEffect(() => {
    if (isOwn && !covered) title.current?.focus()
  }, [isOwn, covered, draft.id])

  const setReminder = (remindAt: string | null): void =>
    editor.update(current => ({ ...current, remindAt }))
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
            <IconButton
              glyph={X}
              tone="soft"
              label={t('common.close')}
              onPress={close}
              style={styles.close}
            />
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
        {isBlank(draft) && isOwn && <WaitingDrafts onScan={scan} />}
        <VoiceProblem problem={voiceProblem} />
      </View>
      <DraftBoards
        draft={draft}
        editor={editor}
        suggested={useSuggestedBoardId(text.title ? text : null)}
      />
      <View style={styles.toolbar}>
        {isOwn && <IconButton glyph={ScanLine} label={t('capture.scan')} onPress={scan} />}
        {isOwn && canSpeak && (
          <IconButton glyph={Mic} label={t('capture.voice')} onPress={onListen} />
        )}
        {draft.remindAt === null && (
          <IconButton
            glyph={Bell}
            label={t('reminder.add')}
            onPress={() => openSheet(<ReminderSheet time={null} onChange={setReminder} />)}
          />
        )}
        {isOwn && !isBlank(draft) && (
          <IconButton glyph={Eraser} label={t('capture.clear')} onPress={editor.clear} />
        )}
        <Button
          kind="filled"
          label={t('common.save')}
          disabled={!text.title || noteExcess(text) > 0}
          onPress={onSave}
          style={styles.save}
        />
      </View>
    </>
  )
}

export function DraftBoards({
  draft,
  editor,
  suggested,
}: Pick<Props, 'draft' | 'editor'> & { suggested?: string | null }): ReactNode {
  const { update, report } = editor
  return (
    <BoardChips
      line
      choices={useBoardChoices()}
      value={useRecords(({ boards }) => boardOf(boards, draft)?.id ?? null)}
      suggested={suggested}
      onPick={boardId => update(current => ({ ...current, boardId }))}
      onProblem={report}
    />
  )
}

const styles = StyleSheet.create({
  fields: { paddingHorizontal: gutter },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start' },
  grow: { flex: 1 },
  close: { marginRight: -space.md },
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingTop: space.xs,
    paddingLeft: space.md,
    paddingRight: gutter,
  },
  save: { marginLeft: 'auto' },
})
