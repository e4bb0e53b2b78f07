import { duration } from '@/constants/motion'
import { gutter, radius, size, space } from '@/constants/scales'
import { t } from '@/lib/i18n'
import BottomSheet, { BottomSheetView, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet'
import X from 'lucide-react-native/icons/x'
import { use, useEffect, useRef, type ReactNode } from 'react'
import {
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native'
import Animated, { Easing, useAnimatedStyle } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { IconButton } from './Button'
import { useKeyboardHeight } from './keyboard'
import { coveredProps, useDismissKey, useSheetFocus } from './modality'
import { SheetContext, useCloseSheet } from './sheetStack'
import { Text } from './Text'
import { themed } from './theme'
import { useTapRest } from './useTapRest'

const SLIDE = { duration: duration.sheet, easing: Easing.out(Easing.cubic) }
const HANDLE_HEIGHT = space.xl

/** A bottom sheet as tall as its content, which it keeps above the keyboard. */
export function Sheet({ label, children }: { label: string; children: ReactNode }): ReactNode {
  const styles = useStyles()
  const { closing, covered } = use(SheetContext)
  const close = useCloseSheet()
  const sheet = useRef<BottomSheet>(null)
  const panel = useRef<View>(null)
  const [opening] = useTapRest(true)
  const { height } = useWindowDimensions()
  const insets = useSafeAreaInsets()
  const keyboard = useKeyboardHeight()
  const onTop = !closing && !covered

  useDismissKey(onTop, close)
  useSheetFocus(panel, onTop, covered)
  useEffect(() => {
    if (closing) sheet.current?.forceClose()
  }, [closing])

  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <BottomSheet
        ref={sheet}
        // Leaves clipping to the layer, which a focused field can't scroll.
        detached
        enablePanDownToClose
        enableOverDrag={false}
        enableContentPanningGesture={false}
        animationConfigs={SLIDE}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backdropComponent={Scrim}
        backgroundComponent={null}
        handleComponent={Handle}
        onClose={close}
      >
        <BottomSheetView>
          <View
            ref={panel}
            role="dialog"
            aria-modal
            aria-label={label}
            tabIndex={-1}
            onAccessibilityEscape={close}
            {...coveredProps(!onTop)}
            style={[
              styles.column,
              styles.panel,
              {
                maxHeight: height - insets.top - HANDLE_HEIGHT - space.sm,
                paddingBottom: Math.max(keyboard, insets.bottom) + space.sm,
              },
            ]}
          >
            {children}
            <View style={[styles.skirt, { height }]} />
          </View>
        </BottomSheetView>
      </BottomSheet>
      {(opening || closing) && <View style={StyleSheet.absoluteFill} />}
    </View>
  )
}

interface TitledSheetProps {
  title: string
  /** Stays in view under the scrolling content. */
  footer?: ReactNode
  children?: ReactNode
}

export function TitledSheet({ title, footer, children }: TitledSheetProps): ReactNode {
  const styles = useStyles()
  return (
    <Sheet label={title}>
      <SheetHeading title={title} />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
        {children}
      </ScrollView>
      {footer && <View style={styles.body}>{footer}</View>}
    </Sheet>
  )
}

export function SheetHeading({
  title,
  children,
}: {
  title: string
  children?: ReactNode
}): ReactNode {
  const styles = useStyles()
  return (
    <View style={styles.heading}>
      <View style={styles.headingWords}>
        <Text role="heading" variant="heading" numberOfLines={3} style={styles.title}>
          {title}
        </Text>
        {children}
      </View>
      <CloseSheetButton />
    </View>
  )
}

export function CloseSheetButton(): ReactNode {
  return <IconButton glyph={X} tone="soft" label={t('common.close')} onPress={useCloseSheet()} />
}

function Handle(): ReactNode {
  const styles = useStyles()
  return (
    <View style={[styles.column, styles.handle]}>
      <View style={styles.grip} />
    </View>
  )
}

function Scrim({ animatedIndex, style }: BottomSheetBackdropProps): ReactNode {
  const fade = useAnimatedStyle(() => ({ opacity: Math.min(1, animatedIndex.get() + 1) }))
  return (
    <Animated.View aria-hidden style={[style, useStyles().scrim, fade]}>
      <Pressable tabIndex={-1} onPress={useCloseSheet()} style={StyleSheet.absoluteFill} />
    </Animated.View>
  )
}

const useStyles = themed(palette => ({
  layer: { overflow: Platform.OS === 'web' ? ('clip' as 'hidden') : 'hidden' },
  scrim: { backgroundColor: palette.scrim },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
  panel: { backgroundColor: palette.sheet },
  // Fills the gap under a sheet whose content has just become shorter.
  skirt: { position: 'absolute', top: '100%', width: '100%', backgroundColor: palette.sheet },
  handle: {
    height: HANDLE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.sheet,
  },
  grip: {
    width: size.chip,
    height: space.xs,
    borderRadius: radius.pill,
    backgroundColor: palette.hairline,
  },
  heading: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: gutter,
    paddingRight: space.sm,
  },
  headingWords: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  title: { flexGrow: 1, flexShrink: 1 },
  body: { gap: space.sm, paddingHorizontal: gutter, paddingVertical: space.sm },
}))
