import { requireRestorableSize } from '@thoughts/core/backup/backupProblem'
import { MINUTE } from '@thoughts/core/model/time'
import type { BackupFiles } from './backupFiles.types'
import { pickBackup } from './pickBackup'

export const backupFiles: BackupFiles = {
  async save(name, json) {
    const link = document.createElement('a')
    link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }))
    link.download = name
    link.click()
    // Safari reads the address only once the user has agreed to the download.
    setTimeout(() => URL.revokeObjectURL(link.href), MINUTE)
  },

  pick: () =>
    pickBackup(async ({ uri, file }) => {
      URL.revokeObjectURL(uri)
      requireRestorableSize(file!.size)
      return new TextDecoder('utf-8', { fatal: true }).decode(await file!.arrayBuffer())
    }),
}
