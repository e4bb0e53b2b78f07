import type { TextInputProps } from 'react-native'
import type * as phone from './fieldBehavior'
import { isSecondTouch } from './tapRule'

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

// `autoFocus` would scroll the page. This runs within the tap, so no early keystroke is lost.
export const focusOnMount: typeof phone.focusOnMount = input => focusAtEnd(input)

// Screens change at once here, so the second half of a double tap can land on a field.
const FOCUS_PROPS = {
  onMouseDown: (event: MouseEvent) => isSecondTouch() && event.preventDefault(),
} as TextInputProps

export const focusProps: typeof phone.focusProps = () => FOCUS_PROPS

export const growingProps = { multiline: true, rows: 1 } as TextInputProps
