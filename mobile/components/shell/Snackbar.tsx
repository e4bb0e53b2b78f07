import { duration } from '@/constants/motion'
import { gutter, radius, size, space } from '@/constants/scales'
import { runNoticeAction, useNotice, type Notice } from '@/stores/notice'
import { useIsFocused } from 'expo-router'
import { useEffect, useState, type ReactNode } from 'react'
import { View, type StyleProp, type ViewStyle } from 'react-native'
import Animated from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useEasing, useEntrance } from '../ui/motion'
import { useSheetIsOpen } from '../ui/sheetStack'
import { Tap } from '../ui/Tap'
import { Text } from '../ui/Text'
import { themed } from '../ui/theme'
import { useAnnouncement } from '../ui/useAnnouncement'

interface Look {
  /** A plain line, for a screen where every tap brings a notice. */
  quiet?: boolean
  style?: StyleProp<ViewStyle>
}

/** Each screen places its own, clear of its controls; only the one in front shows. */
export function Snackbar(look: Look): ReactNode {
  const covered = useSheetIsOpen()
  const focused = useIsFocused()
  const notice = useNotice(state => (covered || !focused ? null : state.notice))
  return focused && !covered && <NoticeRegion notice={notice} {...look} />
}

/** For a screen with no +. It floats at the bottom of the view that holds it. */
export function FloatingSnackbar({ quiet }: Pick<Look, 'quiet'>): ReactNode {
  return <Snackbar quiet={quiet} style={useStyles().floating} />
}

/** Above the sheets, so that none covers an Undo or a problem. It also speaks every notice. */
export function SheetSnackbar(): ReactNode {
  const styles = useStyles()
  const top = useSafeAreaInsets().top + space.xs
  const notice = useNotice(state => state.notice)
  useAnnouncement(notice?.text)
  const pressing = notice?.urgent || notice?.action ? notice : null
  return useSheetIsOpen() && <NoticeRegion notice={pressing} style={[styles.overSheet, { top }]} />
}

/** A notice that has gone keeps its place a moment, so a late tap on Undo hits nothing under it. */
function NoticeRegion({ notice, quiet, style }: Look & { notice: Notice | null }): ReactNode {
  const [last, setLast] = useState(notice)
  if (notice && notice !== last) setLast(notice)
  useEffect(() => {
    if (notice || !last) return
    const timer = setTimeout(() => setLast(null), duration.lateTap)
    return () => clearTimeout(timer)
  }, [notice, last])
  return (
    <View role="status" style={[useStyles().region, style]}>
      {last && <NoticeBar notice={last} gone={!notice} quiet={quiet && !last.urgent} />}
    </View>
  )
}

const FADE_IN = { from: { opacity: 0 } }

function NoticeBar({ notice, gone, quiet }: Look & { notice: Notice; gone: boolean }): ReactNode {
  const styles = useStyles()
  const { text, action, urgent } = notice
  const fadeIn = useEntrance(FADE_IN)
  const fadeOut = useEasing('opacity')
  return (
    // iOS sends no touch to a view that is see-through, so this one stays opaque.
    <View collapsable={false} aria-hidden={gone} style={gone && styles.catcher}>
      <Animated.View
        style={[styles.bar, quiet && styles.quiet, { opacity: gone ? 0 : 1 }, fadeIn, fadeOut]}
      >
        <Text
          variant="notice"
          tone={quiet ? 'soft' : 'onSnackbar'}
          // A problem is never cut short of its cause.
          numberOfLines={urgent ? undefined : 2}
          style={styles.text}
        >
          {text}
        </Text>
        {action && (
          <Tap
            label={action.label}
            tabIndex={gone ? -1 : 0}
            onPress={runNoticeAction}
            style={styles.action}
          >
            <Text variant="action" tone={quiet ? 'accent' : 'fill'}>
              {action.label}
            </Text>
          </Tap>
        )}
      </Animated.View>
    </View>
  )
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
  catcher: { pointerEvents: 'box-only' },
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
  quiet: { minHeight: size.target, paddingLeft: space.xl, backgroundColor: palette.page },
  text: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: '60%',
    paddingVertical: space.sm + space.xs / 2,
    paddingRight: space.sm,
  },
  action: {
    minHeight: size.target,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.md,
  },
}))
