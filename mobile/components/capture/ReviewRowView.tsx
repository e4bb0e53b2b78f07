import { radius, size, space } from '@/constants/scales'
import { newId } from '@/lib/newId'
import { t } from '@/lib/i18n'
import type { ReviewRow } from '@thoughts/core/capture/draft'
import { deleteRow, editRow, joinWithRowAbove, toggleRow } from '@thoughts/core/capture/review'
import CornerRightUp from 'lucide-react-native/icons/corner-right-up'
import X from 'lucide-react-native/icons/x'
import { memo, useState, type ReactNode } from 'react'
import { Keyboard, View } from 'react-native'
import { IconButton } from '../ui/Button'
import { CheckMark } from '../ui/CheckMark'
import { Field } from '../ui/Field'
import { Tap } from '../ui/Tap'
import { themed } from '../ui/theme'

export type ChangeRows = (change: (rows: readonly ReviewRow[]) => ReviewRow[]) => void

export type RowExtra = (
  row: ReviewRow,
  state: { focused: boolean; change(change: (row: ReviewRow) => ReviewRow): void }
) => ReactNode

interface Props {
  row: ReviewRow
  position: number
  isNew: boolean
  changeRows: ChangeRows
  extra?: RowExtra
}

export const ReviewRowView = memo(function ReviewRowView({
  row,
  position,
  isNew,
  changeRows,
  extra,
}: Props): ReactNode {
  const styles = useStyles()
  const { id, text, checked } = row
  const [focused, setFocused] = useState(false)
  const change = (edit: (row: ReviewRow) => ReviewRow): void =>
    changeRows(rows => rows.map(each => (each.id === id ? edit(each) : each)))
  const name = t('capture.row', { position })
  return (
    <View testID="review-row" style={styles.row}>
      <Tap
        role="checkbox"
        aria-checked={checked}
        label={t('capture.includeRow', { text: text || name })}
        onPress={() => changeRows(rows => toggleRow(rows, id))}
        style={styles.check}
      >
        <CheckMark checked={checked} />
      </Tap>
      <View style={styles.text}>
        <Field
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          multiline
          scrollEnabled={false}
          autoFocus={isNew}
          label={name}
          enterKeyHint="done"
          value={text}
          onChangeText={next => changeRows(rows => editRow(rows, id, next, newId))}
          onReturn={() => Keyboard.dismiss()}
          style={!checked && styles.unchecked}
        />
        {extra?.(row, { focused, change })}
      </View>
      {position > 1 && (
        <IconButton
          small
          glyph={CornerRightUp}
          tone="soft"
          label={t('capture.joinRow', { position })}
          onPress={() => changeRows(rows => joinWithRowAbove(rows, id))}
        />
      )}
      <IconButton
        small
        glyph={X}
        tone="soft"
        label={t('capture.deleteRow', { position })}
        onPress={() => changeRows(rows => deleteRow(rows, id))}
      />
    </View>
  )
})

const useStyles = themed(palette => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: space.sm + space.xs / 2,
    paddingRight: space.sm,
  },
  check: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  text: { flex: 1, marginLeft: space.xs },
  unchecked: { color: palette.soft },
}))
