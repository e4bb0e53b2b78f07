import { useEffect, useEffectEvent, useLayoutEffect, type RefObject } from 'react'
import { BackHandler, Keyboard, type View, type ViewProps } from 'react-native'

/** Takes a view out of reach of screen readers and the keyboard while a sheet covers it. */
export function coveredProps(covered: boolean): ViewProps {
  return { 'aria-hidden': covered }
}

/** Android's back button; in a browser, its back button or Escape. The latest to be enabled goes first. */
export function useDismissKey(enabled: boolean, onDismiss: () => void): void {
  const dismiss = useEffectEvent(onDismiss)
  useEffect(() => {
    if (!enabled) return
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dismiss()
      return true
    })
    return () => subscription.remove()
  }, [enabled])
}

/** Moves focus into a sheet while it is on top, and out when it no longer is. */
export function useSheetFocus(
  _panel: RefObject<View | null>,
  onTop: boolean,
  covered: boolean
): void {
  // Before the sheet that it uncovers takes the cursor back.
  useLayoutEffect(() => {
    if (!onTop && !covered) Keyboard.dismiss()
  }, [onTop, covered])
}
