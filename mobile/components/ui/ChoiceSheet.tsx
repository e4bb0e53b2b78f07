import { t } from '@/lib/i18n'
import type { ReactNode } from 'react'
import { Button } from './Button'
import { TitledSheet } from './Sheet'
import { useCloseSheet } from './sheetStack'
import { Text } from './Text'

interface Props {
  title: string
  text?: string
  choices: readonly { label: string; destroys?: boolean; run(): void }[]
}

/** A question that needs an answer before something happens. */
export function ChoiceSheet({ title, text, choices }: Props): ReactNode {
  const close = useCloseSheet()
  const buttons = choices.map(({ label, destroys, run }) => (
    <Button
      key={label}
      label={label}
      kind={destroys ? 'danger' : 'filled'}
      onPress={() => {
        close()
        run()
      }}
    />
  ))
  return (
    <TitledSheet
      title={title}
      footer={
        <>
          {buttons}
          <Button label={t('common.cancel')} kind="quiet" onPress={close} />
        </>
      }
    >
      {text && (
        <Text variant="detail" tone="soft">
          {text}
        </Text>
      )}
    </TitledSheet>
  )
}
