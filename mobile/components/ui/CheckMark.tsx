import { radius, size } from '@/constants/scales'
import Check from 'lucide-react-native/icons/check'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Icon } from './Icon'
import { themed } from './theme'

/** The picture of a checkbox, round for Done. The row or button around it carries the role. */
export function CheckMark({ checked, round }: { checked: boolean; round?: boolean }): ReactNode {
  const styles = useStyles()
  return (
    <View style={[styles.box, round && styles.round, checked && styles.checked]}>
      {checked && <Icon glyph={Check} size="small" tone="onFill" stroke={3} />}
    </View>
  )
}

const useStyles = themed(palette => ({
  box: {
    width: size.check,
    height: size.check,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    borderWidth: size.border,
    borderColor: palette.outline,
  },
  round: { borderRadius: radius.pill },
  checked: { backgroundColor: palette.fill, borderColor: palette.fill },
}))
