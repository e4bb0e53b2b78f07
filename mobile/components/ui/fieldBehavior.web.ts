import type { TextInputProps } from 'react-native'
import type * as phone from './fieldBehavior'

// Safari ends a composition before it sends the Enter that ended it, and marks it only so.
const COMPOSING_KEY_CODE = 229

export const returnKeyProps: typeof phone.returnKeyProps = onReturn => ({
  onKeyPress(event) {
    const { key, isComposing, keyCode, shiftKey } = event.nativeEvent as KeyboardEvent
    if (key !== 'Enter' || isComposing || keyCode === COMPOSING_KEY_CODE) return
    event.preventDefault()
    if (!shiftKey) onReturn()
  },
})

export const focusAtEnd: typeof phone.focusAtEnd = input => {
  const element = input as unknown as HTMLTextAreaElement
  // The field may still be sliding in, and scrolling to it would drag the page along.
  element.focus({ preventScroll: true })
  element.setSelectionRange(element.value.length, element.value.length)
}

export const growingProps = { multiline: true, rows: 1 } as TextInputProps
