import { radius, size, space } from '@/constants/scales'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Tap, type TapProps } from './Tap'
import { Text } from './Text'
import { themed } from './theme'

interface Props extends Omit<TapProps, 'children'> {
  text: string
  leading?: ReactNode
  trailing?: ReactNode
  /** An outline marks a suggestion. It never changes the chip's size, so neighbours stay put. */
  outlined?: boolean
  small?: boolean
  /** For a screen's main action, as in Sort. */
  large?: boolean
}

const MAX_WIDTH = 260

export function Chip({
  text,
  leading,
  trailing,
  outlined,
  small,
  large,
  style,
  ...props
}: Props): ReactNode {
  const styles = useStyles()
  return (
    <Tap {...props} style={[styles.target, style]}>
      <View
        style={[
          styles.chip,
          small && styles.small,
          large && styles.large,
          outlined && styles.outlined,
          props.on && styles.on,
        ]}
      >
        {leading}
        <Text
          variant={small ? 'label' : large ? 'largeChip' : 'chip'}
          tone={props.on || outlined ? 'accent' : 'text'}
          numberOfLines={small ? 2 : undefined}
          style={styles.text}
        >
          {text}
        </Text>
        {trailing}
      </View>
    </Tap>
  )
}

const useStyles = themed(palette => ({
  target: {
    minHeight: size.target,
    minWidth: size.target,
    maxWidth: MAX_WIDTH,
    justifyContent: 'center',
    paddingVertical: space.xs / 2,
    borderRadius: radius.sheet,
  },
  chip: {
    minHeight: size.chip,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs + space.xs / 2,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.sheet,
    borderWidth: size.border,
    borderColor: 'transparent',
    backgroundColor: palette.well,
  },
  small: { minHeight: size.chip - space.xs },
  large: {
    minHeight: size.largeChip,
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: size.largeChip / 2,
  },
  outlined: { borderColor: palette.accent, borderStyle: 'dashed', backgroundColor: 'transparent' },
  on: { backgroundColor: palette.wash, borderColor: palette.accent, borderStyle: 'solid' },
  text: { flexShrink: 1 },
}))
