import { t } from '@/lib/i18n'
import { useRecords } from '@/stores/records'
import { useSuggestedBoardId } from '@/stores/suggestions'
import { runCommand, nameThoughts } from '@/stores/thoughtCommands'
import { type ReactNode } from 'react'
import { TitledSheet } from '../ui/Sheet'
import { useCloseSheet } from '../ui/sheetStack'
import { Text } from '../ui/Text'
import { BoardChips, useBoardChoices } from './BoardChips'

interface Props {
  ids: readonly string[]
  /** Where they are now, which is not offered. */
  from: string | null
  onMoved?(): void
}

export function MoveSheet({ ids, from, onMoved }: Props): ReactNode {
  const close = useCloseSheet()
  const only = useRecords(({ findThought }) => (ids.length === 1 && findThought(ids[0]!)) || null)
  const move = (boardId: string | null): void => {
    close()
    if (runCommand({ type: 'move', boardId }, ids)) onMoved?.()
  }
  return (
    <TitledSheet title={t('thought.moveToBoard')}>
      <Text variant="detail" tone="soft">
        {nameThoughts(ids)}
      </Text>
      <BoardChips
        choices={useBoardChoices().filter(
          choice => typeof choice === 'string' || choice.id !== from
        )}
        suggested={useSuggestedBoardId(only)}
        withoutInbox={from === null}
        onPick={move}
      />
    </TitledSheet>
  )
}
