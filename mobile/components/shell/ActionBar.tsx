import { radius, size, space } from '@/constants/scales'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon } from '../ui/Icon'
import { Tap } from '../ui/Tap'
import { Text } from '../ui/Text'
import { themed } from '../ui/theme'

interface Props {
  actions: readonly { label: string; glyph: LucideIcon; disabled?: boolean; run(): void }[]
  disabled?: boolean
}

export function ActionBar({ actions, disabled }: Props): ReactNode {
  const styles = useStyles()
  return (
    <View style={styles.bar}>
      {actions.map(({ label, glyph, run, ...action }) => (
        <Tap
          key={label}
          label={label}
          disabled={disabled || action.disabled}
          onPress={run}
          style={styles.action}
        >
          <Icon glyph={glyph} size="large" tone="text" stroke={1.75} />
          <Text variant="caption" style={styles.label}>
            {label}
          </Text>
        </Tap>
      ))}
    </View>
  )
}

const useStyles = themed(palette => ({
  bar: {
    flexDirection: 'row',
    padding: space.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: palette.hairline,
  },
  action: {
    flex: 1,
    minHeight: size.plus,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs / 2,
    borderRadius: radius.md,
  },
  label: { maxWidth: '100%', textAlign: 'center' },
}))
