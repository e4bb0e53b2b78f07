import { goBack } from '@/hooks/navigation'
import { useLastDefined } from '@/hooks/useLastDefined'
import { SCAN_DRAFT, useDrafts } from '@/stores/drafts'
import { scanKeys } from '@/stores/scan'
import { useSharedImages } from '@/stores/scanQueue'
import { prepareReading, type PageTarget } from '@/stores/scanReading'
import { useIsFocused } from 'expo-router'
import { useEffect, useState, type ReactNode } from 'react'
import { CameraStep } from './CameraStep'
import { ReviewStep } from './ReviewStep'
import { SharedStep } from './SharedStep'

/**
 * Reads shared images first. Then it shows the latest review, or the camera if it opened on none,
 * and it closes once the last review is over.
 */
export function ScanScreen(): ReactNode {
  const hasShared = useSharedImages(({ images }) => images.length > 0)
  const openKey = useDrafts(drafts => scanKeys(drafts).at(-1))
  // What was on screen stays there while the screen slides away.
  const draftKey = useLastDefined(openKey)
  const draft = useLastDefined(
    useDrafts(({ captures }) => (openKey ? captures[openKey] : undefined))
  )
  const [shooting, setShooting] = useState<PageTarget | null>(
    hasShared || openKey ? null : { draftKey: SCAN_DRAFT }
  )
  if (hasShared && shooting) setShooting(null)

  const willRead = hasShared || shooting !== null
  useEffect(() => {
    if (willRead) prepareReading()
  }, [willRead])

  const isOver = useIsFocused() && !willRead && !openKey
  useEffect(() => {
    if (isOver) goBack()
  }, [isOver])

  if (shooting) {
    return <CameraStep target={shooting} inReview={!!openKey} onFinish={() => setShooting(null)} />
  }
  if (hasShared || !draft || !draftKey) return <SharedStep />
  return <ReviewStep key={draftKey} draftKey={draftKey} draft={draft} onShoot={setShooting} />
}
