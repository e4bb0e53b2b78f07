import { useEffect, useEffectEvent } from 'react'
import type * as phone from './useNumberKeys'

/** Calls back for 1–9 outside text fields. `likely` tells whether a keyboard seems to be at hand. */
export const useNumberKeys: typeof phone.useNumberKeys = onNumber => {
  const onKey = useEffectEvent(
    ({ key, repeat, ctrlKey, metaKey, altKey, target }: KeyboardEvent) => {
      if (repeat || ctrlKey || metaKey || altKey || (target as Element).matches('input, textarea'))
        return
      if (/^[1-9]$/.test(key)) onNumber?.(Number(key))
    }
  )
  useEffect(() => {
    const listener = (event: KeyboardEvent): void => onKey(event)
    document.addEventListener('keydown', listener)
    return () => document.removeEventListener('keydown', listener)
  }, [])
  return { likely: matchMedia('(pointer: fine)').matches }
}
