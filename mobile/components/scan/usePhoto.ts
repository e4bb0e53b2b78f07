import { photos } from '@/lib/scan/photos'
import { useEffect, useState } from 'react'
import { Image } from 'react-native'

export interface Photo {
  uri: string
  width: number
  height: number
}

async function open(kept: string): Promise<Photo | null> {
  const uri = await photos.resolve(kept)
  if (!uri) return null
  return new Promise(resolve =>
    Image.getSize(
      uri,
      (width, height) => resolve({ uri, width, height }),
      () => resolve(null)
    )
  )
}

/** A kept photo, ready to show. Null until then, and if it is gone. */
export function usePhoto(kept: string): Photo | null {
  const [photo, setPhoto] = useState<Photo | null>(null)
  useEffect(() => void open(kept).then(setPhoto), [kept])
  return photo
}
