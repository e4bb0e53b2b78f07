import { t } from '@/lib/i18n'
import type { ReactNode } from 'react'
import { BoardChips, useBoardChoices } from '../boardPicker/BoardChips'
import { TitledSheet } from '../ui/Sheet'
import { useCloseSheet } from '../ui/sheetStack'
import { Text } from '../ui/Text'

/** Picks another Board for a thought in the review. Nothing is filed yet. */
export function OtherBoardSheet({
  title,
  onPick,
}: {
  title: string
  onPick(boardId: string): void
}): ReactNode {
  const close = useCloseSheet()
  return (
    <TitledSheet title={t('thought.moveToBoard')}>
      <Text variant="detail" tone="soft" numberOfLines={2}>
        {title}
      </Text>
      <BoardChips
        withoutInbox
        choices={useBoardChoices()}
        onPick={boardId => {
          close()
          if (boardId) onPick(boardId)
        }}
      />
    </TitledSheet>
  )
}
