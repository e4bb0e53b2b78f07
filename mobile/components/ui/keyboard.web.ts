import { useSyncExternalStore } from 'react'
import type * as phone from './keyboard'

export const KeyboardProvider: typeof phone.KeyboardProvider = ({ children }) =>
  children as ReturnType<typeof phone.KeyboardProvider>

function subscribe(onChange: () => void): () => void {
  visualViewport?.addEventListener('resize', onChange)
  return () => visualViewport?.removeEventListener('resize', onChange)
}

// Safari lays its keyboard over the page; other browsers shrink the page, which makes this 0.
const covered = (): number =>
  visualViewport?.scale === 1 ? Math.max(0, Math.round(innerHeight - visualViewport.height)) : 0

export const useKeyboardHeight: typeof phone.useKeyboardHeight = () =>
  useSyncExternalStore(subscribe, covered)
