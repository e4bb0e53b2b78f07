import { ScanProblem, type TextRecognizer } from '../ports/textRecognizer'

/** Finds the same lines, one under another, or meets the same problem, in every photo. */
export function fixedTextRecognizer(result: readonly string[] | ScanProblem): TextRecognizer {
  return {
    async recognize(_uri, { signal, onStage } = {}) {
      onStage?.('reading')
      await Promise.resolve()
      if (signal?.aborted) throw new ScanProblem('cancelled')
      if (result instanceof ScanProblem) throw result
      return result.map((text, row) => ({
        text,
        box: { x: 40, y: 200 + row * 80, width: text.length * 20, height: 40 },
      }))
    },
  }
}
