import type * as phone from './haptics'

export const lightHaptic: typeof phone.lightHaptic = () => {
  navigator.vibrate?.(8)
}
