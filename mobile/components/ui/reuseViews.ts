/** For each item's id, the view that shows it. */
type Views = ReadonlyMap<string, { key: string; kind: string }>

let made = 0

/** Items that stay keep their view. New ones take a view of their kind that has just come free. */
export function reuseViews(before: Views, items: readonly { id: string; kind: string }[]): Views {
  const staying = new Set(items.map(({ id }) => id))
  const spare = [...before].filter(([id]) => !staying.has(id)).map(([, view]) => view)
  const nextView = (kind: string): { key: string; kind: string } => {
    const place = spare.findIndex(view => view.kind === kind)
    return place < 0 ? { key: String(made++), kind } : spare.splice(place, 1)[0]!
  }
  return new Map(items.map(({ id, kind }) => [id, before.get(id) ?? nextView(kind)]))
}
