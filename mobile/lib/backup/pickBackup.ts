import { BackupProblem } from '@thoughts/core/backup/backupProblem'
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker'

/** Lets the user choose a file, and turns any failure to read it into a `BackupProblem`. */
export async function pickBackup(
  read: (chosen: DocumentPickerAsset) => Promise<string>
): Promise<string | null> {
  try {
    // Any type of file, because mail and cloud drives often label JSON as something else.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: false, base64: false })
    return assets?.[0] ? await read(assets[0]) : null
  } catch (error) {
    throw error instanceof BackupProblem ? error : new BackupProblem('unreadable')
  }
}
