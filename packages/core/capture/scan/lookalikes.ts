/** Letters that handwriting and recognizers mix up, from the most alike down. */
const ALIKE: readonly (readonly [cost: number, groups: string])[] = [
  [3, 'il1|! o0 s5 g9 ao un uv ce gq hb nr tf lt'],
  [5.5, 'ae au ac eo ei el gy nh nm hk vr vy ad ou sr z2 z3 e3 b6 g6 mw ij ir so ft ht ig'],
]

/** What is read as one letter but is two, or the other way round. */
export const ALIKE_RUNS: readonly (readonly [read: string, written: string])[] = [
  ['rn', 'm'],
  ['m', 'rn'],
  ['nn', 'm'],
  ['cl', 'd'],
  ['ol', 'd'],
  ['d', 'cl'],
  ['vv', 'w'],
  ['lc', 'k'],
  ['u', 'll'],
  ['h', 'li'],
  ['h', 'fl'],
  ['h', 'tt'],
  ['h', 'th'],
  ['h', 'lt'],
]
export const RUN_COST = 4

const costs = new Map<string, number>()
for (const [cost, groups] of [...ALIKE].reverse()) {
  for (const group of groups.split(' ')) {
    for (const read of group) for (const written of group) costs.set(read + written, cost)
  }
}

/** How unlikely it is that one letter was read as the other. */
export const mixUpCost = (read: string, written: string): number =>
  costs.get(read + written) ?? Infinity
