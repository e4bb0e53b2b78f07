import { nearlyFull } from '@/lib/storage/nearlyFull'
import { useEffect, useState } from 'react'
import { useRecords } from './records'

/** What is running out of room. Looking costs milliseconds, so it looks only while `wanted`. */
export function useNearlyFull(wanted: boolean): ReturnType<typeof nearlyFull> {
  const records = useRecords(state => (wanted ? state : undefined))
  const [what, setWhat] = useState<ReturnType<typeof nearlyFull>>()
  useEffect(() => {
    const timer = records && setTimeout(() => setWhat(nearlyFull()), 0)
    return () => clearTimeout(timer)
  }, [records])
  return what
}
