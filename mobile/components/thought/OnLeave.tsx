import { useFocusEffect } from 'expo-router'
import { useCallback } from 'react'

/** A component of its own, since the hook draws its caller a second time, and that would be a list. */
export function OnLeave({ run }: { run(): void }): null {
  useFocusEffect(useCallback(() => run, [run]))
  return null
}
