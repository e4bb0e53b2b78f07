import { readClockSettings } from '@/lib/clockSettings'
import { forgetFormats } from '@/lib/formatTime'
import { AppState } from 'react-native'
import { useRecords } from './records'

/** Follows travel and the 24-hour switch: on a return to the app, and each minute while it is open. */
export function followClockSettings(): () => void {
  let settings = readClockSettings()

  function check(): void {
    const before = settings
    settings = readClockSettings()
    if (settings === before) return
    forgetFormats()
    // Screens work out their days and times again whenever `now` changes.
    useRecords.setState(({ now }) => ({ now: now + 1 }))
  }

  const stopMinutes = useRecords.subscribe(({ now }, before) => now !== before.now && check())
  const foreground = AppState.addEventListener('change', state => state === 'active' && check())
  return () => {
    stopMinutes()
    foreground.remove()
  }
}
