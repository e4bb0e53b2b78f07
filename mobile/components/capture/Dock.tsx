import { radius, size, space } from '@/constants/scales'
import { t } from '@/lib/i18n'
import { useServices } from '@/stores/services'
import { useIsFocused } from 'expo-router'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { openCapture } from './openCapture'
import { Icon } from '../ui/Icon'
import { Tap } from '../ui/Tap'
import { themed } from '../ui/theme'
import { Snackbar } from '../shell/Snackbar'

/** The floating +, with the snackbar beside it so that neither covers the other. */
export function Dock({ boardId = null }: { boardId?: string | null }): ReactNode {
  const styles = useStyles()
  const canSpeak = useServices(state => state.voiceSupported)
  if (!useIsFocused()) return null
  return (
    <View style={styles.dock}>
      <Snackbar style={styles.snackbar} />
      <Tap
        label={t('capture.open')}
        accessibilityHint={canSpeak ? t('capture.holdHint') : undefined}
        onPress={() => openCapture(boardId)}
        onLongPress={canSpeak ? () => openCapture(boardId, { listening: true }) : undefined}
        style={styles.plus}
      >
        <Icon glyph={Plus} size="large" tone="onFill" stroke={2.5} />
      </Tap>
    </View>
  )
}

const useStyles = themed(palette => ({
  dock: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    bottom: space.lg,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.md,
    pointerEvents: 'box-none',
  },
  snackbar: { flex: 1 },
  plus: {
    width: size.plus,
    height: size.plus,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: palette.fill,
    boxShadow: `0 ${space.xs}px ${space.md}px ${palette.shadow}`,
  },
}))
