import { radius, size, space } from '@/constants/scales'
import { runNoticeAction, useNotice } from '@/stores/notice'
import { useIsFocused } from 'expo-router'
import type { ReactNode } from 'react'
import { View, type StyleProp, type ViewStyle } from 'react-native'
import { Tap } from '../ui/Tap'
import { Text } from '../ui/Text'
import { themed } from '../ui/theme'
import { useAnnouncement } from '../ui/useAnnouncement'

/** Each screen places its own, clear of its controls; only the one in front speaks. */
export function Snackbar({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const styles = useStyles()
  const focused = useIsFocused()
  const notice = useNotice(state => (focused ? state.notice : null))
  useAnnouncement(notice?.text)
  return (
    <View role={focused ? 'status' : undefined} style={[styles.region, style]}>
      {notice && (
        <View style={styles.bar}>
          <Text variant="detail" tone="onSnackbar" style={styles.text}>
            {notice.text}
          </Text>
          {notice.action && (
            <Tap label={notice.action.label} onPress={runNoticeAction} style={styles.action}>
              <Text variant="action" tone="fill">
                {notice.action.label}
              </Text>
            </Tap>
          )}
        </View>
      )}
    </View>
  )
}

const useStyles = themed(palette => ({
  region: { pointerEvents: 'box-none', justifyContent: 'flex-end' },
  bar: {
    minHeight: size.plus,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderRadius: radius.lg,
    backgroundColor: palette.snackbar,
  },
  text: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: '60%',
    paddingVertical: space.xs,
    paddingRight: space.xs,
  },
  action: {
    minHeight: size.target,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.md,
  },
}))
