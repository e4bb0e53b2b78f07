import { attempt } from '@/lib/explain'
import { requireWithinInputLimit } from '@thoughts/core/capture/draft'
import { useEffect } from 'react'
import type * as phone from './useHugePasteRefusal'

/** Stops a huge paste before it lands, since a browser takes seconds to lay one out. */
export const useHugePasteRefusal: typeof phone.useHugePasteRefusal = onRefused => {
  useEffect(() => {
    const check = (event: InputEvent): void =>
      attempt(
        () => requireWithinInputLimit(event.data ?? ''),
        message => {
          event.preventDefault()
          onRefused(message)
        }
      )
    document.addEventListener('beforeinput', check)
    return () => document.removeEventListener('beforeinput', check)
  }, [onRefused])
}
