import { Image } from 'expo-image'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import { LONGEST_SIDE } from './photoSize'
import { failAs } from './scanProblems'

/** Writes an upright, scaled-down JPEG to the cache. Loading applies the EXIF orientation. */
export async function scaledDownCopy(uri: string): Promise<string> {
  // expo-image decodes straight to this size, where the manipulator would decode every pixel.
  const scaled = await Image.loadAsync(uri, { maxWidth: LONGEST_SIDE, maxHeight: LONGEST_SIDE })
    .catch(failAs('notPicture'))
    // It also files a copy of what it loaded, and the app uses it for nothing else.
    .finally(() => Image.clearDiskCache())
  // The garbage collector can't see how large these bitmaps are, so each is released by hand.
  const context = ImageManipulator.manipulate(scaled)
  const rendered = await context.renderAsync().finally(() => {
    context.release()
    scaled.release()
  })
  const saved = await rendered
    .saveAsync({ format: SaveFormat.JPEG, compress: 0.85 })
    .finally(() => rendered.release())
  return saved.uri
}
