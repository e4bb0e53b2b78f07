import { ScrollView, View } from 'react-native'
import { create } from 'zustand'
import type * as phone from './keyboard'

export const KeyboardProvider: typeof phone.KeyboardProvider = ({ children }) =>
  children as ReturnType<typeof phone.KeyboardProvider>

// Safari lays its keyboard over the page; other browsers shrink the page, which leaves this 0.
const useCovered = create(() => 0)
visualViewport?.addEventListener('resize', function () {
  useCovered.setState(this.scale === 1 ? Math.max(0, Math.round(innerHeight - this.height)) : 0)
})

export const useKeyboardHeight: typeof phone.useKeyboardHeight = () => useCovered()

export const AboveKeyboard: typeof phone.AboveKeyboard = ({ style, ...props }) => (
  <View {...props} style={[style, { paddingBottom: useCovered() }]} />
)

export const OnKeyboard: typeof phone.OnKeyboard = ({ style, ...props }) => (
  <View {...props} style={[style, { transform: [{ translateY: -useCovered() }] }]} />
)

// A browser keeps the cursor in sight by itself.
export const FieldScroll: typeof phone.FieldScroll = props => (
  <ScrollView keyboardShouldPersistTaps="handled" {...props} />
)
