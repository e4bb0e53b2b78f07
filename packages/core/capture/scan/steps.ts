/**
 * What a recognizer may have seen at one step along a line, likeliest first. The empty string is
 * the blank between letters.
 */
export type Step = [letter: string, chance: number][]

export interface Letter {
  letter: string
  chance: number
  /** The step where it starts. */
  at: number
}

/** A letter that spans several steps is repeated; a doubled one has a blank between. */
export function likeliestLetters(steps: readonly Step[]): Letter[] {
  const letters: Letter[] = []
  let previous = ''
  steps.forEach(([[letter, chance] = ['', 1]], at) => {
    if (letter && letter !== previous) letters.push({ letter, chance, at })
    else if (letter) letters.at(-1)!.chance = Math.max(chance, letters.at(-1)!.chance)
    previous = letter
  })
  return letters
}

export const spell = (letters: readonly Letter[]): string =>
  letters.map(({ letter }) => letter).join('')
