import type { Thought } from '../../model/records'
import { normalizeForSearch } from './normalize'

interface Searchable {
  title: string
  rest: string
}

// Records are immutable, so an entry is right for as long as its thought is in use.
const searchables = new WeakMap<Thought, Searchable>()

/** Browsers share `crème` as `cr%C3%A8me`; either spelling should find it. */
function spellingsOf(link: string): string {
  try {
    return link.includes('%') ? `${link}\n${decodeURIComponent(link)}` : link
  } catch {
    return link
  }
}

function searchableOf(thought: Thought): Searchable {
  let searchable = searchables.get(thought)
  if (!searchable) {
    const { title, note, link } = thought
    searchable = {
      title: normalizeForSearch(title),
      rest: normalizeForSearch(link ? `${note}\n${spellingsOf(link)}` : note),
    }
    searchables.set(thought, searchable)
  }
  return searchable
}

/** Does the work of the first search ahead of its keystroke. */
export function prepareSearch(thoughts: readonly Thought[]): void {
  thoughts.forEach(searchableOf)
}

/** Thoughts that hold every word: title matches first, then active before done, then as given. */
export function searchThoughts(thoughts: readonly Thought[], query: string): Thought[] {
  const words = [...new Set(normalizeForSearch(query).match(/\S+/g))]
  if (words.length === 0) return []
  const ranks: Thought[][] = [[], [], [], []]
  for (const thought of thoughts) {
    const { title, rest } = searchableOf(thought)
    let inTitle = true
    const found = words.every(word => {
      if (title.includes(word)) return true
      inTitle = false
      return rest.includes(word)
    })
    if (found) ranks[(inTitle ? 0 : 2) + (thought.status === 'done' ? 1 : 0)]!.push(thought)
  }
  return ([] as Thought[]).concat(...ranks)
}
