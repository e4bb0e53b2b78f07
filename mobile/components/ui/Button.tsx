import type { Tone } from '@/constants/palette'
import { radius, size, space } from '@/constants/scales'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { Icon } from './Icon'
import { Tap, type TapProps } from './Tap'
import { Text } from './Text'
import { themed } from './theme'

const INK = {
  filled: 'onFill',
  washed: 'accent',
  tonal: 'text',
  plain: 'accent',
  quiet: 'soft',
  danger: 'danger',
} satisfies Record<string, Tone>

interface Props extends Omit<TapProps, 'label' | 'children'> {
  label: string
  kind?: keyof typeof INK
  glyph?: LucideIcon
}

export function Button({ label, kind = 'plain', glyph, style, ...props }: Props): ReactNode {
  const styles = useStyles()
  return (
    <Tap label={label} {...props} style={[styles.button, styles[kind], style]}>
      {glyph && <Icon glyph={glyph} tone={INK[kind]} />}
      <Text variant="action" tone={INK[kind]} style={styles.label}>
        {label}
      </Text>
    </Tap>
  )
}

interface IconButtonProps extends Omit<Props, 'kind'> {
  glyph: LucideIcon
  tone?: Tone
  small?: boolean
}

export function IconButton({
  glyph,
  tone = 'text',
  small,
  style,
  ...props
}: IconButtonProps): ReactNode {
  return (
    <Tap {...props} style={[useStyles().icon, style]}>
      <Icon glyph={glyph} tone={tone} size={small ? 'medium' : 'large'} stroke={1.75} />
    </Tap>
  )
}

const useStyles = themed(palette => {
  const target = {
    minWidth: size.target,
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  } as const
  return {
    icon: target,
    button: {
      ...target,
      flexDirection: 'row',
      gap: space.sm,
      maxWidth: '100%',
      paddingHorizontal: space.lg,
      paddingVertical: space.xs,
    },
    label: { flexShrink: 1, textAlign: 'center' },
    filled: { backgroundColor: palette.fill, paddingHorizontal: space.xl },
    washed: { backgroundColor: palette.wash },
    tonal: { backgroundColor: palette.well },
    danger: { backgroundColor: palette.well },
    plain: { paddingHorizontal: space.md },
    quiet: { paddingHorizontal: space.md },
  }
})
