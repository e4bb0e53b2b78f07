import type { RequestCamera } from './types'

/** A browser asks only when the camera is opened, so this opens it and lets go. */
export const requestCamera: RequestCamera = async () => {
  try {
    const stream = await navigator.mediaDevices.getUserMedia({
      video: { facingMode: 'environment' },
    })
    stream.getTracks().forEach(track => track.stop())
    return 'granted'
  } catch (error) {
    return error instanceof DOMException && error.name === 'NotAllowedError' ? 'denied' : 'missing'
  }
}
