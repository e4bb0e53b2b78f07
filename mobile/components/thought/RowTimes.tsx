import { space } from '@/constants/scales'
import { deviceLocale } from '@/lib/locale'
import { useRecords } from '@/stores/records'
import { takeOfferedTime } from '@/stores/thoughtCommands'
import type { Thought } from '@thoughts/core/model/records'
import { timeAhead } from '@thoughts/core/organize/namedTimes'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { OfferedTimes } from '../reminder/OfferedTimes'
import { ROW_PADDING } from './rowMetrics'

interface Props {
  thought: Thought
  words: string
  until: string
}

function RowTimes({ thought: { id, createdAt }, words, until }: Props): ReactNode {
  const hasPassed = useRecords(({ now }) => now >= Date.parse(until))
  if (hasPassed) return null
  return (
    <View style={styles.chips}>
      <OfferedTimes
        small
        text={words}
        writtenAt={createdAt}
        onPick={fireAt => takeOfferedTime(id, fireAt)}
      />
    </View>
  )
}

/** The chips for the time that a row names, or null if none is ahead. */
export function rowTimesOf(thought: Thought): ReactElement | null {
  const ahead = timeAhead(thought, { now: useRecords.getState().now, locale: deviceLocale })
  return ahead && <RowTimes thought={thought} {...ahead} />
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
    marginTop: -ROW_PADDING,
    paddingBottom: space.xs,
  },
})
