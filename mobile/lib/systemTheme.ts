import type { Scheme } from '@/constants/palette'
import { Appearance } from 'react-native'

export { setBackgroundColorAsync as setWindowColor } from 'expo-system-ui'

/** Makes the keyboard, pickers and dialogs follow the app's theme. */
export function overrideSystemScheme(scheme: Scheme | null): void {
  Appearance.setColorScheme(scheme ?? 'unspecified')
}
