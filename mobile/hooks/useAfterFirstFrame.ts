import { afterPaint } from '@/lib/afterPaint'
import { useEffect } from 'react'
import { create } from 'zustand'

const usePainted = create(() => false)

/** False until the app's first screen is painted, and true from then on. */
export function useAfterFirstFrame(): boolean {
  const painted = usePainted()
  useEffect(() => (painted ? undefined : afterPaint(() => usePainted.setState(true))), [painted])
  return painted
}
