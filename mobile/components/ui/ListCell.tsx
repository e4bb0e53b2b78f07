import { createContext, memo, use, type ReactElement, type ReactNode } from 'react'
import { View, type CellRendererProps } from 'react-native'
import { shallow } from 'zustand/shallow'
import type { ListItem, RowLayout } from './rowLayout'

export const RowLayoutContext = createContext<RowLayout | null>(null)

type Props = CellRendererProps<ListItem>

/** A list hands each cell its row, and then a separator that we don't use. */
const rowIn = ({ children }: Props): ReactElement => (children as ReactElement[])[0]!

function hasSameRow(before: Props, after: Props): boolean {
  const [a, b] = [rowIn(before), rowIn(after)]
  return a.type === b.type && shallow(a.props, b.props)
}

/** Measures its row, and does nothing when that has only moved up or down the list. */
export const ListCell = memo(function ListCell({
  cellKey,
  onFocusCapture,
  children,
}: Props): ReactNode {
  const layout = use(RowLayoutContext)!
  return (
    <View
      {...{ onFocusCapture }}
      onLayout={({ nativeEvent }) => layout.setHeight(cellKey, nativeEvent.layout.height)}
    >
      {children}
    </View>
  )
}, hasSameRow)
