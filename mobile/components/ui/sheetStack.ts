import { duration } from '@/constants/motion'
import { createContext, use, type ReactElement } from 'react'
import { Keyboard } from 'react-native'
import { create } from 'zustand'

export interface SheetEntry {
  id: number
  element: ReactElement
  closing: boolean
}

export const useSheetStack = create<{ sheets: readonly SheetEntry[] }>(() => ({ sheets: [] }))

export const useSheetIsOpen = (): boolean =>
  useSheetStack(({ sheets }) => sheets.some(sheet => !sheet.closing))

let lastId = 0

/** Shows an element that renders a `Sheet`, above any that are open. Asking twice opens one. */
export function openSheet(element: ReactElement): void {
  const { sheets } = useSheetStack.getState()
  const isOpen = sheets.some(
    sheet =>
      !sheet.closing && sheet.element.type === element.type && sheet.element.key === element.key
  )
  if (isOpen) return
  // Typing must not go on in a field that the sheet covers.
  Keyboard.dismiss()
  useSheetStack.setState({ sheets: [...sheets, { id: ++lastId, element, closing: false }] })
}

function closeSheet(id: number): void {
  useSheetStack.setState(({ sheets }) => ({
    sheets: sheets.map(sheet => (sheet.id === id ? { ...sheet, closing: true } : sheet)),
  }))
  setTimeout(
    () =>
      useSheetStack.setState(({ sheets }) => ({ sheets: sheets.filter(sheet => sheet.id !== id) })),
    duration.sheet
  )
}

export function closeAllSheets(): void {
  useSheetStack.getState().sheets.forEach(({ id }) => closeSheet(id))
}

export const SheetContext = createContext({ id: 0, closing: false, covered: false })

/** For the component that `openSheet` was given, and anything inside it. */
export function useCloseSheet(): () => void {
  const { id } = use(SheetContext)
  return () => closeSheet(id)
}
