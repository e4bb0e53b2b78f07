import type { Tone } from '@/constants/palette'
import { radius, size, space } from '@/constants/scales'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Icon } from './Icon'
import { Tap } from './Tap'
import { Text } from './Text'
import { themed } from './theme'

interface Props {
  glyph: LucideIcon
  label: string
  value?: string
  tone?: Tone
  trailing?: ReactNode
  /** Without it the row only informs. */
  onPress?(): void
}

export function MenuRow({ glyph, label, value, tone, trailing, onPress }: Props): ReactNode {
  const styles = useStyles()
  const content = (
    <>
      <Icon glyph={glyph} tone={tone ?? 'accent'} />
      <View style={styles.words}>
        <Text tone={tone} style={styles.shrink}>
          {label}
        </Text>
        {value !== undefined && (
          <Text variant="detail" tone="soft" style={styles.shrink}>
            {value}
          </Text>
        )}
      </View>
      {trailing}
    </>
  )
  if (!onPress) return <View style={styles.row}>{content}</View>
  return (
    <Tap label={null} onPress={onPress} style={styles.row} pressedStyle={styles.pressed}>
      {content}
    </Tap>
  )
}

const useStyles = themed(palette => ({
  row: {
    minHeight: size.target + space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginHorizontal: -space.sm,
    padding: space.sm,
    borderRadius: radius.md,
  },
  pressed: { backgroundColor: palette.well },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  shrink: { flexShrink: 1 },
}))
