// FlashList leaves reused views where they are, which puts a browser's tab and reading order out of
// step with the screen. This list reuses views too, but keeps them in order.
'use no memo'

import { observeElementRect, useVirtualizer } from '@tanstack/react-virtual'
import { useCallback, useEffect, useLayoutEffect, useRef, useState, type ReactNode } from 'react'
import { reuseViews } from './reuseViews'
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
  kindOf,
  scrollResetKey,
  onNearEnd,
  paddingBottom,
}) {
  const scroller = useRef<HTMLDivElement>(null)
  // A hidden screen measures as nothing, which is ignored so that the list keeps its place.
  // eslint-disable-next-line react-hooks/incompatible-library -- the file opts out of the compiler
  const virtualizer = useVirtualizer({
    count: items.length,
    getItemKey: useCallback((index: number) => items[index]?.id ?? index, [items]),
    getScrollElement: () => scroller.current,
    estimateSize: () => TYPICAL_ROW,
    overscan: 1,
    paddingEnd: paddingBottom,
    initialRect: { width: innerWidth, height: innerHeight * 0.7 },
    observeElementRect: (instance, onRect) =>
      observeElementRect(instance, rect => rect.height > 0 && onRect(rect)),
  })
  // Rows report their height once laid out, so no render forces a layout.
  const [heights] = useState(
    () =>
      new ResizeObserver(entries => {
        for (const { target, contentRect } of entries) {
          const index = Number((target as HTMLElement).dataset.index)
          if (contentRect.height > 0) virtualizer.resizeItem(index, contentRect.height)
        }
      })
  )
  useLayoutEffect(() => {
    if (virtualizer.scrollOffset) scroller.current?.scrollTo({ top: 0 })
  }, [scrollResetKey, virtualizer])

  const rows = virtualizer.getVirtualItems()
  const isNearEnd = (rows.at(-1)?.index ?? 0) >= items.length - ROWS_AHEAD
  useEffect(() => {
    if (isNearEnd) onNearEnd()
  }, [isNearEnd, onNearEnd])

  const committed = useRef<ReturnType<typeof reuseViews>>(new Map())
  const shown = rows.map(({ index }) => items[index]!)
  const views = reuseViews(
    committed.current,
    shown.map(item => ({ id: item.id, kind: kindOf(item) }))
  )
  useLayoutEffect(() => {
    committed.current = views
  })

  return (
    <div ref={scroller} style={SCROLLER}>
      <div
        style={{
          boxSizing: 'border-box',
          height: virtualizer.getTotalSize(),
          paddingTop: rows[0]?.start,
        }}
      >
        {shown.map((item, place) => (
          <Row
            key={views.get(item.id)?.key}
            id={item.id}
            index={rows[place]!.index}
            heights={heights}
          >
            {renderItem(item)}
          </Row>
        ))}
      </div>
    </div>
  )
}

interface RowProps {
  id: string
  index: number
  heights: ResizeObserver
  children: ReactNode
}

function Row({ id, index, heights, children }: RowProps): ReactNode {
  const ref = useRef<HTMLDivElement>(null)
  useLayoutEffect(() => {
    const row = ref.current!
    // Focus belonged to the item that this view showed before.
    row.querySelector<HTMLElement>(':focus')?.blur()
    heights.observe(row)
    return () => heights.unobserve(row)
  }, [id, heights])
  return (
    <div ref={ref} data-index={index}>
      {children}
    </div>
  )
}
