import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator'
import { modestSize } from './photoSize'
import { failAs } from './scanProblems'

/** Writes an upright, scaled-down JPEG to the cache. Loading applies the EXIF orientation. */
export async function modestCopy(uri: string): Promise<string> {
  // The garbage collector can't see how large these bitmaps are, so each is released by hand.
  const original = await render(ImageManipulator.manipulate(uri)).catch(failAs('notPicture'))
  const modest = await render(
    ImageManipulator.manipulate(original).resize(modestSize(original))
  ).finally(() => original.release())
  const saved = await modest
    .saveAsync({ format: SaveFormat.JPEG, compress: 0.85 })
    .finally(() => modest.release())
  return saved.uri
}

function render(context: ImageManipulatorContext): Promise<ImageRef> {
  return context.renderAsync().finally(() => context.release())
}
