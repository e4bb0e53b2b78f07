import { deviceLocale } from '@/lib/locale'
import { useRecords } from '@/stores/records'
import { takeOfferedTime } from '@/stores/thoughtCommands'
import type { Thought } from '@thoughts/core/model/records'
import { wordsWithTimeAhead } from '@thoughts/core/organize/namedTimes'
import type { ReactElement } from 'react'
import { OfferedTimes } from '../reminder/OfferedTimes'

/** The chips for the time that a row names, or null if none is ahead. */
export function rowTimesOf(thought: Thought): ReactElement | null {
  const { now } = useRecords.getState()
  const words = wordsWithTimeAhead(thought, { now, locale: deviceLocale })
  if (words === null) return null
  return (
    <OfferedTimes
      small
      text={words}
      writtenAt={thought.createdAt}
      onPick={fireAt => takeOfferedTime(thought.id, fireAt)}
    />
  )
}
