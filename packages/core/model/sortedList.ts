type Compare<T> = (a: T, b: T) => number

// Beyond this, one pass over the list is quicker than a splice for each item.
const FEW = 50

function placeOf<T>(sorted: readonly T[], item: T, compare: Compare<T>): number {
  let [low, high] = [0, sorted.length]
  while (low < high) {
    const middle = (low + high) >> 1
    if (compare(sorted[middle]!, item) < 0) low = middle + 1
    else high = middle
  }
  return low
}

/** A sorted list with some items taken out and others put in. With neither, the very same list. */
export function withReplaced<T extends { id: string }>(
  sorted: readonly T[],
  removed: readonly T[],
  added: readonly T[],
  compare: Compare<T>
): readonly T[] {
  if (removed.length + added.length === 0) return sorted
  if (removed.length + added.length > FEW) {
    const gone = new Set([...removed, ...added].map(({ id }) => id))
    const kept = sorted.filter(({ id }) => !gone.has(id))
    const merged: T[] = []
    let next = 0
    for (const item of [...added].sort(compare)) {
      for (const end = placeOf(kept, item, compare); next < end;) merged.push(kept[next++]!)
      merged.push(item)
    }
    return merged.concat(kept.slice(next))
  }
  const list = sorted.slice()
  for (const item of [...removed, ...added]) {
    const place = placeOf(list, item, compare)
    if (list[place]?.id === item.id) list.splice(place, 1)
  }
  for (const item of added) list.splice(placeOf(list, item, compare), 0, item)
  return list
}
