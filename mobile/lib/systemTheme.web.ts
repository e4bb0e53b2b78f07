import type * as phone from './systemTheme'

export { setBackgroundColorAsync as setWindowColor } from 'expo-system-ui'

export const overrideSystemScheme: typeof phone.overrideSystemScheme = scheme => {
  document.documentElement.style.colorScheme = scheme ?? ''
}
