import { useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react'
import { FlatList, StyleSheet, type ScrollViewProps } from 'react-native'
import { FieldScroll } from './keyboard'
import { SwipeArea } from './SwipeArea'

interface Props<T> {
  items: readonly T[]
  /** Return a memoized row: an insertion calls this again for every row below it. */
  renderItem(item: T, index: number): ReactElement
  /** Its rows are text fields, and it is only as tall as they are. Otherwise they can be swiped. */
  editable?: boolean
  header?: ReactElement
  footer?: ReactElement
  /** The list goes back to its top when this changes. */
  scrollResetKey?: string
  onNearEnd?(): void
  paddingBottom?: number
}

const idOf = ({ id }: { id: string }): string => id
const scrollFields = (props: ScrollViewProps): ReactElement<ScrollViewProps> => (
  <FieldScroll {...props} />
)

const FIRST_ROWS = 12
const SCREENS_MOUNTED = 3
// Few enough that drawing them never holds up a tap.
const ROWS_PER_BATCH = 3
const BETWEEN_BATCHES = 16

/** Each row has views of its own, in order, so no swipe or focus passes to another row. */
export function VirtualList<T extends { id: string }>({
  items,
  renderItem,
  editable,
  header,
  footer,
  scrollResetKey,
  onNearEnd,
  paddingBottom,
}: Props<T>): ReactNode {
  const list = useRef<FlatList<T>>(null)
  const shownKey = useRef(scrollResetKey)
  useLayoutEffect(() => {
    if (shownKey.current !== scrollResetKey)
      list.current?.scrollToOffset({ offset: 0, animated: false })
    shownKey.current = scrollResetKey
  }, [scrollResetKey])
  const rows = (
    <FlatList
      ref={list}
      data={items}
      renderItem={({ item, index }) => renderItem(item, index)}
      keyExtractor={idOf}
      initialNumToRender={FIRST_ROWS}
      windowSize={SCREENS_MOUNTED}
      maxToRenderPerBatch={ROWS_PER_BATCH}
      updateCellsBatchingPeriod={BETWEEN_BATCHES}
      // Android would detach a field that scrolls out of sight, and its keyboard would close.
      removeClippedSubviews={false}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      onEndReached={onNearEnd}
      onEndReachedThreshold={SCREENS_MOUNTED}
      keyboardShouldPersistTaps={editable ? 'always' : 'handled'}
      renderScrollComponent={editable ? scrollFields : undefined}
      contentContainerStyle={{ paddingBottom }}
    />
  )
  return editable ? rows : <SwipeArea style={styles.fill}>{rows}</SwipeArea>
}

const styles = StyleSheet.create({ fill: { flex: 1 } })
