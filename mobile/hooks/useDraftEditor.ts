import { newId } from '@/lib/newId'
import { attempt, explain } from '@/lib/explain'
import { t } from '@/lib/i18n'
import { commitDraft, startDraft } from '@/stores/captureCommands'
import { getDraft, putDraft } from '@/stores/drafts'
import { notify, showUndo, type Notice } from '@/stores/notice'
import { nameThoughts, placeName } from '@/stores/thoughtCommands'
import {
  blankDraft,
  isBlank,
  requireWithinInputLimit,
  withTitleText,
  type Draft,
} from '@thoughts/core/capture/draft'
import { restoreDraft } from '@/stores/incoming'
import { useState } from 'react'

export interface DraftEditor {
  problem: string | null
  /** Says what has just happened, since the snackbar is out of sight behind a sheet. */
  confirmation: Omit<Notice, 'expiresAt'> | null
  report(problem: string | null): void
  update(change: (draft: Draft) => Draft): void
  typeTitle(text: string): void
  typeNote(text: string): void
  clear(): void
  /** False if nothing was saved. Undo puts a list's draft back, in a sheet or through `reopen`. */
  save(reopen?: () => void): boolean
  saveAndContinue(): void
}

/**
 * Handlers read the store, not the last render, so that a fast second event sees the first.
 * A cleared draft starts again in `openedIn`, the Board whose + was tapped.
 */
export function useDraftEditor(key: string, openedIn: string | null = null): DraftEditor {
  const [problem, report] = useState<string | null>(null)
  const [confirmation, confirm] = useState<DraftEditor['confirmation']>(null)

  const update: DraftEditor['update'] = change => {
    const draft = getDraft(key) ?? blankDraft(newId(), 'typed')
    report(null)
    confirm(null)
    attempt(() => putDraft(key, change(draft)), report)
  }

  return {
    problem,
    confirmation,
    report,
    update,
    typeTitle: text =>
      update(draft => {
        // Words typed into an emptied draft owe nothing to how the earlier ones came.
        const base = isBlank(draft) ? blankDraft(draft.id, 'typed', draft.boardId) : draft
        const next = withTitleText(base, text, newId)
        if (next.userError) report(explain(next.userError))
        return next.draft
      }),
    typeNote: note =>
      update(draft => {
        requireWithinInputLimit(note)
        return { ...draft, note }
      }),
    clear() {
      const cleared = getDraft(key)
      if (!cleared) return
      update(() => blankDraft(newId(), 'typed', openedIn))
      const undo = { label: t('common.undo'), run: () => update(() => cleared) }
      confirm({ text: t('capture.cleared'), action: undo })
    },
    save(reopen) {
      const draft = getDraft(key)
      const saved = commitDraft(key, report)
      if (!saved) return false
      const place = placeName(saved.thoughts[0]?.boardId ?? null)
      const what = nameThoughts(saved.thoughts.map(({ id }) => id))
      if (draft?.rows) {
        const restore = (): void => restoreDraft(key, draft, reopen)
        showUndo(t('notice.savedNamed', { what, place }), saved.undo, restore)
      } else notify(t('notice.saved', { place }))
      return true
    },
    saveAndContinue() {
      if (!getDraft(key)?.title.trim()) return
      const thought = commitDraft(key, report)?.thoughts[0]
      if (!thought) return
      startDraft(key, thought.boardId)
      report(null)
      const place = placeName(thought.boardId)
      confirm({ text: t('notice.savedNamed', { what: nameThoughts([thought.id]), place }) })
    },
  }
}
