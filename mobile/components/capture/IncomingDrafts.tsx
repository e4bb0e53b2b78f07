import { usePendingShares } from '@/stores/incoming'
import { useEffect } from 'react'
import { openSheet } from '../ui/sheetStack'
import { CaptureSheet } from './CaptureSheet'

/** Shows what came from outside, one sheet at a time, over whatever screen is open. */
export function IncomingDrafts(): null {
  const next = usePendingShares(({ keys }) => keys[0])
  useEffect(() => {
    if (next) openSheet(<CaptureSheet key={next} draftKey={next} />)
  }, [next])
  return null
}
