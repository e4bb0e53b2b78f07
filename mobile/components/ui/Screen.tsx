import { gutter, roomForText, size, space } from '@/constants/scales'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { AboveKeyboard } from './keyboard'
import { Text } from './Text'
import { themed } from './theme'

interface ScreenProps {
  /** A tab's screen ends at the tab bar, which keeps clear of the home bar itself. */
  inTabs?: boolean
  children?: ReactNode
}

/** A centred column, clear of the system's bars and of the keyboard. */
export function Screen({ inTabs, children }: ScreenProps): ReactNode {
  const styles = useStyles()
  const { top, bottom, left, right } = useSafeAreaInsets()
  const insets = {
    paddingTop: top,
    paddingBottom: inTabs ? 0 : bottom,
    paddingLeft: left,
    paddingRight: right,
  }
  const page = (
    <View style={[styles.page, insets]}>
      <View role="main" style={styles.column}>
        {children}
      </View>
    </View>
  )
  return inTabs ? page : <AboveKeyboard style={styles.page}>{page}</AboveKeyboard>
}

interface HeaderProps {
  title: string
  /** A back or close button; the title beside it is then smaller. */
  leading?: ReactNode
  /** Shown just before the title. */
  mark?: ReactNode
  /** A title that only orients, such as progress. */
  quiet?: boolean
  children?: ReactNode
}

export function Header({ title, leading, mark, quiet, children }: HeaderProps): ReactNode {
  const styles = useStyles()
  return (
    <View style={[styles.header, !!leading && styles.withLeading]}>
      <View style={[styles.lead, !!leading && styles.yielding]}>
        {leading}
        {mark}
        <Text
          role="heading"
          variant={quiet ? 'chip' : leading ? 'heading' : 'display'}
          tone={quiet ? 'soft' : 'text'}
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </Text>
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  )
}

const useStyles = themed(palette => ({
  page: { flex: 1, backgroundColor: palette.page },
  column: { flex: 1, width: '100%', maxWidth: size.column, alignSelf: 'center' },
  header: {
    minHeight: size.target + 2 * space.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    paddingLeft: gutter,
    paddingRight: space.lg,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
  withLeading: { paddingLeft: space.sm, paddingRight: space.sm },
  lead: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  // A long name wraps beside the actions, rather than pushing them onto the next line.
  yielding: { flexBasis: roomForText(160) },
  title: { flexShrink: 1 },
  actions: {
    marginLeft: 'auto',
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
  },
}))
