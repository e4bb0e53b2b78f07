import { gutter, roomForText, size, space } from '@/constants/scales'
import { openThought } from '@/hooks/navigation'
import { lightHaptic } from '@/lib/haptics'
import { t } from '@/lib/i18n'
import { useRecords } from '@/stores/records'
import { toggleSelected, useSelection } from '@/stores/selection'
import { useSuggestedBoardId } from '@/stores/suggestions'
import { runCommand } from '@/stores/thoughtCommands'
import type { Thought } from '@thoughts/core/model/records'
import { boardOf } from '@thoughts/core/organize/catalog'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import { memo, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { MoveSheet } from '../boardPicker/MoveSheet'
import { Excerpt, SmallPrint } from './SmallPrint'
import { DONE, NOT_NOW } from './swipeActions'
import { IconButton } from '../ui/Button'
import { CheckMark } from '../ui/CheckMark'
import { Chip } from '../ui/Chip'
import { Dot } from '../ui/Dot'
import { openSheet } from '../ui/sheetStack'
import { Swipeable } from '../ui/Swipeable'
import { Tap } from '../ui/Tap'
import { Text } from '../ui/Text'
import { themed } from '../ui/theme'

export interface RowExtras {
  /** Among search results, where a row must say where it is. */
  withPlace?: boolean
  /** What to show of the note, where its start is not what matters. */
  excerptOf?(thought: Thought): string
  /** The buttons of a deleted thought, which can't be opened or swiped. */
  actionsOf?(thought: Thought): ReactNode
}

interface Props extends RowExtras {
  thought: Thought
  /** Called when a tap makes this row leave, and another slides under the finger. */
  onLeave(): void
}

const LONG_PRESS = 350

function askWhereTo(thought: Thought): void {
  lightHaptic()
  const from = boardOf(useRecords.getState().boards, thought)?.id ?? null
  openSheet(<MoveSheet ids={[thought.id]} from={from} />)
}

// What the gestures do, for screen readers.
const ACTIONS = [
  { name: 'done', label: DONE.label, run: ({ id }: Thought) => DONE.run(id) },
  { name: 'notNow', label: NOT_NOW.label, run: ({ id }: Thought) => NOT_NOW.run(id) },
  { name: 'move', label: t('thought.moveToBoard'), run: askWhereTo },
]
const ACTION_LABELS = ACTIONS.map(({ name, label }) => ({ name, label }))

export const ThoughtRow = memo(function ThoughtRow({
  thought,
  withPlace,
  excerptOf,
  actionsOf,
  onLeave,
}: Props): ReactNode {
  const styles = useStyles()
  const { id, title } = thought
  const selected = useSelection(({ ids }) => ids?.has(id))
  const selecting = selected !== undefined
  const isActive = thought.status === 'active'
  return (
    <Swipeable subject={id} toRight={DONE} toLeft={NOT_NOW} enabled={isActive && !selecting}>
      <View testID="thought-row" style={[styles.row, selected && styles.selected]}>
        <Tap
          label={null}
          role={selecting ? 'checkbox' : 'button'}
          aria-checked={selected}
          onPress={() => (selecting ? toggleSelected([id]) : openThought(id))}
          onLongPress={selecting ? undefined : () => askWhereTo(thought)}
          delayLongPress={LONG_PRESS}
          accessibilityActions={isActive && !selecting ? ACTION_LABELS : undefined}
          onAccessibilityAction={({ nativeEvent }) =>
            ACTIONS.find(({ name }) => name === nativeEvent.actionName)?.run(thought)
          }
          style={styles.main}
          pressedStyle={styles.pressed}
        >
          {selecting && <CheckMark checked={selected} />}
          <View style={styles.words}>
            <Text tone={isActive ? 'text' : 'soft'} numberOfLines={3}>
              {title}
            </Text>
            <Excerpt note={excerptOf?.(thought) ?? thought.note} lines={1} />
            <SmallPrint thought={thought} withPlace={withPlace} />
          </View>
        </Tap>
        {!selecting && isActive && !withPlace && (
          <SuggestionChip thought={thought} onLeave={onLeave} />
        )}
        {!selecting && !isActive && (
          <IconButton
            small
            glyph={RotateCcw}
            tone="accent"
            label={t('thought.reopen')}
            onPress={() => runCommand({ type: 'reopen' }, [id]) && onLeave()}
            style={styles.reopen}
          />
        )}
        {thought.deletedAt !== null && actionsOf?.(thought)}
        <View style={styles.rule} />
      </View>
    </Swipeable>
  )
})

function SuggestionChip({ thought, onLeave }: Props): ReactNode {
  const styles = useStyles()
  const inInbox = useRecords(({ boards }) => boardOf(boards, thought) === null)
  const boardId = useSuggestedBoardId(inInbox ? thought : null)
  const board = useRecords(({ boards }) => boardOf(boards, { boardId }))
  if (!board) return null
  return (
    <Chip
      small
      outlined
      text={board.name}
      label={t('boards.fileInSuggested', { board: board.name })}
      leading={<Dot tone={board.color} />}
      onPress={() => runCommand({ type: 'move', boardId }, [thought.id]) && onLeave()}
      style={styles.suggestion}
    />
  )
}

const useStyles = themed(palette => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: palette.page,
  },
  selected: { backgroundColor: palette.wash },
  main: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: roomForText(180),
    minHeight: size.target + space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: gutter,
    paddingVertical: space.md,
  },
  pressed: { backgroundColor: palette.card },
  words: { flex: 1 },
  suggestion: { maxWidth: roomForText(128), marginLeft: -space.sm, marginRight: gutter },
  reopen: { marginRight: space.sm },
  rule: {
    position: 'absolute',
    left: gutter,
    right: gutter,
    bottom: 0,
    height: StyleSheet.hairlineWidth,
    backgroundColor: palette.hairline,
  },
}))
