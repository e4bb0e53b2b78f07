import { radius, space } from '@/constants/scales'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { themed } from '../ui/theme'

export function SettingsCard({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().card}>{children}</View>
}

const useStyles = themed(palette => ({
  card: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
    backgroundColor: palette.card,
  },
}))
