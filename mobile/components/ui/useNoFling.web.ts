import { useEffect } from 'react'
import type * as phone from './useNoFling'

let start: Touch | undefined

function noteStart({ touches }: TouchEvent): void {
  start = touches[0]
}

function claimIfSideways(event: TouchEvent): void {
  const touch = event.touches[0]
  if (!start || !touch || !event.cancelable || event.touches.length > 1) return
  const sideways = Math.abs(touch.clientX - start.clientX) > Math.abs(touch.clientY - start.clientY)
  if (sideways) event.preventDefault()
}

/** Chrome takes a quick swipe for a fling, and spends the next tap, often Undo, on stopping it. */
export const useNoFling: typeof phone.useNoFling = frame => {
  useEffect(() => {
    // They go with the element, and adding the same listener twice does nothing.
    const element = frame.current as unknown as HTMLElement
    element.addEventListener('touchstart', noteStart, { passive: true })
    element.addEventListener('touchmove', claimIfSideways, { passive: false })
  }, [frame])
}
