import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useKeyboardHeight } from './keyboard'

/** Last in a Screen, it lifts everything above it clear of the keyboard. */
export function KeyboardSpace(): ReactNode {
  return <View style={{ height: Math.max(0, useKeyboardHeight() - useSafeAreaInsets().bottom) }} />
}
