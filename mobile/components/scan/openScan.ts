import { router } from 'expo-router'
import { closeAllSheets } from '../ui/sheetStack'

export function openScan(): void {
  closeAllSheets()
  router.navigate('/scan')
}
