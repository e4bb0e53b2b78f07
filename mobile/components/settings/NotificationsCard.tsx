import { t } from '@/lib/i18n'
import { useServices } from '@/stores/services'
import Bell from 'lucide-react-native/icons/bell'
import type { ReactNode } from 'react'
import { ReminderNotice } from '../reminder/ReminderNotice'
import { MenuRow } from '../ui/MenuRow'
import { Message } from '../ui/Message'
import { settingsAction } from '../shell/settingsAction'
import { SettingsCard } from './SettingsCard'

export function NotificationsCard(): ReactNode {
  const access = useServices(state => state.reminderAccess)
  const allIsWell = access?.permission === 'granted' && access.exactAlarms && !access.onlyWhileOpen
  return (
    <SettingsCard>
      <MenuRow
        glyph={Bell}
        label={t('settings.notifications')}
        value={access && t(`settings.permission.${access.permission}`)}
      />
      {access?.permission === 'undetermined' || allIsWell ? (
        <Message
          text={t(allIsWell ? 'settings.ringing' : 'settings.askedLater')}
          action={settingsAction('notifications')}
        />
      ) : (
        <ReminderNotice />
      )}
    </SettingsCard>
  )
}
