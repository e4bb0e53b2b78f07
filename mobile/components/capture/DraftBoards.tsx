import type { DraftEditor } from '@/hooks/useDraftEditor'
import { useRecords } from '@/stores/records'
import { boardOf } from '@thoughts/core/organize/catalog'
import type { ReactNode } from 'react'
import { BoardChips, useBoardChoices } from '../boardPicker/BoardChips'

interface Props extends Pick<DraftEditor, 'update' | 'report'> {
  boardId: string | null
  suggested?: string | null
}

export function DraftBoards({ boardId, suggested, update, report }: Props): ReactNode {
  const choices = useBoardChoices()
  const value = useRecords(({ boards }) => boardOf(boards, { boardId })?.id ?? null)
  const choose = (chosen: string | null): void => update(draft => ({ ...draft, boardId: chosen }))
  return (
    <BoardChips
      line
      choices={choices}
      value={value}
      suggested={suggested}
      onPick={choose}
      onProblem={report}
    />
  )
}
