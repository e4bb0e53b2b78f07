import { duration } from '@/constants/motion'
import { useEffect, useState } from 'react'

/**
 * Where a tap puts something new under the finger, the second half of a double tap must not act
 * on it. Take no pointer events while `resting`.
 */
export function useTapRest(initially = false): [resting: boolean, rest: () => void] {
  const [resting, setResting] = useState(initially)
  useEffect(() => {
    if (!resting) return
    const timer = setTimeout(() => setResting(false), duration.doubleTap)
    return () => clearTimeout(timer)
  }, [resting])
  return [resting, () => setResting(true)]
}
