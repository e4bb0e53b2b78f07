import { gutter, space } from '@/constants/scales'
import type { DraftEditor } from '@/hooks/useDraftEditor'
import { useRowFindings } from '@/hooks/useRowFindings'
import { t } from '@/lib/i18n'
import { newId } from '@/lib/newId'
import { currentReader } from '@/stores/captureCommands'
import type { Draft, ReviewRow } from '@thoughts/core/capture/draft'
import {
  addRow,
  deleteRow,
  insertRow,
  rowsToSave,
  withOfferedReminders,
} from '@thoughts/core/capture/review'
import { cutAt } from '@thoughts/core/capture/text/plainText'
import Bell from 'lucide-react-native/icons/bell'
import Plus from 'lucide-react-native/icons/plus'
import { useState, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { ReminderChip } from '../reminder/ReminderChip'
import { ReminderNotice } from '../reminder/ReminderNotice'
import { Button } from '../ui/Button'
import { Message } from '../ui/Message'
import { VirtualList } from '../ui/VirtualList'
import { DraftBoards } from './DraftBoards'
import { EditorMessages } from './DraftMessages'
import { ChipRow } from './DraftOffers'
import { ReviewRowView, type ChangeRows, type RowExtra } from './ReviewRowView'
import { VoiceOffers } from './VoiceOffers'

interface Props {
  draft: Draft
  editor: DraftEditor
  onSave(): void
  /** Above the first row, and scrolls with the rows. */
  header?: ReactElement
  /** Under a row's text. */
  rowExtra?: RowExtra
  /** Among the list's own messages. */
  message?: ReactNode
  /** Leaves the filled button to the footer's other action. */
  quietSave?: boolean
  /** Beside Save. */
  children?: ReactNode
}

const NO_ROWS: ReviewRow[] = []
const QUOTED_LENGTH = 30

const onRows =
  (change: Parameters<ChangeRows>[0]) =>
  (draft: Draft): Draft => ({ ...draft, rows: change(draft.rows ?? []) })

/** Where pasted, shared, spoken and scanned lists are looked over before they are saved. */
export function ReviewList({
  draft,
  editor,
  onSave,
  header,
  rowExtra,
  message,
  quietSave,
  children,
}: Props): ReactNode {
  const { update, updateWithUndo, report } = editor
  const { boardId, remindAt } = draft
  const [addedId, setAddedId] = useState<string | null>(null)
  const [currentId, setCurrentId] = useState<string | null>(null)
  const rows = draft.rows ?? NO_ROWS
  const findings = useRowFindings(rows)
  const chosen = rowsToSave(rows)
  const offered = chosen.flatMap(row => {
    const time = findings.get(row.id)?.time
    return time && !time.needsTime && !row.remindAt ? row.id : []
  })

  const changeRows: ChangeRows = change => update(onRows(change))
  const add = (): void => {
    const id = newId()
    changeRows(current => addRow(current, id))
    setAddedId(id)
  }
  const remove = (row: ReviewRow, position: number): void => {
    const [start, rest] = cutAt(row.text, QUOTED_LENGTH)
    if (!start) return changeRows(current => deleteRow(current, row.id))
    updateWithUndo(
      onRows(current => deleteRow(current, row.id)),
      t('capture.rowRemoved', { text: rest ? `${start}…` : start }),
      onRows(current => insertRow(current, row, position - 1))
    )
  }

  return (
    <>
      {!!(draft.message || draft.listNote) && (
        <View style={styles.shared}>
          <Message text={t(draft.message ? 'capture.keepsMessage' : 'capture.keepsNote')} />
        </View>
      )}
      <VirtualList
        editable
        items={rows}
        header={header}
        renderItem={(row, index) => (
          <ReviewRowView
            row={row}
            position={index + 1}
            finding={findings.get(row.id)}
            isNew={row.id === addedId}
            isCurrent={row.id === currentId}
            listBoardId={row.id === currentId ? boardId : undefined}
            changeRows={changeRows}
            onFocus={setCurrentId}
            onRemove={remove}
            extra={rowExtra}
          />
        )}
        footer={
          <Button glyph={Plus} label={t('capture.addRow')} onPress={add} style={styles.add} />
        }
      />
      <View style={styles.messages}>
        <ChipRow>
          {offered.length > 0 && (
            <Button
              kind="washed"
              glyph={Bell}
              label={t('capture.setReminders', { count: offered.length })}
              onPress={() =>
                changeRows(current => withOfferedReminders(current, offered, currentReader()))
              }
            />
          )}
          {remindAt && (
            <ReminderChip
              small
              time={remindAt}
              onChange={time => update(current => ({ ...current, remindAt: time }))}
            />
          )}
          <VoiceOffers draft={draft} onDraft={next => update(() => next)} />
        </ChipRow>
        {remindAt && <Message text={t('capture.reminderOnFirst')} />}
        {[draft, ...chosen].some(each => each.remindAt) && <ReminderNotice onlyIfOff />}
        <EditorMessages editor={editor} />
        {message}
      </View>
      <DraftBoards boardId={boardId} update={update} report={report} />
      <View style={styles.footer}>
        {children}
        <Button
          kind={quietSave ? 'tonal' : 'filled'}
          label={t('capture.saveItems', { count: chosen.length })}
          disabled={chosen.length === 0}
          onPress={onSave}
          style={styles.save}
        />
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  add: { alignSelf: 'flex-start', marginLeft: space.md },
  shared: { paddingHorizontal: gutter, marginTop: -space.sm },
  messages: { paddingHorizontal: gutter, paddingVertical: space.xs },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    paddingHorizontal: gutter,
    paddingVertical: space.sm,
  },
  save: { flexGrow: 1 },
})
