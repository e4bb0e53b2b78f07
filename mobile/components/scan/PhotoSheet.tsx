import { t } from '@/lib/i18n'
import ZoomIn from 'lucide-react-native/icons/zoom-in'
import ZoomOut from 'lucide-react-native/icons/zoom-out'
import { useState, type ReactNode } from 'react'
import { Image, ScrollView, useWindowDimensions } from 'react-native'
import { IconButton } from '../ui/Button'
import { Sheet, SheetHeading } from '../ui/Sheet'

export function PhotoSheet({ uri, page }: { uri: string; page: number }): ReactNode {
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
