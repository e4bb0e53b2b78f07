import { useDeferredValue, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { coveredProps } from './modality'
import { SheetContext, useSheetStack } from './sheetStack'

/** Draws the open sheets over the app, and keeps the app out of reach meanwhile. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const sheets = useSheetStack(state => state.sheets)
  const top = sheets.filter(sheet => !sheet.closing).at(-1)
  // Restyling the whole app can follow the frame that shows or hides the sheet.
  const covered = useDeferredValue(top !== undefined)
  return (
    <>
      {/* Never flattened: hiding it would then move the navigator to a new native parent. */}
      <View collapsable={false} style={styles.app} {...coveredProps(covered)}>
        {children}
      </View>
      {sheets.map(({ id, closing, element }) => (
        <SheetContext key={id} value={{ id, closing, covered: id < (top?.id ?? 0) }}>
          {element}
        </SheetContext>
      ))}
    </>
  )
}

const styles = StyleSheet.create({ app: { flex: 1 } })
