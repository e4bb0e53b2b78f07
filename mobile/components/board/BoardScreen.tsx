import { useLastDefined } from '@/hooks/useLastDefined'
import { useVisibleRecords } from '@/hooks/useVisibleRecords'
import { t } from '@/lib/i18n'
import { groupThoughts, hasThoughts } from '@thoughts/core/organize/listing'
import { useIsFocused } from 'expo-router'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Leaf from 'lucide-react-native/icons/leaf'
import type { ReactNode } from 'react'
import { SelectButton, GroupedThoughts } from '../thought/GroupedThoughts'
import { BackButton } from '../shell/BackButton'
import { MissingScreen } from '../shell/MissingScreen'
import { IconButton } from '../ui/Button'
import { Dot } from '../ui/Dot'
import { Header, Screen } from '../ui/Screen'
import { openSheet } from '../ui/sheetStack'
import { BoardMenuSheet } from './BoardMenuSheet'

const EMPTY = { glyph: Leaf, title: t('boards.clear'), hint: t('boards.clearHint') }

export function BoardScreen({ id }: { id: string }): ReactNode {
  const records = useVisibleRecords()
  const present = records.boards.get(id)
  const board = useLastDefined(present)
  const focused = useIsFocused()
  if (!board || (!present && focused)) {
    return <MissingScreen title={t('boards.missing')} hint={t('thought.missingHint')} />
  }
  const groups = groupThoughts(records, id, records.now)
  return (
    <Screen>
      <GroupedThoughts groups={groups} boardId={id} empty={EMPTY}>
        <Header title={board.name} leading={<BackButton />} mark={<Dot tone={board.color} />}>
          {hasThoughts(groups) && <SelectButton />}
          <IconButton
            glyph={Ellipsis}
            label={t('boards.menu')}
            onPress={() => openSheet(<BoardMenuSheet board={board} />)}
          />
        </Header>
      </GroupedThoughts>
    </Screen>
  )
}
