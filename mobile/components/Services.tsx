import { openThought } from '@/hooks/navigation'
import { watchShares } from '@/lib/share/incomingShares'
import { receiveShare } from '@/stores/incoming'
import { startClock } from '@/stores/records'
import { startServices } from '@/stores/startServices'
import { useEffect, type ReactNode } from 'react'
import { IncomingDrafts } from './capture/IncomingDrafts'
import { closeAllSheets } from './ui/sheetStack'

function openFromNotification(id: string): void {
  closeAllSheets()
  openThought(id)
}

/** The work that goes on behind the screens. */
export function Services(): ReactNode {
  useEffect(startClock, [])
  useEffect(() => watchShares(receiveShare), [])
  useEffect(() => startServices(openFromNotification), [])
  return <IncomingDrafts />
}
