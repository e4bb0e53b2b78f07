import { context } from '@/lib/context'
import { attempt } from '@/lib/explain'
import { lightHaptic } from '@/lib/haptics'
import { deviceStore } from '@/lib/storage/deviceStore'
import { draftSchema, isBlank, type Draft } from '@thoughts/core/capture/draft'
import { saveDraft, wasSaved } from '@thoughts/core/capture/save'
import type { Thought } from '@thoughts/core/model/records'
import { readValue } from '@thoughts/core/storage/storedValue'
import { create } from 'zustand'
import { useRecords } from './records'

const PREFIX = 'draft/'

/** Each capture method has a place of its own, so that none disturbs another's words. */
export const TYPED_DRAFT = `${PREFIX}typed`
export const SCAN_DRAFT = `${PREFIX}scan`
export const INCOMING_DRAFTS = `${PREFIX}incoming/`

type Drafts = Readonly<Record<string, Draft | undefined>>

function readDraft(key: string): Draft | undefined {
  const draft = readValue(deviceStore, key, draftSchema)
  if (!draft || !wasSaved(context.repository, draft)) return draft
  deviceStore.remove(key)
  return undefined
}

function readDrafts(): Drafts {
  const keys = deviceStore.keys().filter(key => key.startsWith(PREFIX))
  return Object.fromEntries(keys.map(key => [key, readDraft(key)]))
}

export const useDrafts = create<Drafts>(readDrafts)

deviceStore.onOutsideChange(key => {
  if (key === null) useDrafts.setState(readDrafts(), true)
  else if (key.startsWith(PREFIX)) useDrafts.setState({ [key]: readDraft(key) })
})

/** Stores every change as it is made. If storage refuses, the draft still stands on screen. */
export function putDraft(key: string, draft: Draft): void {
  useDrafts.setState({ [key]: draft })
  if (isBlank(draft)) deviceStore.remove(key)
  else deviceStore.set(key, JSON.stringify(draft))
}

export function dropDraft(key: string): void {
  deviceStore.remove(key)
  useDrafts.setState(({ [key]: _dropped, ...others }) => others, true)
}

/** Saves a draft, and only then lets go of it. */
export function commitDraft(
  key: string,
  onProblem: (message: string) => void
): Thought[] | undefined {
  const draft = useDrafts.getState()[key]
  const newest = useRecords.getState().thoughts[0]
  const saved = draft && attempt(() => saveDraft(context, draft, newest), onProblem)
  if (saved) {
    dropDraft(key)
    lightHaptic()
  }
  return saved
}
