import { dockClearance, gutter, space } from '@/constants/scales'
import { goBack } from '@/hooks/navigation'
import { useLastDefined } from '@/hooks/useLastDefined'
import { useThoughtEditor } from '@/hooks/useThoughtEditor'
import { formatPastDay } from '@/lib/formatTime'
import { t } from '@/lib/i18n'
import { useRecords } from '@/stores/records'
import { useSuggestedBoardId } from '@/stores/suggestions'
import { changeReminder, runCommand } from '@/stores/thoughtCommands'
import type { Thought } from '@thoughts/core/model/records'
import { boardOf } from '@thoughts/core/organize/catalog'
import { useIsFocused } from 'expo-router'
import Check from 'lucide-react-native/icons/check'
import Moon from 'lucide-react-native/icons/moon'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { BoardChips, useBoardChoices } from '../boardPicker/BoardChips'
import { ReminderChip } from '../reminder/ReminderChip'
import { ReminderNotice } from '../reminder/ReminderNotice'
import { BackButton } from '../shell/BackButton'
import { MissingScreen } from '../shell/MissingScreen'
import { FloatingSnackbar } from '../shell/Snackbar'
import { Button, IconButton } from '../ui/Button'
import { ChoiceSheet } from '../ui/ChoiceSheet'
import { KeyboardSpace } from '../ui/KeyboardSpace'
import { Header, Screen } from '../ui/Screen'
import { Section } from '../ui/Section'
import { openSheet } from '../ui/sheetStack'
import { useReturnLine, useRingTime } from '../thought/SmallPrint'
import { LinkField } from './LinkField'
import { TextFields } from '../thought/TextFields'

export function ThoughtScreen({ id }: { id: string }): ReactNode {
  const present = useRecords(({ findThought }) => findThought(id))
  const thought = useLastDefined(present)
  const focused = useIsFocused()
  if (!thought || (!present && focused)) {
    return <MissingScreen title={t('thought.missing')} hint={t('thought.missingHint')} />
  }
  return <ThoughtDetail thought={thought} />
}

function useHistoryLine(thought: Thought): string {
  const now = useRecords(state => state.now)
  const returns = useReturnLine(thought)
  if (thought.completedAt)
    return t('thought.completed', { day: formatPastDay(thought.completedAt, now) })
  const source = t(`thought.source.${thought.source}`)
  return returns ?? t('thought.added', { source, day: formatPastDay(thought.createdAt, now) })
}

function ThoughtDetail({ thought }: { thought: Thought }): ReactNode {
  const { id } = thought
  const editor = useThoughtEditor(thought)
  const ringTime = useRingTime(thought)
  const choices = useBoardChoices()
  const boardId = useRecords(({ boards }) => boardOf(boards, thought)?.id ?? null)
  const suggested = useSuggestedBoardId(boardId === null ? thought : null)
  const isActive = thought.status === 'active'

  const finish = (type: 'done' | 'notNow' | 'delete'): void => {
    if (runCommand({ type }, [id])) goBack()
  }
  const askToDelete = (): void =>
    openSheet(
      <ChoiceSheet
        title={t('thought.confirmDelete')}
        text={thought.title}
        choices={[{ label: t('common.delete'), destroys: true, run: () => finish('delete') }]}
      />
    )

  return (
    <Screen>
      <Header quiet title={useHistoryLine(thought)} leading={<BackButton />}>
        <IconButton glyph={Trash} tone="soft" label={t('common.delete')} onPress={askToDelete} />
      </Header>
      <View style={styles.fill}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <TextFields editor={editor} />
          <Section title={t('thought.link')}>
            <LinkField editor={editor} />
          </Section>
          {isActive && (
            <Section title={t('reminder.title')}>
              <ReminderChip time={ringTime} onChange={time => changeReminder(id, time)} />
              {ringTime && <ReminderNotice />}
            </Section>
          )}
          <Section title={t('thought.board')}>
            <BoardChips
              choices={choices}
              value={boardId}
              suggested={suggested}
              onPick={to => runCommand({ type: 'move', boardId: to }, [id])}
            />
          </Section>
        </ScrollView>
        <FloatingSnackbar />
      </View>
      <View style={styles.footer}>
        {isActive && (
          <Button
            single
            kind="tonal"
            glyph={Moon}
            label={t('thought.notNow')}
            onPress={() => finish('notNow')}
            style={styles.grow}
          />
        )}
        <Button
          single
          kind="filled"
          glyph={isActive ? Check : RotateCcw}
          label={t(isActive ? 'thought.done' : 'thought.reopen')}
          onPress={() => (isActive ? finish('done') : runCommand({ type: 'reopen' }, [id]))}
          style={styles.grow}
        />
      </View>
      <KeyboardSpace />
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: gutter, paddingBottom: dockClearance },
  fill: { flex: 1 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.md,
    paddingHorizontal: gutter,
    paddingVertical: space.md,
  },
  grow: { flexGrow: 1 },
})
