import { PRESSED_SCALE } from '@/constants/motion'
import { createContext, use, useLayoutEffect, useRef, type ReactNode } from 'react'
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native'
import { acceptTap, isTouchSpent, spendTouch } from './tapRule'

export interface TapProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** What a screen reader says. Null lets the visible text speak. */
  label: string | null
  onPress(): void
  /** For a button that stays on, such as the chosen chip. */
  on?: boolean
  style?: StyleProp<ViewStyle>
  pressedStyle?: StyleProp<ViewStyle>
  children?: ReactNode
}

const Subject = createContext<string | undefined>(undefined)

/**
 * Around controls that stay put while what they act on moves on, as in Sort. Quick taps on them
 * all count, and one whose subject changes under the finger doesn't.
 */
export function TapSubject({
  value,
  children,
}: {
  value?: string
  children: ReactNode
}): ReactNode {
  useLayoutEffect(() => void spendTouch(), [value])
  return <Subject value={value}>{children}</Subject>
}

/** A browser would click whatever the long press has just put under the finger. */
function preventClick(event: GestureResponderEvent): void {
  if (isTouchSpent() && event.cancelable) event.preventDefault()
}

/** The base of everything that can be pressed. */
export function Tap({
  label,
  onPress,
  onLongPress,
  on,
  style,
  pressedStyle = styles.pressed,
  ...props
}: TapProps): ReactNode {
  const control = useRef(null)
  const showing = use(Subject) ?? props['aria-checked'] ?? props['aria-expanded'] ?? on
  return (
    <Pressable
      role="button"
      aria-label={label ?? undefined}
      aria-pressed={on}
      accessibilityState={{ selected: on }}
      {...props}
      onPress={event => acceptTap(event, { control, showing }) && onPress()}
      onLongPress={onLongPress && (event => spendTouch() && onLongPress(event))}
      onTouchEnd={onLongPress ? preventClick : undefined}
      style={({ pressed }) => [style, pressed && pressedStyle, props.disabled && styles.disabled]}
    />
  )
}

const styles = StyleSheet.create({
  pressed: { transform: [{ scale: PRESSED_SCALE }], opacity: 0.8 },
  // A browser would let a touch on a disabled button take the cursor from a field.
  disabled: { opacity: 0.45, pointerEvents: 'none' },
})
