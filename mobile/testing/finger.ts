// Touches, as React Native's responder system and the gesture handler's native half deliver them.
import type { ReactTestInstance as Element } from 'react-test-renderer'
import { emitToApp } from './platform'

const [BEGAN, CANCELLED, ACTIVE, END] = [2, 3, 4, 5]

function ancestry(element: Element | null): Element[] {
  return element ? [...ancestry(element.parent), element] : []
}

function pointerEventsOf({ props }: Element): string | undefined {
  return (
    props.pointerEvents ?? require('react-native').StyleSheet.flatten(props.style)?.pointerEvents
  )
}

/** The native views that a touch on this element passes through, from the root. */
function viewsUnder(element: Element): Element[] {
  const views = ancestry(element).filter(({ type }) => typeof type === 'string')
  const blocker = views.findIndex(view => ['none', 'box-only'].includes(pointerEventsOf(view)!))
  if (blocker < 0) return views
  return views.slice(0, pointerEventsOf(views[blocker]) === 'none' ? blocker : blocker + 1)
}

/** Puts a finger down. Every touch is at one spot, so two in quick succession are a double tap. */
export function touchDown(element: Element) {
  const views = viewsUnder(element)
  const pan = ancestry(element).findLast(({ props }) => props.gesture?.config?.testId === 'swipe')
  const { handlerTag } = pan?.props.gesture ?? {}
  let moved = 0
  let panState = BEGAN

  function event() {
    const nativeEvent = { pageX: 100, pageY: 300, timestamp: Date.now(), touches: [] }
    return { nativeEvent, currentTarget: { measure() {} }, persist() {} }
  }
  let responder =
    views.find(({ props }) => props.onStartShouldSetResponderCapture?.(event())) ??
    views.findLast(({ props }) => props.onStartShouldSetResponder?.(event()))
  // A view that has gone meanwhile hears no more.
  const grantedTo = responder?.props
  grantedTo?.onResponderGrant?.(event())

  function movePan(state: number): void {
    const change = { handlerTag, state, oldState: panState, translationX: moved, velocityX: 0 }
    panState = state
    emitToApp('onGestureHandlerStateChange', change)
  }

  return {
    /** Sideways. The gesture takes the touch from whatever was being pressed. */
    dragTo(translationX: number): void {
      if (panState !== ACTIVE) {
        moved = Math.sign(translationX) * 12
        movePan(ACTIVE)
        grantedTo?.onResponderTerminate?.(event())
        responder = undefined
      }
      moved = translationX
      emitToApp('onGestureHandlerEvent', { handlerTag, state: ACTIVE, translationX, velocityX: 0 })
    },
    lift(): void {
      if (panState === ACTIVE) movePan(END)
      else if (responder) grantedTo.onResponderRelease?.(event())
    },
    /** The system takes the touch, as for its own back gesture. */
    cancel: () => movePan(CANCELLED),
  }
}
