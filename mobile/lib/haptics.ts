import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics'

/** A device without a motor rejects, which the user has no need to hear about. */
export function lightHaptic(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(() => {})
}
