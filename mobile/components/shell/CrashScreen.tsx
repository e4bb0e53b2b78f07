import { crashLogger } from '@/lib/crash/crashLogger'
import { t } from '@/lib/i18n'
import type { ErrorBoundaryProps } from 'expo-router'
import CloudRain from 'lucide-react-native/icons/cloud-rain'
import { useEffect, type ReactNode } from 'react'
import { Button } from '../ui/Button'
import { EmptyState } from '../ui/EmptyState'
import { Screen } from '../ui/Screen'
import { closeAllSheets } from '../ui/sheetStack'
import { AppShell } from './AppShell'

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  useEffect(() => {
    crashLogger.record(error)
    // The sheet that failed would only fail again.
    closeAllSheets()
  }, [error])
  return (
    <AppShell>
      <Screen>
        <EmptyState glyph={CloudRain} title={t('common.crashTitle')} hint={t('common.crashHint')}>
          <Button kind="filled" label={t('common.retry')} onPress={() => void retry()} />
        </EmptyState>
      </Screen>
    </AppShell>
  )
}
