import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react'

interface Props<T> {
  items: readonly T[]
  renderItem(item: T): ReactElement
  /** Rows of one kind may reuse each other's views. */
  kindOf(item: T): string
  /** The list goes back to its top when this changes. */
  scrollResetKey?: string
  onNearEnd(): void
  paddingBottom: number
}

const idOf = ({ id }: { id: string }): string => id
// With it on, a row added while the list is at its top would land out of sight above it.
const FREE_POSITION = { disabled: true }

export function VirtualList<T extends { id: string }>({
  items,
  renderItem,
  kindOf,
  scrollResetKey,
  onNearEnd,
  paddingBottom,
}: Props<T>): ReactNode {
  const list = useRef<FlashListRef<T>>(null)
  useLayoutEffect(() => list.current?.scrollToTop(), [scrollResetKey])
  return (
    <FlashList
      ref={list}
      data={items}
      renderItem={({ item }) => renderItem(item)}
      keyExtractor={idOf}
      getItemType={kindOf}
      maintainVisibleContentPosition={FREE_POSITION}
      onEndReached={onNearEnd}
      onEndReachedThreshold={3}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom }}
    />
  )
}
