import dayjs, { type Dayjs } from 'dayjs'

export interface ReminderPreset {
  name: 'laterToday' | 'thisEvening' | 'tomorrow' | 'nextWeekend'
  fireAt: string
}

const SATURDAY = 6
const EVENING = 18
const MORNING = 9

export function reminderPresets(now: number): ReminderPreset[] {
  const today = dayjs(now).startOf('minute')
  const at = (day: Dayjs, hour: number): string => day.hour(hour).minute(0).toISOString()
  const presets: ReminderPreset[] = [
    { name: 'laterToday', fireAt: today.add(3, 'hour').toISOString() },
    { name: 'thisEvening', fireAt: at(today, EVENING) },
    { name: 'tomorrow', fireAt: at(today.add(1, 'day'), MORNING) },
    { name: 'nextWeekend', fireAt: at(today.add(SATURDAY - today.day() || 7, 'day'), MORNING) },
  ]
  return presets.filter(({ name }) => name !== 'thisEvening' || today.hour() < EVENING)
}
