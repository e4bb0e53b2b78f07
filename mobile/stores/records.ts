import { context } from '@/lib/context'
import { deviceStore } from '@/lib/storage/deviceStore'
import { MINUTE } from '@thoughts/core/model/time'
import { readCatalog, updateCatalog, type Catalog } from '@thoughts/core/organize/catalog'
import { noteFirstLook, readFirstLook } from '@thoughts/core/storage/firstLook'
import { AppState } from 'react-native'
import { create } from 'zustand'

export interface RecordsState extends Catalog {
  /** The current minute. Screens read it, so that they follow snoozes, reminders and midnight. */
  now: number
  /** False for the first frame of a launch that shows only a few of many records. */
  complete: boolean
}

const SETTLE_TIME = 250

const currentMinute = (): number => Math.floor(context.now() / MINUTE) * MINUTE

function followRecords(): RecordsState {
  context.repository.subscribe(changes =>
    useRecords.setState(state => ({
      ...updateCatalog(state, changes, context.repository),
      now: currentMinute(),
    }))
  )
  return { ...readCatalog(context.repository), now: currentMinute(), complete: true }
}

export const useRecords = create<RecordsState>(() => {
  const firstLook = readFirstLook(deviceStore)
  return firstLook ? { ...firstLook, now: currentMinute(), complete: false } : followRecords()
})

function noteNextLaunch(): void {
  try {
    noteFirstLook(deviceStore, useRecords.getState(), context.now())
  } catch {
    // Without it a launch is only slower.
  }
}

/** Reads whatever the first frame left out, and keeps the next launch's guess up to date. */
export function completeRecords(): () => void {
  if (!useRecords.getState().complete) useRecords.setState(followRecords())
  let timer = setTimeout(noteNextLaunch, SETTLE_TIME)
  return useRecords.subscribe(() => {
    clearTimeout(timer)
    timer = setTimeout(noteNextLaunch, SETTLE_TIME)
  })
}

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
