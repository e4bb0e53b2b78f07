// Imagined households' thoughts in the order captured, written and labelled by a language model that
// had not seen the suggester. It was fitted to the tuning ones; whoever tunes on the held-out ones
// must write new ones. A file's first line is the Boards; then come a Board, or -, and a title.
import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'

export interface Diary {
  boards: string[]
  /** `board` is null for a thought that belongs in none. */
  entries: { board: string | null; title: string }[]
}

export function readDiaries(set: 'tuning' | 'heldout'): Diary[] {
  const folder = join(__dirname, 'householdDiaries')
  return readdirSync(folder)
    .filter(name => name.startsWith(set))
    .map(name => {
      const [boards, ...lines] = readFileSync(join(folder, name), 'utf8')
        .trim()
        .split('\n')
        .map(line => line.split('\t'))
      const entries = lines.map(([board, title]) => ({
        board: board === '-' ? null : board,
        title,
      }))
      return { boards, entries }
    })
}
