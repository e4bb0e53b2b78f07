import { radius, roomForText, size, space } from '@/constants/scales'
import { t } from '@/lib/i18n'
import { shownTitle } from '@thoughts/core/capture/text/linkTitle'
import type { Board, Thought } from '@thoughts/core/model/records'
import { initialOf } from '@thoughts/core/organize/boards'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Tap } from '../ui/Tap'
import { Text } from '../ui/Text'
import { themed, usePalette } from '../ui/theme'

interface Props {
  board: Board
  count?: number
  newest?: readonly Thought[]
}

/** The swatches are all of one family, so a tile is also known by its initial and by what it holds. */
export function BoardTile({ board: { id, name, color }, count = 0, newest }: Props): ReactNode {
  const styles = useStyles()
  const palette = usePalette()
  const thoughts = t('common.thoughts', { count })
  return (
    <View style={styles.cell}>
      <Tap
        label={t('boards.tile', { board: name, thoughts })}
        onPress={() => router.navigate({ pathname: '/board/[id]', params: { id } })}
        style={styles.tile}
      >
        <View style={styles.top}>
          <View style={[styles.dot, { backgroundColor: palette[color] }]}>
            <Text variant="heading" tone="page">
              {initialOf(name)}
            </Text>
          </View>
          <Text variant="meta" tone="soft">
            {thoughts}
          </Text>
        </View>
        <Text variant="title">{name}</Text>
        {newest && (
          <Text variant="meta" tone="soft" numberOfLines={2}>
            {newest.map(shownTitle).join(' · ')}
          </Text>
        )}
      </Tap>
    </View>
  )
}

export const TILE_GAP = space.md

const useStyles = themed(palette => ({
  cell: { flexGrow: 0, width: '50%', minWidth: roomForText(140), padding: TILE_GAP / 2 },
  tile: {
    flexGrow: 1,
    minHeight: 2 * size.plus + space.xxl,
    gap: space.xs / 2,
    padding: space.lg,
    borderRadius: radius.lg,
    backgroundColor: palette.card,
  },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingBottom: space.sm,
  },
  dot: {
    width: roomForText(size.chip),
    height: roomForText(size.chip),
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
}))
