import { openThought } from '@/hooks/navigation'
import { useAfterFirstFrame } from '@/hooks/useAfterFirstFrame'
import { watchShares } from '@/lib/share/incomingShares'
import { receiveShare } from '@/stores/incoming'
import { completeRecords, startClock } from '@/stores/records'
import { startServices } from '@/stores/startServices'
import { useEffect, type ReactNode } from 'react'
import { IncomingDrafts } from './capture/IncomingDrafts'
import { closeAllSheets } from './ui/sheetStack'

function openFromNotification(id: string): void {
  closeAllSheets()
  openThought(id)
}

/** The work that goes on behind the screens. None of it holds up the first. */
export function Services(): ReactNode {
  return useAfterFirstFrame() && <Running />
}

function Running(): ReactNode {
  useEffect(completeRecords, [])
  useEffect(startClock, [])
  useEffect(() => watchShares(receiveShare), [])
  useEffect(() => startServices(openFromNotification), [])
  return <IncomingDrafts />
}
