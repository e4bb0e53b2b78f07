import { dockClearance, gutter, space } from '@/constants/scales'
import { useVisibleRecords } from '@/hooks/useVisibleRecords'
import { t } from '@/lib/i18n'
import { summarizeBoards } from '@thoughts/core/organize/boards'
import { router } from 'expo-router'
import LayoutGrid from 'lucide-react-native/icons/layout-grid'
import Plus from 'lucide-react-native/icons/plus'
import Search from 'lucide-react-native/icons/search'
import type { ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { Dock } from '../capture/Dock'
import { Button, IconButton } from '../ui/Button'
import { EmptyState } from '../ui/EmptyState'
import { Header, Screen } from '../ui/Screen'
import { openSheet } from '../ui/sheetStack'
import { BoardFormSheet } from '../boardPicker/BoardFormSheet'
import { BoardTile, TILE_GAP, TileFiller } from './BoardTile'

export function BoardsScreen(): ReactNode {
  const records = useVisibleRecords()
  const summaries = summarizeBoards(records.thoughts)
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
      <Header title={t('boards.title')}>
        <IconButton
          glyph={Search}
          label={t('search.title')}
          onPress={() => router.navigate('/search')}
        />
        {boards.length > 0 && newBoard}
      </Header>
      {boards.length === 0 ? (
        <EmptyState glyph={LayoutGrid} title={t('boards.empty')} hint={t('boards.emptyHint')}>
          {newBoard}
        </EmptyState>
      ) : (
        <ScrollView contentContainerStyle={styles.grid}>
          {boards.map(board => (
            <BoardTile key={board.id} board={board} {...summaries.get(board.id)} />
          ))}
          <TileFiller />
        </ScrollView>
      )}
      <Dock />
    </Screen>
  )
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: gutter - TILE_GAP / 2,
    paddingTop: space.xs,
    paddingBottom: dockClearance,
  },
})
