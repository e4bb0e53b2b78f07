import { gutter, radius, size, space } from '@/constants/scales'
import { runNoticeAction, useNotice, type Notice } from '@/stores/notice'
import { useIsFocused } from 'expo-router'
import type { ReactNode } from 'react'
import { View, type StyleProp, type ViewStyle } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useSheetIsOpen } from '../ui/sheetStack'
import { Tap } from '../ui/Tap'
import { Text } from '../ui/Text'
import { themed } from '../ui/theme'
import { useAnnouncement } from '../ui/useAnnouncement'

type Placement = { style?: StyleProp<ViewStyle> }

/** Each screen places its own, clear of its controls; only the one in front speaks. */
export function Snackbar({ style }: Placement): ReactNode {
  const covered = useSheetIsOpen()
  const notice = useNotice(state => (covered && state.notice?.urgent ? null : state.notice))
  return useIsFocused() && <NoticeBar notice={notice} style={style} />
}

/** Above the sheets, for the few notices that can't wait until they close. */
export function SheetSnackbar(): ReactNode {
  const styles = useStyles()
  const top = useSafeAreaInsets().top + space.sm
  const notice = useNotice(state => (state.notice?.urgent ? state.notice : null))
  return (
    useSheetIsOpen() && notice && <NoticeBar notice={notice} style={[styles.overSheet, { top }]} />
  )
}

function NoticeBar({ notice, style }: Placement & { notice: Notice | null }): ReactNode {
  const styles = useStyles()
  useAnnouncement(notice?.text)
  return (
    <View role="status" style={[styles.region, style]}>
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

/** For a screen with no +. It floats at the bottom of the view that holds it. */
export function FloatingSnackbar(): ReactNode {
  return <Snackbar style={useStyles().floating} />
}

const useStyles = themed(palette => ({
  region: { pointerEvents: 'box-none', justifyContent: 'flex-end' },
  overSheet: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.column,
    paddingHorizontal: space.lg,
  },
  floating: { position: 'absolute', left: gutter, right: gutter, bottom: space.md },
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
