import { t } from '@/lib/i18n'
import { useEffect, useState, type ReactNode } from 'react'
import { Screen } from '../ui/Screen'
import { ScanFailed } from './ScanFailed'

const load = () => import('./ScanScreen')

/**
 * The camera and the recognizer load on the first scan, not with the app. `lazy` would remember a
 * failed download until the page is reloaded.
 */
export function ScanLoader(): ReactNode {
  const [loaded, setLoaded] = useState<Awaited<ReturnType<typeof load>> | 'failed' | null>(null)
  useEffect(() => {
    if (!loaded) load().then(setLoaded, () => setLoaded('failed'))
  }, [loaded])
  if (loaded === 'failed')
    return <ScanFailed problem={t('scan.unloaded')} onRetry={() => setLoaded(null)} />
  return loaded ? <loaded.ScanScreen /> : <Screen />
}
