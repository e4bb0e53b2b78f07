import { requestCamera } from '@/lib/scan/cameraAccess'
import { useEffect, useState } from 'react'
import { AppState } from 'react-native'

export type CameraAccess = Awaited<ReturnType<typeof requestCamera>>

/** Null while it is being asked for. After `willReturn`, it asks again when the user is back. */
export function useCameraAccess(): {
  access: CameraAccess | null
  willReturn(): void
  lose(): void
} {
  const [access, setAccess] = useState<CameraAccess | null>(null)
  const [away, setAway] = useState(false)
  useEffect(() => {
    if (!away) return void requestCamera().then(setAccess, () => setAccess('missing'))
    const back = AppState.addEventListener('change', state => state === 'active' && setAway(false))
    return () => back.remove()
  }, [away])
  return { access, willReturn: () => setAway(true), lose: () => setAccess('missing') }
}
