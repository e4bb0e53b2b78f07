import { radius, size, space } from '@/constants/scales'
import { t } from '@/lib/i18n'
import { useSelection } from '@/stores/selection'
import type { BottomTabBarProps } from 'expo-router/js-tabs'
import type { LucideIcon } from 'lucide-react-native'
import Inbox from 'lucide-react-native/icons/inbox'
import LayoutGrid from 'lucide-react-native/icons/layout-grid'
import Leaf from 'lucide-react-native/icons/leaf'
import Settings from 'lucide-react-native/icons/settings'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated from 'react-native-reanimated'
import { Icon } from '../ui/Icon'
import { useEasing } from '../ui/motion'
import { Tap } from '../ui/Tap'
import { Text } from '../ui/Text'
import { themed } from '../ui/theme'

const TABS: { name: string; glyph: LucideIcon; label: string }[] = [
  { name: 'index', glyph: Leaf, label: t('forYou.title') },
  { name: 'inbox', glyph: Inbox, label: t('inbox.title') },
  { name: 'boards', glyph: LayoutGrid, label: t('boards.title') },
  { name: 'settings', glyph: Settings, label: t('settings.title') },
]

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles()
  const current = state.routes[state.index]?.name
  const place = TABS.findIndex(({ name }) => name === current)
  const glide = useEasing('transform')
  const selecting = useSelection(({ ids }) => ids !== null)
  const clear = {
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  }
  // Select's actions take the tabs' place.
  if (selecting) return <View style={clear} />
  return (
    <View role="navigation" style={[styles.bar, clear]}>
      <View role="tablist" aria-label={t('common.tabs')} style={styles.tabs}>
        {TABS.map(({ name, glyph, label }) => {
          const selected = name === current
          const tone = selected ? 'accent' : 'soft'
          return (
            <Tap
              key={name}
              role="tab"
              aria-selected={selected}
              label={label}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon glyph={glyph} size="large" tone={tone} stroke={selected ? 2.25 : 1.75} />
              <Text variant="caption" tone={tone} style={styles.label}>
                {label}
              </Text>
            </Tap>
          )
        })}
        <Animated.View
          aria-hidden
          style={[styles.dotLane, { transform: [{ translateX: `${place * 100}%` }] }, glide]}
        >
          <View style={styles.dot} />
        </Animated.View>
      </View>
    </View>
  )
}

const useStyles = themed(palette => ({
  bar: {
    backgroundColor: palette.page,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: palette.hairline,
  },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: size.column, alignSelf: 'center' },
  tab: {
    flex: 1,
    minHeight: size.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: space.xs,
    paddingBottom: space.xs + size.tabDot,
    borderRadius: radius.md,
  },
  label: { maxWidth: '100%', textAlign: 'center' },
  dotLane: {
    position: 'absolute',
    left: 0,
    bottom: space.xs,
    width: `${100 / TABS.length}%`,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  dot: {
    width: size.tabDot,
    height: size.tabDot,
    borderRadius: radius.pill,
    backgroundColor: palette.accent,
  },
}))
