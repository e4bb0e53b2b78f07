import type { RefObject } from 'react'
import type { View } from 'react-native'

/** Only a browser needs telling that a swipe is no scroll. */
export function useNoFling(_frame: RefObject<View | null>): void {}
