import { goBack } from '@/hooks/navigation'
import { t } from '@/lib/i18n'
import { countInBoard, removeBoard } from '@/stores/boardCommands'
import { loadHistory } from '@/stores/history'
import type { Board } from '@thoughts/core/model/records'
import Palette from 'lucide-react-native/icons/palette'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactElement, ReactNode } from 'react'
import { ChoiceSheet } from '../ui/ChoiceSheet'
import { MenuRow } from '../ui/MenuRow'
import { TitledSheet } from '../ui/Sheet'
import { openSheet, useCloseSheet } from '../ui/sheetStack'
import { BoardFormSheet } from '../boardPicker/BoardFormSheet'

function askToDelete(board: Board): ReactElement {
  const count = countInBoard(board.id)
  // Its finished thoughts may go too, so they are read while the user decides.
  if (count > 0) void loadHistory()
  const remove = (thoughts: 'keep' | 'delete'): void => {
    if (removeBoard(board, thoughts)) goBack()
  }
  const choices = [
    { label: t('boards.keepThoughts'), run: () => remove('keep') },
    { label: t('boards.deleteThoughts'), destroys: true, run: () => remove('delete') },
  ]
  return (
    <ChoiceSheet
      title={t('boards.confirmDelete', { board: board.name })}
      text={
        count > 0
          ? t('boards.confirmDeleteHint', { thoughts: t('common.thoughts', { count }) })
          : undefined
      }
      choices={
        count > 0
          ? choices
          : [{ label: t('common.delete'), destroys: true, run: () => remove('keep') }]
      }
    />
  )
}

export function BoardMenuSheet({ board }: { board: Board }): ReactNode {
  const close = useCloseSheet()
  const goOn = (next: ReactElement): void => {
    close()
    openSheet(next)
  }
  return (
    <TitledSheet title={board.name}>
      <MenuRow
        glyph={Pencil}
        label={t('boards.rename')}
        onPress={() => goOn(<BoardFormSheet editing={{ board, part: 'rename' }} />)}
      />
      <MenuRow
        glyph={Palette}
        label={t('boards.recolor')}
        onPress={() => goOn(<BoardFormSheet editing={{ board, part: 'recolor' }} />)}
      />
      <MenuRow
        glyph={Trash}
        tone="danger"
        label={t('common.delete')}
        onPress={() => goOn(askToDelete(board))}
      />
    </TitledSheet>
  )
}
