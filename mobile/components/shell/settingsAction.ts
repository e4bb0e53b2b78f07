import { t } from '@/lib/i18n'
import { openSystemSettings } from '@/lib/systemSettings'

type Page = Parameters<NonNullable<typeof openSystemSettings>>[0]

/** Null in a browser, whose settings a page can't open. */
export function settingsAction(page: Page): { label: string; run(): void } | null {
  const open = openSystemSettings
  return open && { label: t('common.openSettings'), run: () => void open(page) }
}
