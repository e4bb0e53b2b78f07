import { MissingScreen } from '@/components/shell/MissingScreen'
import { t } from '@/lib/i18n'
import type { ReactNode } from 'react'

export default function NotFoundRoute(): ReactNode {
  return <MissingScreen title={t('common.pageMissing')} />
}
