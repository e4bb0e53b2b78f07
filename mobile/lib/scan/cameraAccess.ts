import { Platform } from 'react-native'
import { PERMISSIONS, request } from 'react-native-permissions'
import type { RequestCamera } from './types'

export const requestCamera: RequestCamera = async () => {
  const status = await request(
    Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA
  )
  if (status === 'unavailable') return 'missing'
  return status === 'granted' ? 'granted' : 'denied'
}
