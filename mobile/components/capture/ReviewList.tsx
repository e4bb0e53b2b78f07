import { gutter, space } from '@/constants/scales'
import type { DraftEditor } from '@/hooks/useDraftEditor'
import { newId } from '@/lib/newId'
import { formatMoment } from '@/lib/formatTime'
import { t } from '@/lib/i18n'
import { useRecords } from '@/stores/records'
import type { Dictation } from '@thoughts/core/capture/voice/dictation'
import type { Draft, ReviewRow } from '@thoughts/core/capture/draft'
import { addRow, rowsToSave } from '@thoughts/core/capture/review'
import Plus from 'lucide-react-native/icons/plus'
import { useState, type ReactElement, type ReactNode } from 'react'
import { FlatList, StyleSheet, View } from 'react-native'
import { Button } from '../ui/Button'
import { Message } from '../ui/Message'
import { DraftBoards } from './DraftBoards'
import { ReviewRowView, type ChangeRows, type RowExtra } from './ReviewRowView'
import { VoiceProblem } from './VoicePanel'

interface Props {
  draft: Draft
  editor: DraftEditor
  voiceProblem?: Dictation['problem']
  onSave(): void
  /** Above the first row, and scrolls with the rows. */
  header?: ReactElement
  /** Under a row's text. */
  rowExtra?: RowExtra
  /** Leaves the filled button to the footer's other action. */
  quietSave?: boolean
  /** Beside Save. */
  children?: ReactNode
}

const idOf = (row: ReviewRow): string => row.id

/** Where pasted, shared, spoken and scanned lists are looked over before they are saved. */
export function ReviewList({
  draft,
  editor,
  voiceProblem = null,
  onSave,
  header,
  rowExtra,
  quietSave,
  children,
}: Props): ReactNode {
  const { update, problem } = editor
  const now = useRecords(state => state.now)
  const [addedId, setAddedId] = useState<string | null>(null)
  const rows = draft.rows ?? []
  const count = rowsToSave(rows).length

  const changeRows: ChangeRows = change =>
    update(current => ({ ...current, rows: change(current.rows ?? []) }))
  const add = (): void => {
    const id = newId()
    changeRows(current => addRow(current, id))
    setAddedId(id)
  }

  return (
    <>
      <FlatList
        data={rows}
        keyExtractor={idOf}
        initialNumToRender={14}
        windowSize={7}
        keyboardShouldPersistTaps="always"
        renderItem={({ item, index }) => (
          <ReviewRowView
            row={item}
            position={index + 1}
            isNew={item.id === addedId}
            changeRows={changeRows}
            extra={rowExtra}
          />
        )}
        ListHeaderComponent={header}
        ListFooterComponent={
          <Button glyph={Plus} label={t('capture.addRow')} onPress={add} style={styles.add} />
        }
      />
      <View style={styles.messages}>
        {problem && <Message kind="problem" text={problem} />}
        <VoiceProblem problem={voiceProblem} />
        {draft.remindAt && (
          <Message
            text={t('capture.reminderOnFirst', { time: formatMoment(draft.remindAt, now) })}
            action={{
              label: t('reminder.remove'),
              run: () => update(current => ({ ...current, remindAt: null })),
            }}
          />
        )}
      </View>
      <DraftBoards boardId={draft.boardId} editor={editor} />
      <View style={styles.footer}>
        {children}
        <Button
          kind={quietSave ? 'tonal' : 'filled'}
          label={t('capture.saveItems', { count })}
          disabled={count === 0}
          onPress={onSave}
          style={styles.save}
        />
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  add: { alignSelf: 'flex-start', marginLeft: space.md },
  messages: { paddingHorizontal: gutter, paddingTop: space.xs },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    paddingHorizontal: gutter,
    paddingVertical: space.sm,
  },
  save: { flexGrow: 1 },
})
