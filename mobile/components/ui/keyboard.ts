import { useKeyboardState } from 'react-native-keyboard-controller'

export { KeyboardProvider } from 'react-native-keyboard-controller'

/** How much of the window's bottom the keyboard covers. It snaps, so layout runs once. */
export function useKeyboardHeight(): number {
  return useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0))
}
