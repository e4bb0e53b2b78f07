import type { ThoughtEditor } from '@/hooks/useThoughtEditor'
import { t } from '@/lib/i18n'
import { LIMITS } from '@thoughts/core/model/limits'
import type { ReactNode } from 'react'
import { Keyboard } from 'react-native'
import { Field } from '../ui/Field'
import { Message } from '../ui/Message'

/** A saved thought's title and note, edited in place. */
export function TextFields({
  editor: { fields, problem, change, trim },
}: {
  editor: ThoughtEditor
}): ReactNode {
  return (
    <>
      <Field
        multiline
        scrollEnabled={false}
        variant="entry"
        label={t('capture.title')}
        placeholder={t('capture.title')}
        enterKeyHint="done"
        value={fields.title}
        onChangeText={title => change({ title })}
        onReturn={() => Keyboard.dismiss()}
      />
      {!fields.title.trim() && <Message kind="caution" text={t('thought.titleKept')} />}
      {fields.title.length > LIMITS.title && <Message text={t('capture.overflow')} />}
      {problem && (
        <Message
          kind="problem"
          text={problem}
          action={trim && { label: t('capture.trim'), run: trim }}
        />
      )}
      <Field
        multiline
        scrollEnabled={false}
        label={t('capture.note')}
        placeholder={t('capture.notePlaceholder')}
        value={fields.note}
        onChangeText={note => change({ note })}
      />
    </>
  )
}
