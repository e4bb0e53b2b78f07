import { dockClearance } from '@/constants/scales'
import { FlashList, type FlashListRef } from '@shopify/flash-list'
import type { Fold, ListEntry } from '@thoughts/core/organize/listing'
import {
  useLayoutEffect,
  useRef,
  type ComponentProps,
  type ReactElement,
  type ReactNode,
} from 'react'
import { StyleSheet, View } from 'react-native'
import { EmptyState } from '../ui/EmptyState'
import { useTapRest } from '../ui/useTapRest'
import { DayHeading, FoldHeading } from './ListHeadings'
import { ThoughtRow } from './ThoughtRow'

export type EmptyLook = ComponentProps<typeof EmptyState>

interface Props {
  entries: readonly ListEntry[]
  empty: EmptyLook
  withPlace?: boolean
  /** The list goes back to its top when this changes. */
  topFor?: string
  onToggleFold?(fold: Fold): void
}

const idOf = (entry: ListEntry): string => entry.id
const typeOf = (entry: ListEntry): string => ('type' in entry ? entry.type : 'thought')
// With it on, a thought saved while the list is at its top would land out of sight above it.
const FREE_POSITION = { disabled: true }

export function ThoughtList({ entries, empty, withPlace, topFor, onToggleFold }: Props): ReactNode {
  const [resting, rest] = useTapRest()
  const list = useRef<FlashListRef<ListEntry>>(null)
  useLayoutEffect(() => {
    if (list.current?.getAbsoluteLastScrollOffset()) list.current.scrollToTop()
  }, [topFor])
  const renderEntry = ({ item }: { item: ListEntry }): ReactElement => {
    if (!('type' in item)) return <ThoughtRow thought={item} withPlace={withPlace} onLeave={rest} />
    if (item.type === 'day') return <DayHeading start={item.id} thoughts={item.thoughts} />
    if (item.type === 'clear') return <EmptyState inline {...empty} />
    return (
      <FoldHeading
        fold={item.id}
        count={item.count}
        open={item.open}
        onToggle={fold => onToggleFold?.(fold)}
      />
    )
  }
  if (entries.every(entry => entry.id === 'clear')) return <EmptyState {...empty} />
  return (
    <View style={styles.frame}>
      <FlashList
        ref={list}
        data={entries}
        renderItem={renderEntry}
        keyExtractor={idOf}
        getItemType={typeOf}
        maintainVisibleContentPosition={FREE_POSITION}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {resting && <View style={StyleSheet.absoluteFill} />}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { paddingBottom: dockClearance },
})
