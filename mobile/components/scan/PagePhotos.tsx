import { gutter, radius, size, space } from '@/constants/scales'
import { t } from '@/lib/i18n'
import type { ScannedPage } from '@thoughts/core/capture/scan/scannedLine'
import FilePlus from 'lucide-react-native/icons/file-plus'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import Trash from 'lucide-react-native/icons/trash-2'
import type { ReactNode } from 'react'
import { Image, ScrollView, StyleSheet, View } from 'react-native'
import { Button, IconButton } from '../ui/Button'
import { openSheet } from '../ui/sheetStack'
import { Tap } from '../ui/Tap'
import { themed } from '../ui/theme'
import { PhotoSheet } from './PhotoSheet'
import { usePhoto } from './usePhoto'

interface Props {
  pages: readonly ScannedPage[]
  onAdd(): void
  onRetake(page: ScannedPage, number: number): void
  onRemove(page: ScannedPage, number: number): void
}

export function PagePhotos({ pages, onAdd, onRetake, onRemove }: Props): ReactNode {
  const styles = useStyles()
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.pages}
    >
      {pages.map((page, index) => (
        <View key={page.photo} style={styles.page}>
          <Thumbnail kept={page.photo} page={index + 1} />
          <View style={styles.actions}>
            <IconButton
              small
              tone="soft"
              glyph={RotateCcw}
              label={t('scan.retakePage', { page: index + 1 })}
              onPress={() => onRetake(page, index + 1)}
            />
            <IconButton
              small
              tone="soft"
              glyph={Trash}
              label={t('scan.removePage', { page: index + 1 })}
              onPress={() => onRemove(page, index + 1)}
            />
          </View>
        </View>
      ))}
      <Button glyph={FilePlus} label={t('scan.addPage')} onPress={onAdd} />
    </ScrollView>
  )
}

function Thumbnail({ kept, page }: { kept: string; page: number }): ReactNode {
  const styles = useStyles()
  const uri = usePhoto(kept)?.uri
  if (!uri) return <View style={styles.thumbnail} />
  return (
    <Tap
      label={t('scan.enlarge', { page })}
      onPress={() => openSheet(<PhotoSheet uri={uri} page={page} />)}
      style={styles.thumbnail}
    >
      <Image aria-hidden source={{ uri }} style={StyleSheet.absoluteFill} />
    </Tap>
  )
}

const useStyles = themed(palette => ({
  pages: {
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: gutter,
    paddingVertical: space.sm,
  },
  page: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: palette.card,
  },
  thumbnail: { width: size.target + space.huge, backgroundColor: palette.well },
  actions: { paddingVertical: space.xs },
}))
