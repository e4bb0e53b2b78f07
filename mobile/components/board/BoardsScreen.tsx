import { dockClearance, gutter, radius, roomForText, size, space } from '@/constants/scales'
import { useVisibleRecords } from '@/hooks/useVisibleRecords'
import { t } from '@/lib/i18n'
import type { Board } from '@thoughts/core/model/records'
import { countActiveByBoard } from '@thoughts/core/organize/catalog'
import { router } from 'expo-router'
import LayoutGrid from 'lucide-react-native/icons/layout-grid'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { Dock } from '../capture/Dock'
import { Button } from '../ui/Button'
import { Dot } from '../ui/Dot'
import { EmptyState } from '../ui/EmptyState'
import { Header, Screen } from '../ui/Screen'
import { openSheet } from '../ui/sheetStack'
import { Tap } from '../ui/Tap'
import { Text } from '../ui/Text'
import { themed } from '../ui/theme'
import { BoardFormSheet } from '../boardPicker/BoardFormSheet'

export function BoardsScreen(): ReactNode {
  const styles = useStyles()
  const records = useVisibleRecords()
  const counts = countActiveByBoard(records)
  const boards = [...records.boards.values()]
  const newBoard = (
    <Button
      kind="washed"
      glyph={Plus}
      label={t('boards.new')}
      onPress={() => openSheet(<BoardFormSheet />)}
    />
  )
  return (
    <Screen inTabs>
      <Header title={t('boards.title')}>{boards.length > 0 && newBoard}</Header>
      {boards.length === 0 ? (
        <EmptyState glyph={LayoutGrid} title={t('boards.empty')} hint={t('boards.emptyHint')}>
          {newBoard}
        </EmptyState>
      ) : (
        <ScrollView contentContainerStyle={styles.grid}>
          {boards.map(board => (
            <BoardTile key={board.id} board={board} count={counts.get(board.id) ?? 0} />
          ))}
        </ScrollView>
      )}
      <Dock />
    </Screen>
  )
}

function BoardTile({
  board: { id, name, color },
  count,
}: {
  board: Board
  count: number
}): ReactNode {
  const styles = useStyles()
  const thoughts = t('common.thoughts', { count })
  return (
    <View style={styles.cell}>
      <Tap
        label={t('boards.tile', { board: name, thoughts })}
        onPress={() => router.navigate({ pathname: '/board/[id]', params: { id } })}
        style={styles.tile}
      >
        <Dot tone={color} />
        <View>
          <Text variant="title">{name}</Text>
          <Text variant="meta" tone="soft">
            {thoughts}
          </Text>
        </View>
      </Tap>
    </View>
  )
}

const GAP = space.md

const useStyles = themed(palette => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: gutter - GAP / 2,
    paddingTop: space.xs,
    paddingBottom: dockClearance,
  },
  cell: { width: '50%', minWidth: roomForText(140), padding: GAP / 2 },
  tile: {
    flexGrow: 1,
    minHeight: 2 * size.plus,
    justifyContent: 'space-between',
    gap: space.lg,
    padding: space.lg,
    borderRadius: radius.lg,
    backgroundColor: palette.card,
  },
}))
