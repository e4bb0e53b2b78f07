import { gutter, size, space } from '@/constants/scales'
import { useSuggestedGroups } from '@/hooks/useSuggestedGroups'
import { t } from '@/lib/i18n'
import { useRecords } from '@/stores/records'
import { useSelection } from '@/stores/selection'
import type { Thought } from '@thoughts/core/model/records'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { Chip } from '../ui/Chip'
import { Dot } from '../ui/Dot'
import { Icon } from '../ui/Icon'
import { openSheet } from '../ui/sheetStack'
import { Text } from '../ui/Text'
import { GroupSheet } from './GroupSheet'

/** Offers groups to file together. It keeps its height without them, so rows never jump. */
export function GroupStrip({ unsorted }: { unsorted: readonly Thought[] }): ReactNode {
  const groups = useSuggestedGroups(unsorted)
  const boards = useRecords(state => state.boards)
  const selecting = useSelection(({ ids }) => ids !== null)
  if (selecting || groups.length === 0) {
    return (
      <View style={styles.strip}>
        <Text variant="meta" tone="soft" style={styles.hint}>
          {t(selecting ? 'inbox.selectHint' : 'inbox.hint')}
        </Text>
      </View>
    )
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.strip}
    >
      {groups.map(({ boardId, thoughts }) => {
        const board = boards.get(boardId)
        const text = t('suggestions.group', { count: thoughts.length, board: board?.name })
        return (
          board && (
            <Chip
              key={boardId}
              small
              text={text}
              label={text}
              leading={<Dot tone={board.color} />}
              trailing={<Icon glyph={ChevronRight} size="small" />}
              onPress={() => openSheet(<GroupSheet board={board} thoughts={thoughts} />)}
            />
          )
        )
      })}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  strip: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: gutter,
  },
  hint: { flexShrink: 1 },
})
