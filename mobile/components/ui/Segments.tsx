import { radius, size, space } from '@/constants/scales'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Tap } from './Tap'
import { Text } from './Text'
import { themed } from './theme'

interface Props<T> {
  label: string
  options: readonly { value: T; label: string }[]
  value: T
  onChange(value: T): void
}

export function Segments<T extends string>({
  label,
  options,
  value,
  onChange,
}: Props<T>): ReactNode {
  const styles = useStyles()
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => (
        <Tap
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          onPress={() => onChange(option.value)}
          style={[styles.segment, option.value === value && styles.chosen]}
        >
          <Text variant="action" tone={option.value === value ? 'accent' : 'soft'}>
            {option.label}
          </Text>
        </Tap>
      ))}
    </View>
  )
}

const useStyles = themed(palette => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: space.xs,
    borderRadius: radius.lg,
    backgroundColor: palette.card,
  },
  segment: {
    flexGrow: 1,
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.md,
    borderWidth: size.border,
    borderColor: 'transparent',
  },
  chosen: { backgroundColor: palette.wash, borderColor: palette.accent },
}))
