import { formatMoment } from '@/lib/formatTime'
import { t } from '@/lib/i18n'
import { useRecords } from '@/stores/records'
import { iso } from '@thoughts/core/model/time'
import Bell from 'lucide-react-native/icons/bell'
import BellOff from 'lucide-react-native/icons/bell-off'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Chip } from '../ui/Chip'
import { Icon } from '../ui/Icon'
import { openSheet } from '../ui/sheetStack'
import { ReminderSheet, type ReminderProps } from './ReminderSheet'

/** Shows a reminder, or that its time has passed, and opens the picker. */
export function ReminderChip({
  time,
  small,
  onChange,
}: ReminderProps & { small?: boolean }): ReactNode {
  const moment = useRecords(({ now }) => time && formatMoment(time, now))
  const hasPassed = useRecords(({ now }) => time !== null && time <= iso(now))
  const text = hasPassed ? t('reminder.passed', { time: moment }) : moment
  return (
    <Chip
      small={small}
      text={text ?? t('reminder.add')}
      label={text ? t('reminder.change', { time: text }) : t('reminder.add')}
      leading={
        <Icon
          glyph={hasPassed ? BellOff : Bell}
          size="small"
          tone={hasPassed ? 'caution' : moment ? 'accent' : 'soft'}
        />
      }
      on={moment && !hasPassed ? true : undefined}
      onPress={() => openSheet(<ReminderSheet time={time} onChange={onChange} />)}
      style={styles.chip}
    />
  )
}

const styles = StyleSheet.create({ chip: { alignSelf: 'flex-start' } })
