import { duration } from '@/constants/motion'
import { size } from '@/constants/scales'
import { createContext, useRef, useState, type ReactNode } from 'react'
import { View, type StyleProp, type ViewStyle } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { createSwipeTracker, type SwipeTracker } from './swipeTracker'
import { useNoFling } from './useNoFling'

interface Area {
  tracker: SwipeTracker
  /** Follows the finger. */
  slide: AnimatedStyle<ViewStyle>
  /** Stays in place inside a view that slides. */
  stay: AnimatedStyle<ViewStyle>
}

export const SwipeAreaContext = createContext<Area | null>(null)

const THRESHOLD = 88
const SLOP = 12
// A flick counts for the distance it would cover in this many seconds.
const FLICK_REACH = 0.06
const OFF_SCREEN = size.column

/** One gesture and one animation for all the `Swipeable`s inside, so that a row costs neither. */
export function SwipeArea({
  style,
  children,
}: {
  style?: StyleProp<ViewStyle>
  children: ReactNode
}): ReactNode {
  const [tracker] = useState(createSwipeTracker)
  const { grab, drag, lift, settle } = tracker
  const offset = useSharedValue(0)
  const zone = useSharedValue(0)
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }))
  const stay = useAnimatedStyle(() => ({ transform: [{ translateX: -offset.get() }] }))
  const [area] = useState({ tracker, slide, stay })
  const frame = useRef<View>(null)
  useNoFling(frame)

  const pan = Gesture.Pan()
    .withTestId('swipe')
    .activeOffsetX([-SLOP, SLOP])
    .failOffsetY([-SLOP, SLOP])
    .onStart(({ translationX }) => {
      offset.set(translationX)
      zone.set(0)
      scheduleOnRN(grab)
    })
    .onUpdate(({ translationX }) => {
      offset.set(translationX)
      const side = translationX < 0 ? -1 : 1
      const armed = Math.abs(translationX) >= THRESHOLD
      // React hears only when the side or the threshold is crossed.
      const next = side * (armed ? 2 : 1)
      if (next !== zone.get()) scheduleOnRN(drag, side, armed)
      zone.set(next)
    })
    .onEnd(({ translationX, velocityX }, lifted) => {
      const side = translationX < 0 ? -1 : 1
      const reach = side * (translationX + velocityX * FLICK_REACH)
      const meant = lifted && Math.abs(translationX) >= THRESHOLD / 2 && reach >= THRESHOLD
      scheduleOnRN(lift, meant ? side : null)
      offset.set(
        withTiming(meant ? side * OFF_SCREEN : 0, { duration: duration.quick }, finished => {
          if (finished) scheduleOnRN(settle)
        })
      )
    })

  const leaveRows = (): false => {
    tracker.touch(null)
    return false
  }
  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View
        ref={frame}
        collapsable={false}
        onStartShouldSetResponderCapture={leaveRows}
        style={style}
      >
        <SwipeAreaContext value={area}>{children}</SwipeAreaContext>
      </View>
    </GestureDetector>
  )
}
