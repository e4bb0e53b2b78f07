import { radius, size, space } from '@/constants/scales'
import { useState, type ReactNode } from 'react'
import { View, type LayoutRectangle } from 'react-native'
import Animated from 'react-native-reanimated'
import { useEasing } from './motion'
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
  // Measured, since large text wraps the segments onto more lines.
  const [places, setPlaces] = useState<Partial<Record<T, LayoutRectangle>>>({})
  const place = places[value]
  const glide = useEasing(['left', 'top', 'width'])
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {place && (
        <Animated.View
          style={[
            styles.thumb,
            styles.chosen,
            { left: place.x, top: place.y, width: place.width, height: place.height },
            glide,
          ]}
        />
      )}
      {options.map(option => (
        <Tap
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          onPress={() => onChange(option.value)}
          onLayout={({ nativeEvent: { layout } }) =>
            setPlaces(known => ({ ...known, [option.value]: layout }))
          }
          style={[styles.segment, !place && option.value === value && styles.chosen]}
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
  thumb: { position: 'absolute', borderRadius: radius.md, borderWidth: size.border },
  chosen: { backgroundColor: palette.wash, borderColor: palette.accent },
}))
