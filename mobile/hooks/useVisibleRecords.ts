import { useRecords, type RecordsState } from '@/stores/records'
import { useIsFocused } from 'expo-router'
import { useSyncExternalStore } from 'react'

const ignoreChanges = () => (): void => {}

/** All records, for a whole screen. One that is out of sight does no work until it is back. */
export function useVisibleRecords(): RecordsState {
  return useSyncExternalStore(
    useIsFocused() ? useRecords.subscribe : ignoreChanges,
    useRecords.getState
  )
}
