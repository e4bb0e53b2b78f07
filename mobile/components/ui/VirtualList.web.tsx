// FlashList's reused views would put a browser's tab and reading order out of step with the screen.
'use no memo'

import { observeElementRect, useVirtualizer } from '@tanstack/react-virtual'
import { useCallback, useEffect, useLayoutEffect, useRef } from 'react'
import type * as phone from './VirtualList'

const TYPICAL_ROW = 64
const ROWS_AHEAD = 40
const SCROLLER = {
  flex: 1,
  minHeight: 0,
  overflowY: 'auto',
  overflowAnchor: 'none',
  contain: 'strict',
} as const

export const VirtualList: typeof phone.VirtualList = function VirtualList({
  items,
  renderItem,
  topFor,
  onNearEnd,
  paddingBottom,
}) {
  const scroller = useRef<HTMLDivElement>(null)
  // eslint-disable-next-line react-hooks/incompatible-library -- the file opts out of the compiler
  const virtualizer = useVirtualizer({
    count: items.length,
    getItemKey: useCallback((index: number) => items[index]?.id ?? index, [items]),
    getScrollElement: () => scroller.current,
    estimateSize: () => TYPICAL_ROW,
    overscan: 1,
    paddingEnd: paddingBottom,
    initialRect: { width: innerWidth, height: innerHeight * 0.7 },
    // Rows report their height once laid out, so no render forces a layout. A hidden screen
    // measures as nothing, which is ignored so that the list keeps its place.
    measureElement: (row, entry, { itemSizeCache, options, indexFromElement }) =>
      entry?.contentRect.height ||
      itemSizeCache.get(options.getItemKey(indexFromElement(row))) ||
      TYPICAL_ROW,
    observeElementRect: (instance, onRect) =>
      observeElementRect(instance, rect => rect.height > 0 && onRect(rect)),
  })
  useLayoutEffect(() => {
    if (virtualizer.scrollOffset) scroller.current?.scrollTo({ top: 0 })
  }, [topFor, virtualizer])

  const rows = virtualizer.getVirtualItems()
  const isNearEnd = (rows.at(-1)?.index ?? 0) >= items.length - ROWS_AHEAD
  useEffect(() => {
    if (isNearEnd) onNearEnd()
  }, [isNearEnd, onNearEnd])

  return (
    <div ref={scroller} style={SCROLLER}>
      <div
        style={{
          boxSizing: 'border-box',
          height: virtualizer.getTotalSize(),
          paddingTop: rows[0]?.start,
        }}
      >
        {/* Where all rows change at once, as in a search, refilling beats rebuilding them. */}
        {rows.map(({ key, index }) => (
          <div
            key={topFor === undefined ? key : index}
            ref={virtualizer.measureElement}
            data-index={index}
          >
            {renderItem(items[index]!)}
          </div>
        ))}
      </div>
    </div>
  )
}
