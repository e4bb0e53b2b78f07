import type { ComponentType } from 'react'
import { Pressable, type PressableProps } from 'react-native'
import Animated from 'react-native-reanimated'

/** A Pressable that understands transition styles. */
export const PressSurface = Animated.createAnimatedComponent(
  Pressable
) as ComponentType<PressableProps>
