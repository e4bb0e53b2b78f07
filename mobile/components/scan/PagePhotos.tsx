import { gutter, radius, space } from '@/constants/scales'
import { t } from '@/lib/i18n'
import { photos as photoFiles } from '@/lib/scan/photos'
import Maximize from 'lucide-react-native/icons/maximize-2'
import ZoomIn from 'lucide-react-native/icons/zoom-in'
import ZoomOut from 'lucide-react-native/icons/zoom-out'
import { useEffect, useState, type ReactNode } from 'react'
import { Image, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { IconButton } from '../ui/Button'
import { Icon } from '../ui/Icon'
import { useKeyboardHeight } from '../ui/keyboard'
import { Sheet, SheetHeading } from '../ui/Sheet'
import { openSheet } from '../ui/sheetStack'
import { Tap } from '../ui/Tap'
import { themed } from '../ui/theme'

/** The pages stay in view while their lines are corrected. */
export function PagePhotos({ photos }: { photos: readonly string[] }): ReactNode {
  const styles = useStyles()
  const height = (useWindowDimensions().height - useKeyboardHeight()) / 4
  return (
    <View style={[styles.strip, { height }]}>
      {photos.map((photo, index) => (
        <Thumbnail key={photo} photo={photo} page={index + 1} />
      ))}
    </View>
  )
}

function Thumbnail({ photo, page }: { photo: string; page: number }): ReactNode {
  const styles = useStyles()
  const [uri, setUri] = useState<string | null>(null)
  useEffect(() => void photoFiles.resolve(photo).then(setUri), [photo])
  if (!uri) return null
  return (
    <Tap
      label={t('scan.enlarge', { page })}
      onPress={() => openSheet(<PhotoSheet uri={uri} page={page} />)}
      style={styles.thumbnail}
    >
      <Image aria-hidden source={{ uri }} resizeMode="contain" style={StyleSheet.absoluteFill} />
      <View style={styles.badge}>
        <Icon glyph={Maximize} size="small" tone="text" />
      </View>
    </Tap>
  )
}

function PhotoSheet({ uri, page }: { uri: string; page: number }): ReactNode {
  const [zoomed, setZoomed] = useState(false)
  const [width, setWidth] = useState(0)
  const height = useWindowDimensions().height * 0.75
  const scale = zoomed ? 2.5 : 1
  const label = t('scan.photo', { page })
  return (
    <Sheet label={label}>
      <SheetHeading title={label}>
        <IconButton
          glyph={zoomed ? ZoomOut : ZoomIn}
          label={t(zoomed ? 'scan.zoomOut' : 'scan.zoomIn')}
          onPress={() => setZoomed(!zoomed)}
        />
      </SheetHeading>
      <ScrollView
        tabIndex={0}
        style={{ height }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <ScrollView horizontal tabIndex={0}>
          <Image
            aria-label={label}
            source={{ uri }}
            resizeMode="contain"
            style={{ width: width * scale, height: height * scale }}
          />
        </ScrollView>
      </ScrollView>
    </Sheet>
  )
}

const useStyles = themed(palette => ({
  strip: { flexDirection: 'row', gap: space.sm, paddingHorizontal: gutter },
  thumbnail: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.lg,
    backgroundColor: palette.card,
  },
  badge: {
    position: 'absolute',
    right: space.sm,
    bottom: space.sm,
    padding: space.sm,
    borderRadius: radius.pill,
    backgroundColor: palette.well,
  },
}))
