import type { Tone } from '@/constants/palette'
import { iconSize } from '@/constants/scales'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { usePalette } from './theme'

interface Props {
  glyph: LucideIcon
  size?: keyof typeof iconSize
  tone?: Tone
  stroke?: number
}

export function Icon({
  glyph: Glyph,
  size = 'medium',
  tone = 'soft',
  stroke = 2,
}: Props): ReactNode {
  return <Glyph aria-hidden size={iconSize[size]} color={usePalette()[tone]} strokeWidth={stroke} />
}
