import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

/** Speaks a message on phones. A browser reads it from the live region that shows it. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text)
  }, [text])
}
