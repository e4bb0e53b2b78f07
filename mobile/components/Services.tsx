import { openThought } from '@/hooks/navigation'
import { watchShares } from '@/lib/share/incomingShares'
import { receiveShare, usePendingShares } from '@/stores/incoming'
import { startClock } from '@/stores/records'
import { watchImages } from '@/stores/scan'
import { startServices } from '@/stores/startServices'
import { useEffect } from 'react'
import { CaptureSheet } from './capture/CaptureSheet'
import { openScan } from './scan/openScan'
import { closeAllSheets, openSheet } from './ui/sheetStack'

function openFromNotification(id: string): void {
  closeAllSheets()
  openThought(id)
}

/** The work that goes on behind the screens. */
export function Services(): null {
  useEffect(startClock, [])
  useEffect(() => watchShares(receiveShare), [])
  useEffect(() => watchImages(openScan), [])
  useEffect(() => startServices(openFromNotification), [])

  // What came from outside is shown one sheet at a time, over whatever screen is open.
  const next = usePendingShares(({ keys }) => keys[0])
  useEffect(() => {
    if (next) openSheet(<CaptureSheet key={next} draftKey={next} />)
  }, [next])
  return null
}
