import { dockClearance } from '@/constants/scales'
import { releaseTicked, useTicks } from '@/stores/ticking'
import type { Thought } from '@thoughts/core/model/records'
import type { ListEntry, ListSection } from '@thoughts/core/organize/listing'
import { useState, type ComponentProps, type ReactElement, type ReactNode } from 'react'
import { EmptyState } from '../ui/EmptyState'
import { VirtualList } from '../ui/VirtualList'
import { DayHeading, SectionHeading } from './ListHeadings'
import { OnLeave } from './OnLeave'
import { ThoughtRow, type RowExtras } from './ThoughtRow'

export type EmptyLook = ComponentProps<typeof EmptyState>

interface Props extends RowExtras {
  /** The first rows. More are asked for as the user nears their end. */
  entriesUpTo(limit: number): readonly ListEntry[]
  empty: EmptyLook
  /** What to show of a note, where its start is not what matters. */
  excerptOf?(thought: Thought): string
  /** The list goes back to its top when this changes. */
  scrollResetKey?: string
  onToggleSection?(section: ListSection): void
}

const FIRST_ROWS = 200

export function ThoughtList({
  entriesUpTo,
  empty,
  excerptOf,
  scrollResetKey,
  onToggleSection,
  ...extras
}: Props): ReactNode {
  const [limit, setLimit] = useState(FIRST_ROWS)
  const ticks = useTicks(state => state.ticks)
  const entries = entriesUpTo(limit)
  const renderEntry = (item: ListEntry): ReactElement => {
    if (!('type' in item)) {
      const excerpt = item.note && excerptOf?.(item)
      return <ThoughtRow thought={item} ticked={ticks.has(item.id)} excerpt={excerpt} {...extras} />
    }
    if (item.type === 'day') return <DayHeading start={item.id} thoughts={item.thoughts} />
    if (item.type === 'clear') return <EmptyState inline {...empty} />
    return (
      <SectionHeading
        section={item.id}
        count={item.count}
        open={item.open}
        onToggle={section => onToggleSection?.(section)}
      />
    )
  }
  if (entries.every(entry => entry.id === 'clear')) return <EmptyState {...empty} />
  return (
    <>
      <OnLeave run={releaseTicked} />
      <VirtualList
        items={entries}
        renderItem={renderEntry}
        scrollResetKey={scrollResetKey}
        onNearEnd={() => entries.length >= limit && setLimit(2 * limit)}
        paddingBottom={dockClearance}
      />
    </>
  )
}
