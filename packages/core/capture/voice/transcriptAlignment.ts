// Chinese and Japanese have no spaces, so each of their characters counts as a word.
const WORD = /\s*(?:[\u3040-\u9fff][、。，！？]*|[^\s\u3040-\u9fff]+)/g

/** Recognizers keep changing capitals, spacing and punctuation. */
export function lettersOf(text: string): string {
  return text.toLowerCase().replace(/[^\p{L}\p{M}\p{N}]/gu, '')
}

/** The run of whole words at the start of `text` that is closest to `phrase`, by edit distance. */
export function alignWithStart(phrase: string, text: string): { end: number; changes: number } {
  const wanted = [...lettersOf(phrase)]
  let distances = Array.from({ length: wanted.length + 1 }, (_, index) => index)
  let best = { end: 0, changes: wanted.length }
  for (const word of text.matchAll(WORD)) {
    for (const letter of lettersOf(word[0])) {
      const next = [distances[0]! + 1]
      wanted.forEach((other, index) => {
        const replaced = distances[index]! + Number(other !== letter)
        next.push(Math.min(replaced, distances[index + 1]! + 1, next[index]! + 1))
      })
      distances = next
    }
    const changes = distances[wanted.length]!
    if (changes < best.changes || best.end === 0)
      best = { end: word.index + word[0].length, changes }
    // Longer runs differ by more than this in length alone.
    if (distances[0]! - wanted.length >= best.changes) break
  }
  return best
}
