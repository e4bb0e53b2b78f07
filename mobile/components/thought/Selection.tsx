import { space } from '@/constants/scales'
import { t } from '@/lib/i18n'
import { useRecords } from '@/stores/records'
import { stopSelecting, toggleSelected, useSelection } from '@/stores/selection'
import { copyThoughts, runCommand, type Command } from '@/stores/thoughtCommands'
import type { Thought } from '@thoughts/core/model/records'
import { snoozedAt } from '@thoughts/core/resurface/snooze'
import Check from 'lucide-react-native/icons/check'
import Copy from 'lucide-react-native/icons/copy'
import FolderInput from 'lucide-react-native/icons/folder-input'
import ListChecks from 'lucide-react-native/icons/list-checks'
import Moon from 'lucide-react-native/icons/moon'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import Sunrise from 'lucide-react-native/icons/sunrise'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { MoveSheet } from '../boardPicker/MoveSheet'
import { ActionBar } from '../shell/ActionBar'
import { CloseButton } from '../shell/BackButton'
import { Button } from '../ui/Button'
import { useDismissKey } from '../ui/modality'
import { Header } from '../ui/Screen'
import { openSheet } from '../ui/sheetStack'
import { MergeSheet } from './MergeSheet'

interface Props {
  /** The list's thoughts. One that has left it, or is folded away, counts as not selected. */
  shown: readonly Thought[]
}

function useSelected(shown: Props['shown']): Thought[] {
  const ids = useSelection(state => state.ids)
  return shown.filter(({ id }) => ids?.has(id))
}

export function SelectionHeader({ shown }: Props): ReactNode {
  const count = useSelected(shown).length
  useDismissKey(true, stopSelecting)
  return (
    <Header
      title={t('inbox.selected', { count })}
      leading={<CloseButton onPress={stopSelecting} />}
    >
      <Button
        label={t(count > 0 && count === shown.length ? 'inbox.selectNone' : 'inbox.selectAll')}
        onPress={() => toggleSelected(shown.map(({ id }) => id))}
      />
    </Header>
  )
}

export function SelectionActions({
  shown,
  boardId,
}: Props & { boardId: string | null }): ReactNode {
  const selected = useSelected(shown)
  const now = useRecords(state => state.now)
  const ids = selected.map(({ id }) => id)
  const active = selected.filter(({ status }) => status === 'active')
  const hasDone = active.length < selected.length

  const action = (type: Exclude<Command['type'], 'move'>) => (): void => {
    if (runCommand({ type }, ids)) stopSelecting()
  }
  const move = {
    label: t('thought.move'),
    glyph: FolderInput,
    run: () => openSheet(<MoveSheet ids={ids} from={boardId} onMoved={stopSelecting} />),
  }
  const done = { label: t('thought.done'), glyph: Check, run: action('done') }
  const notNow = { label: t('thought.notNow'), glyph: Moon, run: action('notNow') }
  const reopen = { label: t('thought.reopen'), glyph: RotateCcw, run: action('reopen') }
  const remove = { label: t('common.delete'), glyph: Trash, run: action('delete') }
  const copy = {
    label: t('inbox.copy'),
    glyph: Copy,
    run: () => void copyThoughts(selected).then(copied => copied && stopSelecting()),
  }
  const merge = {
    label: t('inbox.merge'),
    glyph: ListChecks,
    disabled: ids.length < 2,
    run: () => openSheet(<MergeSheet thoughts={selected} boardId={boardId} />),
  }
  const onlyDone = hasDone && active.length === 0
  const finish = onlyDone ? [reopen, { ...notNow, disabled: true }] : [done, notNow]

  return (
    <>
      <View style={styles.returns}>
        {active.some(snoozedAt(now)) && (
          <Button
            kind="washed"
            glyph={Sunrise}
            label={t('thought.bringBack')}
            onPress={action('bringBack')}
            style={styles.spaced}
          />
        )}
        {hasDone && !onlyDone && (
          <Button
            kind="washed"
            glyph={reopen.glyph}
            label={reopen.label}
            onPress={reopen.run}
            style={styles.spaced}
          />
        )}
      </View>
      <ActionBar disabled={ids.length === 0} actions={[move, ...finish, copy, merge, remove]} />
    </>
  )
}

const styles = StyleSheet.create({
  // It has no height until a deferred or a done thought is selected.
  returns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.sm,
  },
  spaced: { marginVertical: space.sm },
})
