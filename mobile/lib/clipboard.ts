import { getStringAsync, setStringAsync } from 'expo-clipboard'

/** Empty if the clipboard holds no text, or if the user doesn't allow the paste. */
export function readClipboard(): Promise<string> {
  return getStringAsync().catch(() => '')
}

/** False if the system refused. */
export function copyText(text: string): Promise<boolean> {
  return setStringAsync(text).catch(() => false)
}
