import { radius, size, space } from '@/constants/scales'
import { t } from '@/lib/i18n'
import type { ReviewRow } from '@thoughts/core/capture/draft'
import { repairsIn, restoreReading } from '@thoughts/core/capture/scan/restore'
import type { Strip } from '@thoughts/core/capture/scan/scannedLine'
import Undo from 'lucide-react-native/icons/undo-2'
import { useState, type ReactNode } from 'react'
import { Image, StyleSheet, View } from 'react-native'
import { Chip } from '../ui/Chip'
import { Icon } from '../ui/Icon'
import { usePhoto } from './usePhoto'

interface Props {
  row: ReviewRow
  focused: boolean
  onChange(change: (row: ReviewRow) => ReviewRow): void
}

/** Under a scanned row: the words that were repaired, and its line of the photo while it is edited. */
export function RowSource({ row, focused, onChange }: Props): ReactNode {
  const repairs = repairsIn(row)
  return (
    <>
      {repairs.length > 0 && (
        <View style={styles.repairs}>
          {repairs.map((repair, index) => (
            <Chip
              key={index}
              small
              text={t('scan.repaired', repair)}
              label={t('scan.restore', repair)}
              trailing={<Icon glyph={Undo} size="small" tone="soft" />}
              onPress={() => onChange(current => restoreReading(current, repair))}
            />
          ))}
        </View>
      )}
      {focused &&
        row.scan?.map(
          ({ photo, strip }) =>
            strip && (
              <PhotoStrip key={`${photo} ${strip.x} ${strip.y}`} kept={photo} strip={strip} />
            )
        )}
    </>
  )
}

/** About the size of the row's own letters, with their margin. */
const LINE_HEIGHT = size.target + space.md

function PhotoStrip({ kept, strip }: { kept: string; strip: Strip }): ReactNode {
  const photo = usePhoto(kept)
  const [room, setRoom] = useState(0)
  // The margin shows a mark or a letter that the recognizer missed.
  const line = Math.min(strip.height, strip.width / 8 + strip.height / 2)
  const [width, height] = [strip.width + line * 1.5, strip.height + line * 0.3]
  const scale = Math.min(room / width, LINE_HEIGHT / line)
  return (
    <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}>
      {photo && (
        <View
          accessible
          role="img"
          aria-label={t('scan.strip')}
          style={[styles.strip, { width: width * scale, height: height * scale }]}
        >
          <View
            style={[StyleSheet.absoluteFill, { transform: [{ rotate: `${-strip.angle}rad` }] }]}
          >
            <Image
              aria-hidden
              source={{ uri: photo.uri }}
              fadeDuration={0}
              style={{
                position: 'absolute',
                left: (width / 2 - strip.x) * scale,
                top: (height / 2 - strip.y) * scale,
                width: photo.width * scale,
                height: photo.height * scale,
              }}
            />
          </View>
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  repairs: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  room: { width: '100%', paddingBottom: space.sm },
  strip: { overflow: 'hidden', borderRadius: radius.sm },
})
