// A touch acts once, on what the user aimed at. LOOK.md gives the rule in words.
import { duration, SAME_SPOT } from '@/constants/motion'
import type { GestureResponderEvent } from 'react-native'

/** What a touch landed on, and what that showed: its subject, or whether it was ticked or open. */
interface Aim {
  control: unknown
  showing: unknown
}

interface Spot {
  x: number
  y: number
  time: number
}

let touch: (Spot & { spent: boolean }) | undefined
let lastTap: (Spot & Aim) | undefined

// The event's own time, so that a slow save between two touches doesn't part them.
function timeOf({ nativeEvent, timeStamp }: GestureResponderEvent): number {
  return nativeEvent.timestamp ?? timeStamp
}

/** For the root view's capture phase, where it sees every touch begin and takes none. */
export function noteTouch(event: GestureResponderEvent): false {
  const { pageX: x, pageY: y } = event.nativeEvent
  touch = { x, y, time: timeOf(event), spent: false }
  return false
}

/** Gives the current touch to a swipe or a long press. False if it has already been used. */
export function spendTouch(): boolean {
  if (touch?.spent) return false
  if (touch) touch.spent = true
  return true
}

export function isTouchSpent(): boolean {
  return touch?.spent === true
}

/** Whether the current touch came so soon and so near the last tap as to be its second half. */
export function isSecondTouch(): boolean {
  if (!touch || !lastTap) return false
  const gap = touch.time - lastTap.time
  const distance = Math.hypot(touch.x - lastTap.x, touch.y - lastTap.y)
  return gap >= 0 && gap < duration.doubleTap && distance < SAME_SPOT
}

/** Keys and screen readers press without a touch: phones give no place, a browser no click count. */
function isFromTouch(event?: GestureResponderEvent): event is GestureResponderEvent {
  const native: { pageX?: number; detail?: unknown } | undefined = event?.nativeEvent
  return native?.pageX !== undefined && native.detail !== 0
}

/** Whether a press should act. */
export function acceptTap(event: GestureResponderEvent | undefined, aim: Aim): boolean {
  if (!touch || !isFromTouch(event)) return true
  if (!spendTouch()) return false
  if (lastTap && isSecondTouch()) {
    const stayedAndAnswered = aim.control === lastTap.control && aim.showing !== lastTap.showing
    if (!stayedAndAnswered || touch.time - lastTap.time < duration.bounce) return false
  }
  lastTap = { ...aim, x: touch.x, y: touch.y, time: timeOf(event) }
  return true
}
