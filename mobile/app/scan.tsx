import { Screen } from '@/components/ui/Screen'
import { lazy, Suspense, type ReactNode } from 'react'

// The camera and the recognizer load on the first scan, not with the app.
const ScanScreen = lazy(async () => ({
  default: (await import('@/components/scan/ScanScreen')).ScanScreen,
}))

export default function ScanRoute(): ReactNode {
  return (
    <Suspense fallback={<Screen />}>
      <ScanScreen />
    </Suspense>
  )
}
