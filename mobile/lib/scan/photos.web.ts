import { randomUUID } from 'expo-crypto'
import { scaledDownCanvas } from './scaledDownCanvas'
import { failAs } from './scanProblems'
import type { Photos } from './types'

// The Cache API has its own quota: a few photos would fill localStorage, where the thoughts live.
const CACHE = 'scan-photos'
const KEPT_PREFIX = `/${CACHE}/`

const objectUrls = new Map<string, string>()

async function keep(uri: string): Promise<string> {
  const canvas = await scaledDownCanvas(uri)
  const copy = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 })
  const kept = KEPT_PREFIX + randomUUID()
  await (await caches.open(CACHE)).put(kept, new Response(copy))
  return kept
}

export const photos: Photos = {
  keep: uri => keep(uri).catch(failAs('failed')),
  async resolve(uri) {
    if (!uri.startsWith(KEPT_PREFIX)) return null
    const copy = await (await caches.match(uri, { cacheName: CACHE }))?.blob()
    if (!copy) return null
    if (!objectUrls.has(uri)) objectUrls.set(uri, URL.createObjectURL(copy))
    return objectUrls.get(uri)!
  },
  discard: uri => URL.revokeObjectURL(uri),
  async remove(uri) {
    URL.revokeObjectURL(objectUrls.get(uri) ?? uri)
    objectUrls.delete(uri)
    await (await caches.open(CACHE)).delete(uri)
  },
}
