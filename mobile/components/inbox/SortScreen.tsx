import { gutter, radius, size, space } from '@/constants/scales'
import { useNumberKeys } from '@/hooks/useNumberKeys'
import { useSortSession } from '@/hooks/useSortSession'
import { useThoughtEditor } from '@/hooks/useThoughtEditor'
import { t } from '@/lib/i18n'
import { useSuggestedBoardId } from '@/stores/suggestions'
import type { Command } from '@/stores/thoughtCommands'
import type { Thought } from '@thoughts/core/model/records'
import { router, useIsFocused } from 'expo-router'
import Check from 'lucide-react-native/icons/check'
import Leaf from 'lucide-react-native/icons/leaf'
import Moon from 'lucide-react-native/icons/moon'
import SkipForward from 'lucide-react-native/icons/skip-forward'
import Trash from 'lucide-react-native/icons/trash'
import Undo2 from 'lucide-react-native/icons/undo-2'
import { useRef, type ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { BoardChips, boardIdFor, useBoardChoices, type BoardChoice } from '../board/BoardChips'
import { ActionBar } from '../shell/ActionBar'
import { CloseButton } from '../shell/BackButton'
import { FloatingSnackbar } from '../shell/Snackbar'
import { Facts } from '../thought/Facts'
import { TextFields } from '../thought/TextFields'
import { Button } from '../ui/Button'
import { EmptyState } from '../ui/EmptyState'
import { KeyboardSpace } from '../ui/KeyboardSpace'
import { Header, Screen } from '../ui/Screen'
import { useSheetIsOpen } from '../ui/sheetStack'
import { Text } from '../ui/Text'
import { themed } from '../ui/theme'

const toInbox = (): void => router.dismissTo('/inbox')

export function SortScreen(): ReactNode {
  const styles = useStyles()
  const [{ thought, position, total, skipped }, { step, back }] = useSortSession()
  const choices = useBoardChoices()
  return (
    <Screen>
      <Header
        quiet
        title={thought ? t('sort.progress', { position, total }) : t('sort.title')}
        leading={<CloseButton onPress={toInbox} />}
      >
        <Button glyph={Undo2} label={t('common.back')} disabled={position === 1} onPress={back} />
      </Header>
      <View style={styles.stage}>
        {thought ? (
          <SortCard key={thought.id} thought={thought} />
        ) : (
          <EmptyState
            glyph={Leaf}
            title={t(skipped > 0 ? 'sort.finishedWithSkips' : 'sort.finished')}
            hint={skipped > 0 ? t('sort.skipped', { count: skipped }) : t('sort.finishedHint')}
          >
            <Button kind="washed" label={t('sort.leave')} onPress={toInbox} />
          </EmptyState>
        )}
        <FloatingSnackbar />
      </View>
      {thought && <SortControls thought={thought} choices={choices} step={step} />}
      <KeyboardSpace />
    </Screen>
  )
}

function SortCard({ thought }: { thought: Thought }): ReactNode {
  const styles = useStyles()
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.cardArea}>
      <View testID="sort-card" role="group" aria-label={thought.title} style={styles.card}>
        <TextFields editor={useThoughtEditor(thought)} />
        <Facts thought={thought} />
      </View>
    </ScrollView>
  )
}

interface ControlsProps {
  thought: Thought
  choices: readonly BoardChoice[]
  step(id: string, command: Command | 'skip'): void
}

function SortControls({ thought, choices, step }: ControlsProps): ReactNode {
  const styles = useStyles()
  // The thought in front when the finger came down, which may have gone before it lifts.
  const aimedAt = useRef<string | null>(null)
  const run = (command: Command | 'skip'): void => {
    step(aimedAt.current ?? thought.id, command)
    aimedAt.current = null
  }
  const fileByNumber = (number: number): void => {
    const choice = choices[number - 1]
    const boardId = choice && boardIdFor(choice)
    if (boardId) step(thought.id, { type: 'move', boardId })
  }
  const focused = useIsFocused()
  const keys = useNumberKeys(useSheetIsOpen() || !focused ? null : fileByNumber)

  const aim = (): boolean => {
    aimedAt.current = thought.id
    return false
  }
  return (
    <View style={styles.controls} onStartShouldSetResponderCapture={aim}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.chips}>
        <BoardChips
          withoutInbox
          choices={choices}
          suggested={useSuggestedBoardId(thought)}
          onPick={boardId => run({ type: 'move', boardId })}
        />
        {keys.likely && (
          <Text variant="meta" tone="soft">
            {t('sort.keys')}
          </Text>
        )}
      </ScrollView>
      <ActionBar
        actions={[
          { label: t('thought.done'), glyph: Check, run: () => run({ type: 'done' }) },
          { label: t('thought.notNow'), glyph: Moon, run: () => run({ type: 'notNow' }) },
          { label: t('sort.skip'), glyph: SkipForward, run: () => run('skip') },
          { label: t('common.delete'), glyph: Trash, run: () => run({ type: 'delete' }) },
        ]}
      />
    </View>
  )
}

const useStyles = themed(palette => ({
  stage: { flex: 1 },
  cardArea: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: gutter,
    paddingTop: space.sm,
    paddingBottom: size.plus + space.xxl,
  },
  card: {
    paddingHorizontal: space.xl,
    paddingVertical: space.lg,
    borderRadius: radius.lg,
    backgroundColor: palette.card,
  },
  controls: { maxHeight: '50%' },
  chips: {
    gap: space.xs,
    paddingHorizontal: gutter,
    paddingTop: space.xs,
    paddingBottom: space.md,
  },
}))
