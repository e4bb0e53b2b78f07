import { explain } from '@/lib/explain'
import { t } from '@/lib/i18n'
import { chooseBackup, exportData } from '@/stores/backup'
import { notifyProblem } from '@/stores/notice'
import { useRecords } from '@/stores/records'
import ArchiveRestore from 'lucide-react-native/icons/archive-restore'
import Download from 'lucide-react-native/icons/download'
import { useState, type ReactNode } from 'react'
import { ChoiceSheet } from '../ui/ChoiceSheet'
import { MenuRow } from '../ui/MenuRow'
import { Message } from '../ui/Message'
import { openSheet } from '../ui/sheetStack'
import { SettingsCard } from './SettingsCard'
import { StorageWarning } from './StorageWarning'

async function restore(onLeftOut: (text: string | undefined) => void): Promise<void> {
  const preview = await chooseBackup()
  if (!preview) return
  const choices = [
    { label: t('backup.restore'), run: () => run(() => preview.restore().then(onLeftOut)) },
  ]
  openSheet(<ChoiceSheet title={t('backup.confirm')} text={preview.summary} choices={choices} />)
}

const run = (task: () => Promise<void>): void =>
  void task().catch(error => notifyProblem(explain(error)))

export function BackupCard(): ReactNode {
  const unreadable = useRecords(state => state.unreadable)
  const [leftOut, setLeftOut] = useState<string>()
  return (
    <SettingsCard>
      <MenuRow glyph={Download} label={t('backup.export')} onPress={() => run(exportData)} />
      <MenuRow
        glyph={ArchiveRestore}
        label={t('backup.restoreFrom')}
        onPress={() => run(() => restore(setLeftOut))}
      />
      {leftOut && <Message kind="caution" text={leftOut} />}
      <StorageWarning />
      {unreadable > 0 && (
        <Message kind="caution" text={t('settings.unreadable', { count: unreadable })} />
      )}
    </SettingsCard>
  )
}
