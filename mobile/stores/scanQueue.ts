import { deviceStore } from '@/lib/storage/deviceStore'
import { sharedImagesSchema, type SharedImage } from '@thoughts/core/capture/scan/storedPhotos'
import { readValue } from '@thoughts/core/storage/storedValue'
import { create } from 'zustand'
import { tryWrite } from './notice'

const STORED = 'scan/shared'

const readStored = (): SharedImage[] => readValue(deviceStore, STORED, sharedImagesSchema) ?? []

/** Shared, pasted and dropped images that are still to be read, oldest first. */
export const useSharedImages = create<{ images: readonly SharedImage[] }>(() => ({
  images: readStored(),
}))

export const sharedImages = (): readonly SharedImage[] => useSharedImages.getState().images

export function changeShared(edit: (images: readonly SharedImage[]) => SharedImage[]): void {
  const images = edit(sharedImages())
  useSharedImages.setState({ images })
  tryWrite(() =>
    images.length ? deviceStore.set(STORED, JSON.stringify(images)) : deviceStore.remove(STORED)
  )
}

/** For images that have been read, or that the user no longer wants. */
export function dropShared(isOver: (image: SharedImage) => boolean): void {
  changeShared(images => images.filter(image => !isOver(image)))
}
