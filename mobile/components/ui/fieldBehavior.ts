import type { TextInput, TextInputProps } from 'react-native'

/** Return calls back instead of breaking the line, and the keyboard stays. */
export function returnKeyProps(onReturn: () => void): TextInputProps {
  return { submitBehavior: 'submit', onSubmitEditing: onReturn }
}

export function focusAtEnd(input: TextInput): void {
  input.focus()
}

/** Android ignores `focus()` until the view is attached, so a new field must focus itself. */
export function focusProps(autoFocus: boolean | undefined): TextInputProps {
  return { autoFocus }
}

export function focusOnMount(_input: TextInput): void {}

/** A field that wraps starts one line high and grows. */
export const growingProps: TextInputProps = { multiline: true }
