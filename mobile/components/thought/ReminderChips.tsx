import { space } from '@/constants/scales'
import { formatMoment } from '@/lib/formatTime'
import { t } from '@/lib/i18n'
import { useRecords } from '@/stores/records'
import { changeReminder, takeOfferedTime } from '@/stores/thoughtCommands'
import type { Thought } from '@thoughts/core/model/records'
import { ringsAt } from '@thoughts/core/reminders/reminder'
import { lastRing } from '@thoughts/core/resurface/due'
import { useDeferredValue, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { OfferedTimes } from '../reminder/OfferedTimes'
import { ReminderChip } from '../reminder/ReminderChip'
import { ReminderNotice } from '../reminder/ReminderNotice'
import { Message } from '../ui/Message'
import { useReminder } from './SmallPrint'

/** A thought's reminder, and the times that its words name, counted from when it was captured. */
export function ReminderChips({
  thought,
  small,
}: {
  thought: Thought
  small?: boolean
}): ReactNode {
  const { id, title, note, createdAt } = thought
  const now = useRecords(state => state.now)
  const reminder = useReminder(thought)
  const ringTime = ringsAt(thought, reminder, now)
  const rang = lastRing(thought, reminder, now)
  const words = useDeferredValue(`${title}\n${note}`)
  return (
    <>
      <View style={styles.chips}>
        <ReminderChip small={small} time={ringTime} onChange={time => changeReminder(id, time)} />
        <OfferedTimes
          small={small}
          text={words}
          writtenAt={createdAt}
          current={ringTime}
          onPick={fireAt => takeOfferedTime(id, fireAt)}
        />
      </View>
      {rang && <Message text={t('thought.rang', { time: formatMoment(rang, now) })} />}
      {ringTime && <ReminderNotice onlyIfOff={small} />}
    </>
  )
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
})
