import { requireRestorableSize } from '@thoughts/core/backup/backupProblem'
import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { Platform, Share } from 'react-native'
import { t } from '@/lib/i18n'
import type { BackupFiles } from './backupFiles.types'
import { pickBackup } from './pickBackup'

export const backupFiles: BackupFiles = {
  async save(name, json) {
    // The receiving app may read the file after the sheet has closed, so it stays until next time.
    const folder = new Directory(Paths.cache, 'export')
    if (folder.exists) folder.delete()
    folder.create()
    const file = new File(folder, name)
    file.write(json)
    // React Native's own Share drops the file on Android.
    if (Platform.OS === 'ios') await Share.share({ url: file.uri })
    else {
      const dialogTitle = t('system.backupShareTitle')
      await shareAsync(file.uri, { mimeType: 'application/json', dialogTitle })
    }
  },

  pick: () =>
    pickBackup(async ({ uri, size }) => {
      const file = new File(uri)
      try {
        requireRestorableSize(size ?? file.size)
        return await file.text()
      } finally {
        // iOS hands over a copy of its own making. On Android this is the user's original.
        if (Platform.OS === 'ios') file.delete()
      }
    }),
}
