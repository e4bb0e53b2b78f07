import { openThought } from '@/hooks/navigation'
import { afterPaint } from '@/lib/afterPaint'
import { watchShares } from '@/lib/share/incomingShares'
import { receiveShare } from '@/stores/incoming'
import { startClock } from '@/stores/records'
import { startServices } from '@/stores/startServices'
import { useEffect, useState, type ReactNode } from 'react'
import { IncomingDrafts } from '../capture/IncomingDrafts'
import { closeAllSheets } from '../ui/sheetStack'

function openFromNotification(id: string): void {
  closeAllSheets()
  openThought(id)
}

/** The work that goes on behind the screens. None of it holds up the first. */
export function Services(): ReactNode {
  const [painted, setPainted] = useState(false)
  useEffect(() => afterPaint(() => setPainted(true)), [])
  return painted && <Running />
}

function Running(): ReactNode {
  useEffect(startClock, [])
  useEffect(() => watchShares(receiveShare), [])
  useEffect(() => startServices(openFromNotification), [])
  return <IncomingDrafts />
}
