import { formatMoment } from '@/lib/formatTime'
import { t } from '@/lib/i18n'
import { useRecords } from '@/stores/records'
import { stopSelecting } from '@/stores/selection'
import { mergeThoughts } from '@/stores/thoughtCommands'
import type { Thought } from '@thoughts/core/model/records'
import { listAmong } from '@thoughts/core/organize/lists'
import { ringsAt } from '@thoughts/core/reminders/reminder'
import { useState, type ReactNode } from 'react'
import { Button } from '../ui/Button'
import { Field } from '../ui/Field'
import { Message } from '../ui/Message'
import { TitledSheet } from '../ui/Sheet'
import { useCloseSheet } from '../ui/sheetStack'

interface Props {
  thoughts: readonly Thought[]
  boardId: string | null
}

export function MergeSheet({ thoughts, boardId }: Props): ReactNode {
  const close = useCloseSheet()
  const list = listAmong(thoughts)
  const [title, setTitle] = useState(list?.title ?? '')
  const [problem, setProblem] = useState<string | null>(null)
  const { reminders, now } = useRecords()
  const times = thoughts.flatMap(each => ringsAt(each, reminders.get(each.id), now) ?? []).sort()

  const save = (): void => {
    const ids = thoughts.map(({ id }) => id)
    const fields = { title: title.trim() || (list?.title ?? t('inbox.mergeTitle')), boardId }
    if (!mergeThoughts(ids, fields, setProblem)) return
    close()
    stopSelecting()
  }
  return (
    <TitledSheet
      title={t('inbox.mergeHeading')}
      footer={<Button kind="filled" label={t('common.save')} onPress={save} />}
    >
      <Field
        boxed
        autoFocus={!list}
        label={t('capture.title')}
        placeholder={t('inbox.mergeTitle')}
        enterKeyHint="done"
        value={title}
        onChangeText={setTitle}
        onReturn={save}
      />
      <Message text={t('inbox.mergeHint', { count: thoughts.length })} />
      {times.length > 1 && (
        <Message
          kind="caution"
          text={t('inbox.mergeReminders', { time: formatMoment(times[0]!, now) })}
        />
      )}
      {problem && <Message kind="problem" text={problem} />}
    </TitledSheet>
  )
}
