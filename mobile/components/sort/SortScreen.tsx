import { gutter, space } from '@/constants/scales'
import { useNumberKeys } from '@/hooks/useNumberKeys'
import { useSortSession, type SortControls } from '@/hooks/useSortSession'
import { t } from '@/lib/i18n'
import { useSuggestedBoardId } from '@/stores/suggestions'
import { router, useIsFocused } from 'expo-router'
import Check from 'lucide-react-native/icons/check'
import Moon from 'lucide-react-native/icons/moon'
import SkipForward from 'lucide-react-native/icons/skip-forward'
import Trash from 'lucide-react-native/icons/trash'
import Undo2 from 'lucide-react-native/icons/undo-2'
import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import {
  BoardChips,
  boardIdFor,
  useBoardChoices,
  type BoardChoice,
} from '../boardPicker/BoardChips'
import { ActionBar } from '../shell/ActionBar'
import { CloseButton } from '../shell/BackButton'
import { FloatingSnackbar } from '../shell/Snackbar'
import { Button } from '../ui/Button'
import { EaseIn } from '../ui/EaseIn'
import { Header, Screen } from '../ui/Screen'
import { useSheetIsOpen } from '../ui/sheetStack'
import { TapSubject } from '../ui/Tap'
import { Text } from '../ui/Text'
import { SortCard } from './SortCard'
import { SortEnding } from './SortEnding'

const toInbox = (): void => router.dismissTo('/inbox')

export function SortScreen(): ReactNode {
  const [{ thought, position, total, outcomes }, controls] = useSortSession()
  const choices = useBoardChoices()
  const suggested = useSuggestedBoardId(thought ?? null)
  return (
    <Screen>
      <TapSubject value={thought?.id}>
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
      </TapSubject>
      <View style={styles.stage}>
        <EaseIn subject={thought?.id} style={styles.stage}>
          {thought ? (
            <SortCard key={thought.id} thought={thought} />
          ) : (
            <SortEnding outcomes={outcomes} onLeave={toInbox} />
          )}
        </EaseIn>
        <FloatingSnackbar quiet />
      </View>
      <TapSubject value={thought?.id}>
        {thought && <SortButtons choices={choices} suggested={suggested} controls={controls} />}
      </TapSubject>
    </Screen>
  )
}

interface ButtonsProps {
  choices: readonly BoardChoice[]
  suggested: string | null
  controls: SortControls
}

function SortButtons({ choices, suggested, controls: { step } }: ButtonsProps): ReactNode {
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
          large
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
          { label: t('sort.skip'), glyph: SkipForward, run: () => step({ type: 'skip' }) },
          { label: t('common.delete'), glyph: Trash, run: () => step({ type: 'delete' }) },
        ]}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  controls: { maxHeight: '50%' },
  chips: {
    gap: space.xs,
    paddingHorizontal: gutter,
    paddingTop: space.xs,
    paddingBottom: space.md,
  },
})
