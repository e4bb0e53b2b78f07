import { formatDate, formatMoment } from '@/lib/formatTime'
import { t } from '@/lib/i18n'
import { tryWrite } from '@/stores/notice'
import { useRecords } from '@/stores/records'
import { useServices } from '@/stores/services'
import Cloud from 'lucide-react-native/icons/cloud'
import type { ReactNode } from 'react'
import { Switch } from 'react-native'
import { Button } from '../ui/Button'
import { MenuRow } from '../ui/MenuRow'
import { Message } from '../ui/Message'
import { usePalette } from '../ui/theme'
import { SettingsCard } from './SettingsCard'

export function SyncCard(): ReactNode {
  const palette = usePalette()
  const status = useServices(state => state.syncStatus)
  const sync = useServices(state => state.sync)
  const now = useRecords(state => state.now)
  const toggle = status && status.reason !== 'unsupported' && (
    <Switch
      aria-label={t('sync.title')}
      value={status.enabled}
      onValueChange={enabled => tryWrite(() => sync?.setEnabled(enabled))}
      trackColor={{ true: palette.mint, false: palette.outline }}
    />
  )
  return (
    <SettingsCard>
      <MenuRow
        glyph={Cloud}
        label={t('sync.title')}
        value={status && t(`sync.state.${status.state}`)}
        trailing={toggle}
      />
      {status?.reason && (
        <Message
          kind={status.state === 'error' ? 'caution' : 'note'}
          text={t(`sync.reason.${status.reason}`)}
        />
      )}
      {status?.enabled && status.finishedAfter && (
        <Message text={t('sync.finishedAfter', { date: formatDate(status.finishedAfter, now) })} />
      )}
      {status?.lastSyncAt && (
        <Message text={t('sync.last', { time: formatMoment(status.lastSyncAt, now) })} />
      )}
      {status?.reason === 'accountChanged' && (
        <Button
          kind="washed"
          label={t('sync.acceptAccount')}
          onPress={() => tryWrite(() => sync?.acceptAccount())}
        />
      )}
    </SettingsCard>
  )
}
