import { duration } from '@/constants/motion'
import { AccessibilityInfo, type ViewStyle } from 'react-native'
import type {
  CSSAnimationKeyframes,
  CSSAnimationProperties,
  CSSTransitionProperties,
  CSSTransitionProperty,
} from 'react-native-reanimated'
import { create } from 'zustand'

// Reanimated reads the setting only at launch, and its CSS styles not at all.
const useReducedMotion = create(() => false)
const setReduced = (reduced: boolean): void => useReducedMotion.setState(reduced)
void AccessibilityInfo.isReduceMotionEnabled().then(setReduced)
AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced)

/** For an `Animated.View`: changes to these properties ease, unless motion is reduced. */
export function useEasing(
  transitionProperty: CSSTransitionProperty<ViewStyle>
): CSSTransitionProperties<ViewStyle> | null {
  if (useReducedMotion()) return null
  return {
    transitionProperty,
    transitionDuration: duration.ease,
    transitionTimingFunction: 'ease-out',
  }
}

/** For an `Animated.View`: plays whenever the keyframes change, unless motion is reduced. */
export function useEntrance(
  animationName: CSSAnimationKeyframes<ViewStyle> | null
): CSSAnimationProperties<ViewStyle> | null {
  if (useReducedMotion() || !animationName) return null
  return { animationName, animationDuration: duration.ease, animationTimingFunction: 'ease-out' }
}
