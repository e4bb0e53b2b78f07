import { space } from '@/constants/scales'
import { attempt } from '@/lib/explain'
import { formatMoment } from '@/lib/formatTime'
import { t } from '@/lib/i18n'
import { useRecords } from '@/stores/records'
import { reminderPresets } from '@thoughts/core/reminders/presets'
import { requireFuture } from '@thoughts/core/reminders/reminder'
import dayjs from 'dayjs'
import BellOff from 'lucide-react-native/icons/bell-off'
import Clock from 'lucide-react-native/icons/clock'
import Coffee from 'lucide-react-native/icons/coffee'
import Sunrise from 'lucide-react-native/icons/sunrise'
import Sunset from 'lucide-react-native/icons/sunset'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button } from '../ui/Button'
import { MenuRow } from '../ui/MenuRow'
import { Message } from '../ui/Message'
import { Section } from '../ui/Section'
import { TitledSheet } from '../ui/Sheet'
import { useCloseSheet } from '../ui/sheetStack'
import { DateTimeField } from './DateTimeField'

export interface ReminderProps {
  time: string | null
  /** May throw, and the sheet then stays open with the reason. */
  onChange(time: string | null): void
}

interface Props extends ReminderProps {
  /** Opens on this day and asks only for its time. */
  day?: string
}

const GLYPHS = { laterToday: Clock, thisEvening: Sunset, tomorrow: Sunrise, nextWeekend: Coffee }

export function ReminderSheet({ time, day, onChange }: Props): ReactNode {
  const close = useCloseSheet()
  const now = useRecords(state => state.now)
  const [custom, setCustom] = useState<Date | null>(() => {
    const known = dayjs(day ?? time ?? now)
    return (known.isAfter(now) ? known : dayjs(now).add(1, 'hour').startOf('hour')).toDate()
  })
  const [problem, setProblem] = useState<string | null>(null)

  const choose = (next: string | null): void =>
    attempt(() => {
      if (next) requireFuture(next, Date.now())
      onChange(next)
      close()
    }, setProblem)

  return (
    <TitledSheet title={t('reminder.title')}>
      <View>
        {(day ? [] : reminderPresets(now)).map(({ name, fireAt }) => (
          <MenuRow
            key={name}
            glyph={GLYPHS[name]}
            label={t(
              name === 'laterToday' && !dayjs(fireAt).isSame(now, 'day')
                ? 'reminder.inThreeHours'
                : `reminder.${name}`
            )}
            value={formatMoment(fireAt, now)}
            onPress={() => choose(fireAt)}
          />
        ))}
        {time && (
          <MenuRow
            glyph={BellOff}
            tone="danger"
            label={t('reminder.remove')}
            onPress={() => choose(null)}
          />
        )}
        <Section title={t('reminder.custom')}>
          <View style={styles.custom}>
            <DateTimeField
              label={t('reminder.custom')}
              initial={custom ?? new Date(now)}
              onChange={date => {
                setCustom(date)
                setProblem(null)
              }}
            />
            <Button
              kind="filled"
              label={t('reminder.set')}
              disabled={!custom}
              onPress={() => custom && choose(dayjs(custom).startOf('minute').toISOString())}
              style={styles.set}
            />
          </View>
          {problem && <Message kind="problem" text={problem} />}
        </Section>
      </View>
    </TitledSheet>
  )
}

const styles = StyleSheet.create({
  custom: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  set: { flexGrow: 1 },
})
