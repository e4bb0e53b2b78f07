import { t } from '@/lib/i18n'
import { stopSelecting, toggleSelected, useSelection } from '@/stores/selection'
import { runCommand } from '@/stores/thoughtCommands'
import type { ThoughtGroups } from '@thoughts/core/organize/listing'
import Check from 'lucide-react-native/icons/check'
import FolderInput from 'lucide-react-native/icons/folder-input'
import Moon from 'lucide-react-native/icons/moon'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'
import { MoveSheet } from '../boardPicker/MoveSheet'
import { ActionBar } from '../shell/ActionBar'
import { CloseButton } from '../shell/BackButton'
import { Button } from '../ui/Button'
import { useDismissKey } from '../ui/modality'
import { Header } from '../ui/Screen'
import { openSheet } from '../ui/sheetStack'

/** Leaves out thoughts that have left the list since they were ticked. */
function useSelectedIds({ current, later, done }: ThoughtGroups): string[] {
  const ids = useSelection(state => state.ids)
  return current
    .concat(later, done)
    .filter(({ id }) => ids?.has(id))
    .map(({ id }) => id)
}

export function SelectionHeader({ groups }: { groups: ThoughtGroups }): ReactNode {
  const count = useSelectedIds(groups).length
  const active = groups.current.concat(groups.later).map(({ id }) => id)
  const hasAll = useSelection(({ ids }) => active.every(id => ids?.has(id)))
  useDismissKey(true, stopSelecting)
  return (
    <Header
      title={t('inbox.selected', { count })}
      leading={<CloseButton onPress={stopSelecting} />}
    >
      <Button
        label={t(hasAll ? 'inbox.selectNone' : 'inbox.selectAll')}
        onPress={() => toggleSelected(active)}
      />
    </Header>
  )
}

export function SelectionActions({
  groups,
  boardId,
}: {
  groups: ThoughtGroups
  boardId: string | null
}): ReactNode {
  const ids = useSelectedIds(groups)
  const finish = (type: 'done' | 'notNow' | 'delete'): void => {
    if (runCommand({ type }, ids)) stopSelecting()
  }
  const move = (): void => openSheet(<MoveSheet ids={ids} from={boardId} onMoved={stopSelecting} />)
  return (
    <ActionBar
      disabled={ids.length === 0}
      actions={[
        { label: t('thought.move'), glyph: FolderInput, run: move },
        { label: t('thought.done'), glyph: Check, run: () => finish('done') },
        { label: t('thought.notNow'), glyph: Moon, run: () => finish('notNow') },
        { label: t('common.delete'), glyph: Trash, run: () => finish('delete') },
      ]}
    />
  )
}
