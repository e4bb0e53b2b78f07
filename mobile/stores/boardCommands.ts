import { context } from '@/lib/context'
import { attempt } from '@/lib/explain'
import { t } from '@/lib/i18n'
import type { Board } from '@thoughts/core/model/records'
import {
  createBoard,
  deleteBoard,
  editBoard,
  unusedStarters,
  type BoardFields,
} from '@thoughts/core/organize/boards'
import { notifyProblem, showUndo, tryWrite } from './notice'
import { quote } from './thoughtCommands'

export const STARTER_NAMES = (['school', 'home', 'plans', 'personal'] as const).map(key =>
  t(`boards.starters.${key}`)
)

/** The names of the starter Boards that a tap would create. */
export function offeredStarters(boards: ReadonlyMap<string, Board>): string[] {
  return unusedStarters([...boards.values()], STARTER_NAMES)
}

/** Changes a Board, or makes one where there is no id. Returns its id, unless that failed. */
export function saveBoard(
  { id, ...fields }: BoardFields & { id?: string },
  onProblem = notifyProblem
): string | undefined {
  return attempt(() => {
    if (id) editBoard(context, id, fields)
    return id ?? createBoard(context, fields).id
  }, onProblem)
}

/** False if the write failed. */
export function removeBoard({ id, name }: Board, thoughts: 'keep' | 'delete'): boolean {
  const undo = tryWrite(() => deleteBoard(context, id, thoughts))
  if (undo) showUndo(t('notice.deleted', { what: quote(name) }), undo)
  return undo !== undefined
}
