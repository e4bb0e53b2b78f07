import { formatMoment } from '@/lib/formatTime'
import { t } from '@/lib/i18n'
import { useRecords } from '@/stores/records'
import Bell from 'lucide-react-native/icons/bell'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Chip } from '../ui/Chip'
import { Icon } from '../ui/Icon'
import { openSheet } from '../ui/sheetStack'
import { ReminderSheet, type ReminderProps } from './ReminderSheet'

export function ReminderChip({ time, onChange }: ReminderProps): ReactNode {
  const moment = useRecords(({ now }) => time && formatMoment(time, now))
  return (
    <Chip
      text={moment ?? t('reminder.add')}
      label={moment ? t('reminder.change', { time: moment }) : t('reminder.add')}
      leading={<Icon glyph={Bell} size="small" tone={moment ? 'accent' : 'soft'} />}
      on={moment ? true : undefined}
      onPress={() => openSheet(<ReminderSheet time={time} onChange={onChange} />)}
      style={styles.chip}
    />
  )
}

const styles = StyleSheet.create({ chip: { alignSelf: 'flex-start' } })
