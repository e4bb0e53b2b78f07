import { dockClearance } from '@/constants/scales'
import type { ListSection, ListEntry } from '@thoughts/core/organize/listing'
import { useState, type ComponentProps, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { EmptyState } from '../ui/EmptyState'
import { useTapRest } from '../ui/useTapRest'
import { VirtualList } from '../ui/VirtualList'
import { DayHeading, SectionHeading } from './ListHeadings'
import { ThoughtRow, type RowExtras } from './ThoughtRow'

export type EmptyLook = ComponentProps<typeof EmptyState>

interface Props extends RowExtras {
  /** The first rows. More are asked for as the user nears their end. */
  entriesUpTo(limit: number): readonly ListEntry[]
  empty: EmptyLook
  /** The list goes back to its top when this changes. */
  scrollResetKey?: string
  onToggleSection?(section: ListSection): void
}

const FIRST_ROWS = 200

const typeOf = (entry: ListEntry): string => ('type' in entry ? entry.type : 'thought')

export function ThoughtList({
  entriesUpTo,
  empty,
  scrollResetKey,
  onToggleSection,
  ...extras
}: Props): ReactNode {
  const [resting, rest] = useTapRest()
  const [limit, setLimit] = useState(FIRST_ROWS)
  const entries = entriesUpTo(limit)
  const renderEntry = (item: ListEntry): ReactElement => {
    if (!('type' in item)) return <ThoughtRow thought={item} {...extras} onLeave={rest} />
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
    <View style={styles.frame}>
      <VirtualList
        items={entries}
        renderItem={renderEntry}
        kindOf={typeOf}
        scrollResetKey={scrollResetKey}
        onNearEnd={() => entries.length >= limit && setLimit(2 * limit)}
        paddingBottom={dockClearance}
      />
      {resting && <View style={StyleSheet.absoluteFill} />}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
})
