import { duration } from '@/constants/motion'
import { space } from '@/constants/scales'
import { lightHaptic } from '@/lib/haptics'
import type { LucideIcon } from 'lucide-react-native'
import { useLayoutEffect, useRef, useState, type ReactNode } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { Icon } from './Icon'
import { TapsHeld } from './Tap'
import { Text } from './Text'
import { themed } from './theme'
import { useNoFling } from './useNoFling'

export interface SwipeAction {
  label: string
  glyph: LucideIcon
  run(subject: string): void
}

interface Props {
  /** What is swiped. A swipe that began on another subject is dropped. */
  subject: string
  toRight: SwipeAction
  toLeft: SwipeAction
  enabled?: boolean
  style?: StyleProp<ViewStyle>
  children: ReactNode
}

type Phase = { direction: 1 | -1; armed: boolean } | null

const THRESHOLD = 88
const SLOP = 12
// A flick counts for the distance it would cover in this many seconds.
const FLICK_REACH = 0.06
const OFF_SCREEN = 480

export function Swipeable({
  subject,
  toRight,
  toLeft,
  enabled = true,
  style,
  children,
}: Props): ReactNode {
  const offset = useSharedValue(0)
  const zone = useSharedValue(0)
  const grabbed = useSharedValue<string | null>(null)
  const [phase, setPhase] = useState<Phase>(null)

  const frame = useRef<View>(null)
  useNoFling(frame)

  // Lists reuse this view for another row.
  useLayoutEffect(() => {
    grabbed.set(null)
    offset.set(0)
  }, [subject, grabbed, offset])

  const enterZone = (next: number): void => {
    const armed = Math.abs(next) === 2
    if (armed) lightHaptic()
    setPhase({ direction: next > 0 ? 1 : -1, armed })
  }
  const settle = (direction: number, swiped: string | null): void => {
    if (direction !== 0 && swiped !== null) (direction > 0 ? toRight : toLeft).run(swiped)
    setPhase(null)
  }
  useLayoutEffect(() => {
    if (!phase) offset.set(0)
  }, [phase, offset])

  const pan = Gesture.Pan()
    .enabled(enabled)
    .activeOffsetX([-SLOP, SLOP])
    .failOffsetY([-SLOP, SLOP])
    .onStart(() => {
      grabbed.set(subject)
      zone.set(0)
    })
    .onUpdate(({ translationX }) => {
      if (grabbed.get() === null) return
      offset.set(translationX)
      // React hears only when the side or the threshold is crossed.
      const next = (translationX < 0 ? -1 : 1) * (Math.abs(translationX) >= THRESHOLD ? 2 : 1)
      if (next !== zone.get()) scheduleOnRN(enterZone, next)
      zone.set(next)
    })
    .onEnd(({ translationX, velocityX }, finished) => {
      const swiped = grabbed.get()
      const side = translationX < 0 ? -1 : 1
      const reach = side * (translationX + velocityX * FLICK_REACH)
      const meant = Math.abs(translationX) >= THRESHOLD / 2 && reach >= THRESHOLD
      const direction = finished && meant && swiped !== null ? side : 0
      offset.set(
        withTiming(direction * OFF_SCREEN, { duration: duration.quick }, () =>
          scheduleOnRN(settle, direction, swiped)
        )
      )
    })
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }))

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View ref={frame} collapsable={false} style={[styles.frame, style]}>
        {phase && <Underlay action={phase.direction > 0 ? toRight : toLeft} {...phase} />}
        <Animated.View style={slide}>
          <TapsHeld value={phase !== null}>{children}</TapsHeld>
        </Animated.View>
      </View>
    </GestureDetector>
  )
}

function Underlay({
  action,
  direction,
  armed,
}: { action: SwipeAction } & NonNullable<Phase>): ReactNode {
  const looks = useUnderlayStyles()
  const tone = direction > 0 ? (armed ? 'onFill' : 'accent') : armed ? 'onSnackbar' : 'soft'
  const ground =
    direction > 0
      ? [looks.right, armed && looks.rightArmed]
      : [looks.left, armed && looks.leftArmed]
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, looks.underlay, ground]}>
      <Icon glyph={action.glyph} tone={tone} />
      <Text variant="action" tone={tone}>
        {action.label}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } })

const useUnderlayStyles = themed(palette => ({
  underlay: { alignItems: 'center', gap: space.sm, paddingHorizontal: space.md },
  right: { flexDirection: 'row', backgroundColor: palette.wash },
  rightArmed: { backgroundColor: palette.fill },
  left: { flexDirection: 'row-reverse', backgroundColor: palette.well },
  leftArmed: { backgroundColor: palette.snackbar },
}))
