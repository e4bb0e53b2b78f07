import { t } from '@/lib/i18n'
import { router } from 'expo-router'
import SearchX from 'lucide-react-native/icons/search-x'
import type { ReactNode } from 'react'
import { Button } from '../ui/Button'
import { EmptyState } from '../ui/EmptyState'
import { Screen } from '../ui/Screen'

export function MissingScreen({ title, hint }: { title: string; hint?: string }): ReactNode {
  return (
    <Screen>
      <EmptyState glyph={SearchX} title={title} hint={hint}>
        <Button kind="washed" label={t('common.goHome')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  )
}
