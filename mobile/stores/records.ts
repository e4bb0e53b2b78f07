import { context } from '@/lib/context'
import { MINUTE } from '@thoughts/core/model/time'
import { readCatalog, updateCatalog, type Catalog } from '@thoughts/core/organize/catalog'
import { AppState } from 'react-native'
import { create } from 'zustand'

export interface RecordsState extends Catalog {
  /** The current minute. Screens read it, so that they follow snoozes, reminders and midnight. */
  now: number
  /** How many stored records are set aside. */
  unreadable: number
}

const currentMinute = (): number => Math.floor(context.now() / MINUTE) * MINUTE

const stateOf = (catalog: Catalog): RecordsState => ({
  ...catalog,
  now: currentMinute(),
  unreadable: context.repository.unreadableCount(),
})

export const useRecords = create(() => stateOf(readCatalog(context.repository)))

context.repository.subscribe(changes =>
  useRecords.setState(state => stateOf(updateCatalog(state, changes, context.repository)))
)

export function refreshClock(): void {
  if (useRecords.getState().now !== currentMinute()) useRecords.setState({ now: currentMinute() })
}

export function startClock(): () => void {
  let timer: ReturnType<typeof setTimeout>
  const tick = (): void => {
    refreshClock()
    timer = setTimeout(tick, MINUTE - (context.now() % MINUTE))
  }
  tick()
  const foreground = AppState.addEventListener('change', refreshClock)
  return () => {
    clearTimeout(timer)
    foreground.remove()
  }
}
