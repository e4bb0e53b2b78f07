import { space } from '@/constants/scales'
import { useState, type ReactNode } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'
import Animated from 'react-native-reanimated'
import { useEntrance } from './motion'

interface Props {
  /** The content eases in each time this changes. */
  subject: string | undefined
  /** Also when it is first shown. */
  onMount?: boolean
  style?: StyleProp<ViewStyle>
  children: ReactNode
}

// An animation starts again only when its keyframes differ, so two that look alike take turns.
const RISES = [0.2, 0.21].map(opacity => ({
  from: { opacity, transform: [{ translateY: space.sm }] },
  to: { opacity: 1, transform: [{ translateY: 0 }] },
}))

/** A new card fades and rises into place. It takes taps from its first frame. */
export function EaseIn({ subject, onMount, style, children }: Props): ReactNode {
  const [shown, setShown] = useState({ subject, turn: onMount ? 1 : 0 })
  if (shown.subject !== subject) setShown({ subject, turn: shown.turn + 1 })
  const rise = useEntrance(shown.turn === 0 ? null : RISES[shown.turn % 2]!)
  return <Animated.View style={[style, rise]}>{children}</Animated.View>
}
