import type { TextRecognizer } from '@thoughts/core/ports/textRecognizer'
import { recognizeText } from 'expo-mlkit-ocr'
import { scaledDownCopy } from './scaledDownCopy'
import { photos } from './photos'
import { cancellable } from './scanProblems'

/** Apple Vision on iOS, ML Kit on Android. */
export const textRecognizer: TextRecognizer = {
  recognize: (uri, { signal, onStage } = {}) =>
    cancellable(signal, async () => {
      onStage?.('reading')
      // Upright as well as small: on iOS the library scales a turned photo's boxes by the wrong sides.
      const copy = await scaledDownCopy((await photos.resolve(uri)) ?? uri)
      const { blocks } = await recognizeText(copy).finally(() => photos.discard(copy))
      return blocks
        .flatMap(block => block.lines)
        .map(line => ({
          text: line.text,
          box: line.boundingBox,
          words: line.elements.map(word => ({ text: word.text, box: word.boundingBox })),
        }))
    }),
}
