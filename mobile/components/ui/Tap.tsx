import { PRESSED_SCALE } from '@/constants/motion'
import { createContext, use, useRef, useState, type ReactNode } from 'react'
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native'
import { useTapRest } from './useTapRest'

export interface TapProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** What a screen reader says. Null lets the visible text speak. */
  label: string | null
  onPress(): void
  /** Counts a double tap as one. For controls that act on whatever comes next. */
  single?: boolean
  /** For a button that stays on, such as the chosen chip. */
  on?: boolean
  style?: StyleProp<ViewStyle>
  pressedStyle?: StyleProp<ViewStyle>
  children?: ReactNode
}

/** True during a swipe: with a mouse, letting go would otherwise count as a tap. */
export const TapsHeld = createContext(false)

/** What the controls inside act on. If it changes under the finger, the tap is dropped. */
export const TapSubject = createContext<string | undefined>(undefined)

/** The base of everything that can be pressed. */
export function Tap({
  label,
  onPress,
  onLongPress,
  single,
  on,
  style,
  pressedStyle,
  ...props
}: TapProps): ReactNode {
  const held = use(TapsHeld)
  const subject = use(TapSubject)
  const aimedAt = useRef<string | undefined>(undefined)
  const [pressed, setPressed] = useState(false)
  const [resting, rest] = useTapRest()
  const heldLong = useRef(false)
  const longPress: TapProps['onLongPress'] = event => {
    if (held) return
    heldLong.current = true
    onLongPress?.(event)
  }
  const press = (): void => {
    const missed = (aimedAt.current ?? subject) !== subject
    aimedAt.current = undefined
    if (held || missed) return
    if (single) rest()
    onPress()
  }
  return (
    <Pressable
      role="button"
      aria-label={label ?? undefined}
      aria-pressed={on}
      accessibilityState={{ selected: on }}
      {...props}
      onPress={press}
      onLongPress={onLongPress && longPress}
      onTouchEnd={event => {
        // A browser would click whatever the long press has just put under the finger.
        if (heldLong.current && event.cancelable) event.preventDefault()
        heldLong.current = false
      }}
      onPressIn={() => {
        aimedAt.current = subject
        setPressed(true)
      }}
      onPressOut={() => setPressed(false)}
      style={[
        style,
        pressed && !held && (pressedStyle ?? styles.pressed),
        props.disabled && styles.disabled,
        resting && styles.resting,
      ]}
    />
  )
}

const styles = StyleSheet.create({
  pressed: { transform: [{ scale: PRESSED_SCALE }], opacity: 0.8 },
  disabled: { opacity: 0.45 },
  resting: { pointerEvents: 'none' },
})
