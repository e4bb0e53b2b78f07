import { readChecklist, readChecklistLine } from '@thoughts/core/organize/checklist'
import type { ReactNode } from 'react'
import { Text } from '../ui/Text'

const LENGTH = 240

/** The start of a note, or of a list what is still to be ticked. */
export function noteExcerpt(note: string): string {
  const left = readChecklist(note).filter(({ ticked }) => !ticked)
  return left.length > 0 ? left.map(({ text }) => text).join('\n') : note
}

export function Excerpt({ text, lines }: { text: string; lines: number }): ReactNode {
  const parts = text.slice(0, LENGTH).split(/\s*\n\s*/)
  return (
    <Text variant="detail" tone="soft" numberOfLines={lines}>
      {parts.map(part => readChecklistLine(part)?.text ?? part).join(' · ')}
    </Text>
  )
}
