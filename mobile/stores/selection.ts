import { create } from 'zustand'
import { releaseTicked } from './ticking'

/** Null outside Select mode. */
export const useSelection = create<{ ids: ReadonlySet<string> | null }>(() => ({ ids: null }))

export function startSelecting(): void {
  releaseTicked()
  useSelection.setState({ ids: new Set() })
}

export function stopSelecting(): void {
  useSelection.setState({ ids: null })
}

/** Selects all of them, or none if all were selected. */
export function toggleSelected(ids: readonly string[]): void {
  const next = new Set(useSelection.getState().ids)
  const clearing = ids.every(id => next.has(id))
  ids.forEach(id => (clearing ? next.delete(id) : next.add(id)))
  useSelection.setState({ ids: next })
}
