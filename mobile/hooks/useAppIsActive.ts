import { useSyncExternalStore } from 'react'
import { AppState } from 'react-native'

function subscribe(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange)
  return () => subscription.remove()
}

/** Not false for a passing system prompt, which iOS reports as "inactive". */
export function useAppIsActive(): boolean {
  return useSyncExternalStore(subscribe, () => AppState.currentState !== 'background')
}
