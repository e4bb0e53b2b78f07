import { photos } from '@/lib/scan/photos'
import { deviceStore } from '@/lib/storage/deviceStore'
import { keptPhotosSchema } from '@thoughts/core/capture/scan/storedPhotos'
import { readValue } from '@thoughts/core/storage/storedValue'
import { useDrafts } from './drafts'
import { tryWrite, useNotice } from './notice'
import { sharedImages } from './scanQueue'

/** Every photo that the app has kept, so that none is left behind if it stops. */
const STORED = 'scan/photos'

const readKept = (): string[] => readValue(deviceStore, STORED, keptPhotosSchema) ?? []

function writeKept(kept: readonly string[]): void {
  tryWrite(() =>
    kept.length ? deviceStore.set(STORED, JSON.stringify(kept)) : deviceStore.remove(STORED)
  )
}

const inDrafts = (): string[] =>
  Object.values(useDrafts.getState().captures).flatMap(
    draft => draft?.pages.map(page => page.photo) ?? []
  )

const inUse = new Set<string>()

/** Deletes the photos that nothing needs any more. */
export function sweepPhotos(): void {
  // The snackbar's Undo may still bring back a saved list, with its pages.
  if (useNotice.getState().notice?.action) return
  const needed = new Set([...inUse, ...inDrafts(), ...sharedImages().map(({ uri }) => uri)])
  for (const photo of readKept().filter(kept => !needed.has(kept))) {
    photos.remove(photo).then(
      () => writeKept(readKept().filter(other => other !== photo)),
      // It stays on the list, for the next sweep.
      () => {}
    )
  }
}

/** Trades a picture for a scaled-down copy, which lasts only if `take` puts it somewhere. */
export async function keepPhoto<T>(uri: string, take: (photo: string) => Promise<T>): Promise<T> {
  let photo: string | undefined
  try {
    photo = await photos.keep(uri)
    inUse.add(photo)
    writeKept([...readKept(), photo])
    return await take(photo)
  } finally {
    photos.discard(uri)
    if (photo) inUse.delete(photo)
    sweepPhotos()
  }
}

/** Sweeps now and whenever a snackbar goes. */
export function watchPhotos(): () => void {
  // The first release kept no list of its photos.
  const kept = readKept()
  const unlisted = inDrafts().filter(photo => !kept.includes(photo))
  if (unlisted.length > 0) writeKept([...kept, ...unlisted])
  sweepPhotos()
  // Undo dismisses the snackbar just before it runs.
  return useNotice.subscribe(() => void Promise.resolve().then(sweepPhotos))
}
