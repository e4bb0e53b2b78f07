import { gutter, roomForText, space } from '@/constants/scales'
import { t } from '@/lib/i18n'
import { useRecords } from '@/stores/records'
import { useSuggestedBoardId } from '@/stores/suggestions'
import { runCommand } from '@/stores/thoughtCommands'
import type { Thought } from '@thoughts/core/model/records'
import { useDeferredValue, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Chip } from '../ui/Chip'
import { Dot } from '../ui/Dot'
import { useRowTimes } from './useRowTimes'

interface Props {
  thought: Thought
  /** A ticked row's offers only keep their room, so that its height stays. */
  ticked?: boolean
}

export function SuggestedBoard({ thought, ticked }: Props): ReactNode {
  // Every row gets its first answer at once, and drawing them all must not hold up a tap.
  const boardId = useDeferredValue(useSuggestedBoardId(thought))
  return boardId && <BoardOffer id={thought.id} boardId={boardId} ticked={ticked} />
}

function BoardOffer(props: { id: string; boardId: string; ticked?: boolean }): ReactNode {
  const { id, boardId, ticked } = props
  const board = useRecords(({ boards }) => boards.get(boardId))
  if (!board) return null
  return (
    <Chip
      small
      outlined
      disabled={ticked}
      text={board.name}
      label={t('boards.fileInSuggested', { board: board.name })}
      leading={<Dot tone={board.color} />}
      onPress={() => runCommand({ type: 'move', boardId }, [id])}
      style={styles.board}
    />
  )
}

export function SuggestedTimes({ thought, ticked, indent }: Props & { indent: number }): ReactNode {
  const chips = useRowTimes(thought)
  return (
    chips && (
      <View
        aria-hidden={ticked}
        style={[styles.times, { paddingLeft: indent }, ticked && styles.resting]}
      >
        {chips}
      </View>
    )
  )
}

const styles = StyleSheet.create({
  board: {
    alignSelf: 'flex-start',
    maxWidth: roomForText(128),
    marginVertical: space.xs,
    marginLeft: -space.sm,
    marginRight: gutter,
  },
  // It takes no height once its times have gone by.
  times: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
    marginTop: -space.xs,
    paddingRight: gutter,
    paddingBottom: space.xs,
  },
  resting: { opacity: 0, pointerEvents: 'none' },
})
