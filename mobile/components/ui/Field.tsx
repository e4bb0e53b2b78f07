import { radius, size, space, type TypeVariant } from '@/constants/scales'
import { useImperativeHandle, useLayoutEffect, useRef, type ReactNode, type Ref } from 'react'
import { Platform, TextInput, type TextInputProps } from 'react-native'
import { focusAtEnd, focusOnMount, focusProps, growingProps, returnKeyProps } from './fieldBehavior'
import { typeStyles } from './Text'
import { themed, usePalette } from './theme'

export interface FieldHandle {
  focus(): void
}

interface Props extends TextInputProps {
  label: string
  variant?: TypeVariant
  /** In a filled box, as forms have it, rather than borderless. */
  boxed?: boolean
  onReturn?(): void
  ref?: Ref<FieldHandle>
}

export function Field({
  label,
  variant = 'body',
  boxed,
  onReturn,
  multiline,
  autoFocus,
  style,
  ref,
  ...props
}: Props): ReactNode {
  const styles = useStyles()
  const palette = usePalette()
  const input = useRef<TextInput>(null)
  useImperativeHandle(ref, () => ({
    focus: () => void (input.current && focusAtEnd(input.current)),
  }))
  useLayoutEffect(() => {
    if (autoFocus && input.current) focusOnMount(input.current)
  }, [autoFocus])

  return (
    <TextInput
      ref={input}
      aria-label={label}
      placeholderTextColor={palette.soft}
      cursorColor={palette.accent}
      // An iPhone's cursor takes this colour. Android would fill a selection with it, hiding the text.
      selectionColor={Platform.OS === 'ios' ? palette.accent : undefined}
      autoComplete="off"
      {...focusProps(autoFocus)}
      {...(multiline && growingProps)}
      {...(onReturn && returnKeyProps(onReturn))}
      {...props}
      style={[typeStyles[variant], styles.field, boxed && styles.boxed, style]}
    />
  )
}

const useStyles = themed(palette => ({
  field: {
    minHeight: size.target,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingTop: space.sm + space.xs / 2,
    paddingBottom: space.sm + space.xs / 2,
    color: palette.text,
    textAlignVertical: 'top',
  },
  boxed: { paddingHorizontal: space.lg, borderRadius: radius.md, backgroundColor: palette.well },
}))
