import { gutter, roomForText, space } from '@/constants/scales'
import { afterPaint } from '@/lib/afterPaint'
import { t } from '@/lib/i18n'
import { deviceLocale } from '@/lib/locale'
import { useRecords } from '@/stores/records'
import { useSuggestedBoardId } from '@/stores/suggestions'
import { runCommand, takeOfferedTime } from '@/stores/thoughtCommands'
import { offerTimes } from '@thoughts/core/capture/times/offeredTime'
import type { Thought } from '@thoughts/core/model/records'
import { useEffect, useState, type ReactNode } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { OfferedTimes } from '../reminder/OfferedTimes'
import { Chip } from '../ui/Chip'
import { Dot } from '../ui/Dot'

interface Props {
  thought: Thought
  /** A ticked row's offers only keep their room, so that its height stays. */
  ticked?: boolean
}

export function SuggestedBoard({ thought, ticked }: Props): ReactNode {
  const boardId = useSuggestedBoardId(thought)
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

/** For each thought that has been read, its words that name a time ahead, or null. */
const timedWords = new WeakMap<Thought, string | null>()

/** The title goes first by itself: a part of a message has the other parts' dates in its note. */
function readTimedWords(thought: Thought): string | null {
  const { title, note, createdAt } = thought
  const options = { now: useRecords.getState().now, locale: deviceLocale, writtenAt: createdAt }
  const candidates = note ? [title, `${title}\n${note}`] : [title]
  const words = candidates.find(text => offerTimes(text, options).length > 0) ?? null
  timedWords.set(thought, words)
  return words
}

/** Times are read after the row is on screen, and only a row that has one is drawn again. */
export function SuggestedTimes({
  thought,
  ticked,
  style,
}: Props & { style: StyleProp<ViewStyle> }): ReactNode {
  const [words, setWords] = useState(timedWords.get(thought) ?? null)
  useEffect(
    () =>
      afterPaint(() => {
        const known = timedWords.get(thought)
        setWords(known === undefined ? readTimedWords(thought) : known)
      }),
    [thought]
  )
  if (words === null) return null
  return (
    <View style={[styles.times, style, ticked && styles.resting]}>
      <OfferedTimes
        small
        text={words}
        writtenAt={thought.createdAt}
        onPick={fireAt => takeOfferedTime(thought.id, fireAt)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  board: {
    alignSelf: 'flex-start',
    maxWidth: roomForText(128),
    marginTop: space.xs,
    marginLeft: -space.sm,
    marginRight: gutter,
  },
  times: { width: '100%', flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  resting: { opacity: 0, pointerEvents: 'none' },
})
