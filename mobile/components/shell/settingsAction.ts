import { t } from '@/lib/i18n'
import { openSystemSettings, type SettingsPage } from '@/lib/systemSettings'

/** Null in a browser, whose settings a page can't open. */
export function settingsAction(page: SettingsPage): { label: string; run(): void } | null {
  const open = openSystemSettings
  return open && { label: t('common.openSettings'), run: () => void open(page) }
}
