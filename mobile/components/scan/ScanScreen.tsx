import { useLastDefined } from '@/hooks/useLastDefined'
import { SCAN_DRAFT, useDrafts } from '@/stores/drafts'
import { useState, type ReactNode } from 'react'
import { CameraStep } from './CameraStep'
import { ReviewStep } from './ReviewStep'

/** Opens on the review if one was left unfinished, and on the camera otherwise. */
export function ScanScreen(): ReactNode {
  const draft = useLastDefined(useDrafts(({ captures }) => captures[SCAN_DRAFT]))
  const [shooting, setShooting] = useState<'retake' | 'addPage' | null>(null)
  if (draft && !shooting) return <ReviewStep draft={draft} onShoot={setShooting} />
  return (
    <CameraStep
      retake={shooting === 'retake'}
      inReview={!!draft}
      onFinish={() => setShooting(null)}
    />
  )
}
