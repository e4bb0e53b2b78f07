import { admin } from './topics/admin'
import { animals } from './topics/animals'
import { belongings } from './topics/belongings'
import { children } from './topics/children'
import { clubs } from './topics/clubs'
import { community } from './topics/community'
import { health } from './topics/health'
import { home } from './topics/home'
import { learning } from './topics/learning'
import { leisure } from './topics/leisure'
import { shopping } from './topics/shopping'
import { trade } from './topics/trade'
import { work } from './topics/work'

// Everyday English by topic, model-written. In the lists, _ joins the words of a phrase.
// They are large, so nothing that runs at launch may import this module except with `import()`.
const LISTS = {
  ...{ ...shopping, ...belongings, ...children, ...clubs, ...health, ...animals },
  ...{ ...home, ...admin, ...learning, ...work, ...trade, ...leisure, ...community },
}

export type Topic = keyof typeof LISTS

export const TOPICS = Object.keys(LISTS) as Topic[]

/** A topic's words and phrases, in lower case and mostly singular: `milk`, `oat milk`. */
export function everydayWords(topic: Topic): string[] {
  return LISTS[topic]
    .trim()
    .split(/\s+/)
    .map(entry => entry.replaceAll('_', ' '))
}
