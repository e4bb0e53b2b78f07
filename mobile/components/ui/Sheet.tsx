import { duration } from '@/constants/motion'
import { gutter, radius, size, space } from '@/constants/scales'
import { t } from '@/lib/i18n'
import BottomSheet, { BottomSheetView, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet'
import X from 'lucide-react-native/icons/x'
import { use, useEffect, useRef, type ReactNode } from 'react'
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native'
import Animated, { Easing, useAnimatedStyle } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { IconButton } from './Button'
import { FieldScroll, OnKeyboard, useKeyboardHeight } from './keyboard'
import { coveredProps, useDismissKey, useSheetFocus } from './modality'
import { SheetContext, useCloseSheet } from './sheetStack'
import { Tap } from './Tap'
import { Text } from './Text'
import { themed } from './theme'

const SLIDE = { duration: duration.sheet, easing: Easing.out(Easing.cubic) }
const HANDLE_HEIGHT = space.xl

/** A bottom sheet as tall as its content, which it keeps above the keyboard. */
export function Sheet({ label, children }: { label: string; children: ReactNode }): ReactNode {
  const styles = useStyles()
  const { closing, covered } = use(SheetContext)
  const close = useCloseSheet()
  const sheet = useRef<BottomSheet>(null)
  const panel = useRef<View>(null)
  const { width, height } = useWindowDimensions()
  const insets = useSafeAreaInsets()
  const keyboard = useKeyboardHeight()
  const onTop = !closing && !covered
  const risen = Math.max(0, keyboard - insets.bottom)
  // On a tablet the sheet is a column, and a tap beside it reaches the scrim.
  const marginHorizontal = Math.max((width - size.column) / 2, insets.left, insets.right)

  useDismissKey(onTop, close)
  useSheetFocus(panel, onTop, covered)
  useEffect(() => {
    if (closing) sheet.current?.forceClose()
  }, [closing])

  return (
    <View
      collapsable={false}
      style={[StyleSheet.absoluteFill, styles.layer, closing && styles.closing]}
    >
      <OnKeyboard style={StyleSheet.absoluteFill}>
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
          backgroundComponent={Surface}
          handleComponent={Handle}
          onClose={close}
          style={{ marginHorizontal }}
        >
          <BottomSheetView>
            <View
              ref={panel}
              collapsable={false}
              role="dialog"
              aria-modal
              aria-label={label}
              tabIndex={-1}
              onAccessibilityEscape={close}
              {...coveredProps(!onTop)}
              style={{
                maxHeight: height - risen - insets.top - HANDLE_HEIGHT - space.sm,
                paddingBottom: insets.bottom + space.sm,
              }}
            >
              {children}
            </View>
          </BottomSheetView>
        </BottomSheet>
      </OnKeyboard>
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
      <FieldScroll contentContainerStyle={styles.body}>{children}</FieldScroll>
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
    <View style={styles.handle}>
      <View style={styles.grip} />
    </View>
  )
}

function Surface(): ReactNode {
  return <View style={useStyles().surface} />
}

function Scrim({ animatedIndex, style }: BottomSheetBackdropProps): ReactNode {
  const styles = useStyles()
  const fade = useAnimatedStyle(() => ({ opacity: Math.min(1, animatedIndex.get() + 1) }))
  return (
    <Animated.View aria-hidden style={[style, styles.scrim, fade]}>
      <Tap
        label={null}
        role="none"
        tabIndex={-1}
        android_disableSound
        onPress={useCloseSheet()}
        style={StyleSheet.absoluteFill}
        pressedStyle={null}
      />
    </Animated.View>
  )
}

// Reaches under the keyboard, and under a sheet whose content has just become shorter.
const OVERHANG = -1000

const useStyles = themed(palette => ({
  layer: { overflow: Platform.OS === 'web' ? ('clip' as 'hidden') : 'hidden' },
  closing: { pointerEvents: 'box-only' },
  scrim: { bottom: OVERHANG, backgroundColor: palette.scrim },
  surface: {
    position: 'absolute',
    top: 0,
    bottom: OVERHANG,
    // On a phone the edge shows only along the top.
    left: -StyleSheet.hairlineWidth,
    right: -StyleSheet.hairlineWidth,
    borderRadius: radius.sheet,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: palette.sheetEdge,
    backgroundColor: palette.sheet,
    pointerEvents: 'none',
  },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  grip: {
    width: size.chip,
    height: space.xs,
    borderRadius: radius.pill,
    backgroundColor: palette.sheetEdge,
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
