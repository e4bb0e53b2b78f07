import { t } from '@/lib/i18n'
import { openLink } from '@/lib/openLink'
import { notifyProblem } from '@/stores/notice'

/** Hands a link, phone number or email address to the app for it, and says so if there is none. */
export function openElsewhere(address: string): void {
  openLink(address).catch(() => notifyProblem(t('thought.linkFailed')))
}
