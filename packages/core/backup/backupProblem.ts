export type BackupProblemReason =
  'notBackup' | 'cutOff' | 'brokenJson' | 'newer' | 'tooLarge' | 'badRecord' | 'unreadable'

/** Why a file can't be restored. `place` is a path such as `thoughts[3].title`, never its text. */
export class BackupProblem extends Error {
  constructor(
    readonly reason: BackupProblemReason,
    readonly place = ''
  ) {
    super(reason)
    this.name = 'BackupProblem'
  }
}

const LARGEST_BACKUP = 50 * 1024 * 1024

export function requireRestorableSize(bytes: number): void {
  if (bytes > LARGEST_BACKUP) throw new BackupProblem('tooLarge')
}
