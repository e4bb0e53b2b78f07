import { formatClock, formatDate } from '@/lib/formatTime'
import { useRecords } from '@/stores/records'
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { use, useState, type ReactNode } from 'react'
import { Platform } from 'react-native'
import { Button } from '../ui/Button'
import { SchemeContext, usePalette } from '../ui/theme'

interface Props {
  label: string
  initial: Date
  /** Null while a browser's field is only partly filled in. */
  onChange(date: Date | null): void
}

/** The system's own picker: one control on iOS, a date and a time dialog on Android. */
export function DateTimeField({ label, initial, onChange }: Props): ReactNode {
  const [value, setValue] = useState(initial)
  const now = useRecords(state => state.now)
  const scheme = use(SchemeContext)
  const { accent } = usePalette()
  const onValueChange = (_: unknown, date: Date): void => {
    setValue(date)
    onChange(date)
  }
  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        accessibilityLabel={label}
        mode="datetime"
        display="compact"
        themeVariant={scheme}
        accentColor={accent}
        value={value}
        onValueChange={onValueChange}
      />
    )
  }
  const open = (mode: 'date' | 'time'): void =>
    DateTimePickerAndroid.open({ mode, value, onValueChange })
  return (
    <>
      <Button
        kind="tonal"
        label={formatDate(value.toISOString(), now)}
        onPress={() => open('date')}
      />
      <Button kind="tonal" label={formatClock(value.toISOString())} onPress={() => open('time')} />
    </>
  )
}
