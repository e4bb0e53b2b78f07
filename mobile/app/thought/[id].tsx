import { ThoughtScreen } from '@/components/thoughtDetail/ThoughtScreen'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

export default function ThoughtRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>()
  return <ThoughtScreen key={id} id={id} />
}
