import { gutter, radius, size, space } from '@/constants/scales'
import { useNumberKeys } from '@/hooks/useNumberKeys'
import { useSortSession, type SortControls } from '@/hooks/useSortSession'
import { useThoughtEditor } from '@/hooks/useThoughtEditor'
import { t } from '@/lib/i18n'
import { useSuggestedBoardId } from '@/stores/suggestions'
import type { Thought } from '@thoughts/core/model/records'
import { router, useIsFocused } from 'expo-router'
import Check from 'lucide-react-native/icons/check'
import Leaf from 'lucide-react-native/icons/leaf'
import Moon from 'lucide-react-native/icons/moon'
import SkipForward from 'lucide-react-native/icons/skip-forward'
import Trash from 'lucide-react-native/icons/trash'
import Undo2 from 'lucide-react-native/icons/undo-2'
import type { ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import {
  BoardChips,
  boardIdFor,
  useBoardChoices,
  type BoardChoice,
} from '../boardPicker/BoardChips'
import { ActionBar } from '../shell/ActionBar'
import { CloseButton } from '../shell/BackButton'
import { FloatingSnackbar } from '../shell/Snackbar'
import { SmallPrint } from '../thought/SmallPrint'
import { TextFields } from '../thought/TextFields'
import { Button } from '../ui/Button'
import { EmptyState } from '../ui/EmptyState'
import { KeyboardSpace } from '../ui/KeyboardSpace'
import { Header, Screen } from '../ui/Screen'
import { useSheetIsOpen } from '../ui/sheetStack'
import { TapSubject } from '../ui/Tap'
import { Text } from '../ui/Text'
import { themed } from '../ui/theme'

const toInbox = (): void => router.dismissTo('/inbox')

export function SortScreen(): ReactNode {
  const styles = useStyles()
  const [{ thought, position, total, skipped }, controls] = useSortSession()
  const choices = useBoardChoices()
  const suggested = useSuggestedBoardId(thought ?? null)
  return (
    <Screen>
      <Header
        quiet
        title={thought ? t('sort.progress', { position, total }) : t('sort.title')}
        leading={<CloseButton onPress={toInbox} />}
      >
        <Button
          glyph={Undo2}
          label={t('common.back')}
          disabled={position === 1}
          onPress={controls.back}
        />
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
      <TapSubject value={thought?.id}>
        {thought && <SortButtons choices={choices} suggested={suggested} controls={controls} />}
      </TapSubject>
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
        <SmallPrint thought={thought} />
      </View>
    </ScrollView>
  )
}

interface ButtonsProps {
  choices: readonly BoardChoice[]
  suggested: string | null
  controls: SortControls
}

function SortButtons({ choices, suggested, controls: { step } }: ButtonsProps): ReactNode {
  const styles = useStyles()
  const fileByNumber = (number: number): void => {
    const choice = choices[number - 1]
    const boardId = choice && boardIdFor(choice)
    if (boardId) step({ type: 'move', boardId })
  }
  const focused = useIsFocused()
  const keys = useNumberKeys(useSheetIsOpen() || !focused ? null : fileByNumber)

  return (
    <View style={styles.controls}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.chips}>
        <BoardChips
          withoutInbox
          choices={choices}
          suggested={suggested}
          onPick={boardId => step({ type: 'move', boardId })}
        />
        {keys.likely && (
          <Text variant="meta" tone="soft">
            {t('sort.keys')}
          </Text>
        )}
      </ScrollView>
      <ActionBar
        actions={[
          { label: t('thought.done'), glyph: Check, run: () => step({ type: 'done' }) },
          { label: t('thought.notNow'), glyph: Moon, run: () => step({ type: 'notNow' }) },
          { label: t('sort.skip'), glyph: SkipForward, run: () => step('skip') },
          { label: t('common.delete'), glyph: Trash, run: () => step({ type: 'delete' }) },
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
