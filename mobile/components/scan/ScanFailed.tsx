import { t } from '@/lib/i18n'
import ScanText from 'lucide-react-native/icons/scan-text'
import type { ReactNode } from 'react'
import { CloseButton } from '../shell/BackButton'
import { Button } from '../ui/Button'
import { EmptyState } from '../ui/EmptyState'
import { Header, Screen } from '../ui/Screen'

interface Props {
  problem: string
  onRetry(): void
  /** Under Try again. */
  children?: ReactNode
}

export function ScanFailed({ problem, onRetry, children }: Props): ReactNode {
  return (
    <Screen>
      <Header title={t('scan.title')} leading={<CloseButton />} />
      <EmptyState glyph={ScanText} title={t('scan.stopped')} hint={problem}>
        <Button kind="filled" label={t('scan.tryAgain')} onPress={onRetry} />
        {children}
      </EmptyState>
    </Screen>
  )
}
