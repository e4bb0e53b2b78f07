/** For each item's id, the view that shows it. */
type Views = ReadonlyMap<string, { key: string; kind: string }>

let made = 0

/** Items that stay keep their view. When most have gone, new ones take the views that came free. */
export function reuseViews(before: Views, items: readonly { id: string; kind: string }[]): Views {
  const staying = new Set(items.map(({ id }) => id))
  const freed = [...before].filter(([id]) => !staying.has(id)).map(([, view]) => view)
  // Reusing the last view for a new first item would make React move every view between them.
  const spare = freed.length > before.size / 2 ? freed : []
  const nextView = (kind: string): { key: string; kind: string } => {
    const place = spare.findIndex(view => view.kind === kind)
    return place < 0 ? { key: String(made++), kind } : spare.splice(place, 1)[0]!
  }
  return new Map(items.map(({ id, kind }) => [id, before.get(id) ?? nextView(kind)]))
}
