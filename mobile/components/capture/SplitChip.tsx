import { t } from '@/lib/i18n'
import ListChecks from 'lucide-react-native/icons/list-checks'
import type { ReactNode } from 'react'
import { Chip } from '../ui/Chip'
import { Icon } from '../ui/Icon'

export function SplitChip({ count, onPress }: { count: number; onPress(): void }): ReactNode {
  const label = t('capture.split', { count })
  return (
    <Chip
      small
      outlined
      text={label}
      label={label}
      leading={<Icon glyph={ListChecks} size="small" tone="accent" />}
      onPress={onPress}
    />
  )
}
