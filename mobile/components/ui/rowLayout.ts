export interface ListItem {
  id: string
}

/**
 * Where a list's rows are, worked out from their heights. A list's own measurements go stale in a
 * browser, which reports a row that is resized but not one that is moved.
 */
export interface RowLayout {
  setHeight(id: string, height: number): void
  placeOf(
    items: ArrayLike<ListItem> | null | undefined,
    index: number
  ): { index: number; offset: number; length: number }
}

const UNMEASURED = 64

export function createRowLayout(): RowLayout {
  const heights = new Map<string, number>()
  let listed: unknown
  let tops = [0]
  return {
    setHeight(id, height) {
      // A screen that is out of sight has no height.
      if (height === 0 || heights.get(id) === height) return
      heights.set(id, height)
      tops = [0]
    },
    placeOf(items, index) {
      if (items !== listed) [listed, tops] = [items, [0]]
      for (let row = tops.length - 1; row <= index; row++) {
        tops.push(tops[row]! + (heights.get(items?.[row]?.id ?? '') ?? UNMEASURED))
      }
      return { index, offset: tops[index]!, length: tops[index + 1]! - tops[index]! }
    },
  }
}
