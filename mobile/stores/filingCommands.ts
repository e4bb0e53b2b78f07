import { context } from '@/lib/context'
import { t } from '@/lib/i18n'
import { fileGroups, type FilingGroup } from '@thoughts/core/organize/suggestions/filing'
import { showUndo, tryWrite } from './notice'

export const targetName = ({ target }: FilingGroup): string =>
  typeof target === 'string' ? target : target.name

/** Files them all, with one Undo. False if the write failed. */
export function fileAll(groups: readonly FilingGroup[]): boolean {
  const filled = groups.filter(({ thoughts }) => thoughts.length > 0)
  const undo = tryWrite(() => fileGroups(context, filled))
  if (!undo) return false
  const count = filled.reduce((total, { thoughts }) => total + thoughts.length, 0)
  const place =
    filled.length === 1 ? targetName(filled[0]!) : t('suggestions.boards', { count: filled.length })
  showUndo(t('suggestions.filed', { count, place }), undo)
  return true
}
