import * as v from 'valibot'
import { BackupProblem, requireRestorableSize } from './backupProblem'
import { BACKUP_VERSION, backupSchema, type Backup } from './format'

const envelope = v.object({ version: v.unknown(), exportedAt: v.unknown() })

/** Whether the text ends inside the object that it opens. */
function endsEarly(json: string): boolean {
  let depth = 0
  let inString = false
  for (let index = 0; index < json.length; index++) {
    const character = json[index]
    if (character === '\\') index++
    else if (character === '"') inString = !inString
    else if (!inString && character === '{') depth++
    else if (!inString && character === '}') depth--
  }
  return depth > 0
}

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json)
  } catch {
    // The parser's own message quotes the file, so it goes no further.
    const ours = /"(exportedAt|boards|thoughts)"\s*:/.test(json)
    throw new BackupProblem(!ours ? 'notBackup' : endsEarly(json) ? 'cutOff' : 'brokenJson')
  }
}

function placeOf({ path }: v.BaseIssue<unknown>): string {
  const steps = (path ?? []).map(({ key }) =>
    typeof key === 'number' ? `[${key}]` : `.${String(key)}`
  )
  return steps.join('').slice(1)
}

/** Keeping either of two records with one id would silently drop the other. */
function requireDistinct<T>(list: string, records: T[], field: keyof T & string): void {
  const seen = new Set<unknown>()
  records.forEach((record, index) => {
    if (seen.has(record[field])) throw new BackupProblem('badRecord', `${list}[${index}].${field}`)
    seen.add(record[field])
  })
}

/** Checks a whole file. Throws a `BackupProblem` that names the first thing wrong with it. */
export function readBackup(text: string): Backup {
  requireRestorableSize(text.length)
  // Trimming also removes a byte order mark.
  const file = parseJson(text.trim())
  if (!v.is(envelope, file)) throw new BackupProblem('notBackup')
  if (Number(file.version) > BACKUP_VERSION) throw new BackupProblem('newer')
  if (file.version !== BACKUP_VERSION) throw new BackupProblem('badRecord', 'version')

  const result = v.safeParse(backupSchema, file, { abortEarly: true })
  if (!result.success) throw new BackupProblem('badRecord', placeOf(result.issues[0]))
  const { exportedAt, boards, thoughts, reminders } = result.output
  requireDistinct('boards', boards, 'id')
  requireDistinct('thoughts', thoughts, 'id')
  requireDistinct('reminders', reminders, 'thoughtId')
  return {
    exportedAt,
    boards: boards.filter(board => board.deletedAt === null),
    thoughts: thoughts.filter(thought => thought.deletedAt === null),
    reminders,
  }
}
