import { useLayoutEffect, useRef, useState, type ReactElement, type ReactNode } from 'react'
import { FlatList, StyleSheet, type ScrollViewProps } from 'react-native'
import { FieldScroll } from './keyboard'
import { ListCell, RowLayoutContext } from './ListCell'
import { createRowLayout, type ListItem } from './rowLayout'
import { SwipeArea } from './SwipeArea'
import { useFewNewRowsFirst } from './useFewNewRowsFirst'

interface Props<T> {
  items: readonly T[]
  /** An insertion calls this again for every row, and those whose props have changed are redrawn. */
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

const idOf = ({ id }: ListItem): string => id
const scrollFields = (props: ScrollViewProps): ReactElement<ScrollViewProps> => (
  <FieldScroll {...props} />
)

const FIRST_ROWS = 10
// Until the list is scrolled nobody waits for the rows out of sight, and a tap must not wait for them.
const AT_REST = { screens: 2, rowsPerBatch: 1 }
const SCROLLED = { screens: 3, rowsPerBatch: 4 }
const BETWEEN_BATCHES = 16

/** Each row has views of its own, in order, so no swipe or focus passes to another row. */
export function VirtualList<T extends ListItem>({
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
  const [layout] = useState(createRowLayout)
  const shown = useFewNewRowsFirst(items)
  const [pace, setPace] = useState(AT_REST)
  const shownKey = useRef(scrollResetKey)
  useLayoutEffect(() => {
    if (shownKey.current !== scrollResetKey)
      list.current?.scrollToOffset({ offset: 0, animated: false })
    shownKey.current = scrollResetKey
  }, [scrollResetKey])
  const rows = (
    <FlatList
      ref={list}
      data={shown}
      renderItem={({ item, index }) => renderItem(item, index)}
      keyExtractor={idOf}
      CellRendererComponent={ListCell}
      getItemLayout={layout.placeOf}
      initialNumToRender={FIRST_ROWS}
      windowSize={pace.screens}
      maxToRenderPerBatch={pace.rowsPerBatch}
      onScroll={() => setPace(SCROLLED)}
      updateCellsBatchingPeriod={BETWEEN_BATCHES}
      // Android would detach a field that scrolls out of sight, and its keyboard would close.
      removeClippedSubviews={false}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      onEndReached={onNearEnd}
      onEndReachedThreshold={SCROLLED.screens}
      keyboardShouldPersistTaps={editable ? 'always' : 'handled'}
      renderScrollComponent={editable ? scrollFields : undefined}
      contentContainerStyle={{ paddingBottom }}
    />
  )
  return (
    <RowLayoutContext value={layout}>
      {editable ? rows : <SwipeArea style={styles.fill}>{rows}</SwipeArea>}
    </RowLayoutContext>
  )
}

const styles = StyleSheet.create({ fill: { flex: 1 } })
