import { BoardScreen } from '@/components/board/BoardScreen'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

export default function BoardRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>()
  return <BoardScreen key={id} id={id} />
}
