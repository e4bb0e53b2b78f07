import { goBack } from '@/hooks/navigation'
import { t } from '@/lib/i18n'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { IconButton } from '../ui/Button'

export function BackButton(): ReactNode {
  return <IconButton glyph={ChevronLeft} label={t('common.back')} onPress={goBack} />
}

export function CloseButton({ onPress = goBack }: { onPress?(): void }): ReactNode {
  return <IconButton glyph={X} label={t('common.close')} onPress={onPress} />
}
