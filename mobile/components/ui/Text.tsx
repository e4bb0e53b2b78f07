import type { Tone } from '@/constants/palette'
import { CAPTION_GROWTH, typeScale, type TypeVariant } from '@/constants/scales'
import type { ReactNode } from 'react'
import { Text as NativeText, StyleSheet, type TextProps, type TextStyle } from 'react-native'
import { themed } from './theme'

interface Props extends TextProps {
  variant?: TypeVariant
  tone?: Tone
}

export const typeStyles = StyleSheet.create(typeScale)

const useTones = themed(
  palette =>
    Object.fromEntries(Object.entries(palette).map(([tone, color]) => [tone, { color }])) as Record<
      Tone,
      TextStyle
    >
)

export function Text({ variant = 'body', tone = 'text', style, ...props }: Props): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'caption' ? CAPTION_GROWTH : undefined}
      {...props}
      style={[typeStyles[variant], useTones()[tone], style]}
    />
  )
}
