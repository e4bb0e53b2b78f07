import { ScanProblem, type TextRecognizer } from '@thoughts/core/ports/textRecognizer'
import { recognizeText } from 'expo-mlkit-ocr'
import { photos } from './photos'
import { cancellable } from './scanProblems'

/** Apple Vision on iOS, ML Kit on Android. */
export const textRecognizer: TextRecognizer = {
  recognize: (photo, { signal, onStage } = {}) =>
    cancellable(signal, async () => {
      onStage?.('reading')
      // A kept photo is upright, as it must be: on iOS the library scales a turned one's boxes by
      // the wrong sides.
      const file = await photos.resolve(photo)
      if (!file) throw new ScanProblem('failed')
      const { blocks } = await recognizeText(file)
      return blocks
        .flatMap(block => block.lines)
        .map(line => ({
          text: line.text,
          box: line.boundingBox,
          words: line.elements.map(word => ({ text: word.text, box: word.boundingBox })),
        }))
    }),
}
