import { useEffect, useEffectEvent, useState } from 'react'
import type { ViewProps } from 'react-native'
import type * as phone from './modality'

export const coveredProps: typeof phone.coveredProps = covered =>
  ({ 'aria-hidden': covered || undefined, inert: covered }) as ViewProps

const dismissers: (() => void)[] = []

// Capturing, because text fields stop key events from bubbling.
document.addEventListener(
  'keydown',
  ({ key, isComposing }) => key === 'Escape' && !isComposing && dismissers.at(-1)?.(),
  true
)

// react-native-web gives Space to buttons alone, but checkboxes, radios and tabs expect it too.
document.addEventListener('keydown', event => {
  const control = event.target as HTMLElement
  if (event.key !== ' ' || !/^(checkbox|radio|tab)$/.test(control.role ?? '')) return
  event.preventDefault()
  if (!event.repeat) control.click()
})

// The app's own steps back, as from a share's address, are not the user's and leave a sheet open.
window.navigation?.addEventListener('navigate', event => {
  const dismiss = dismissers.at(-1)
  if (!dismiss || !event.userInitiated || event.navigationType !== 'traverse') return
  event.preventDefault()
  dismiss()
})

export const useDismissKey: typeof phone.useDismissKey = (enabled, onDismiss) => {
  const dismiss = useEffectEvent(onDismiss)
  useEffect(() => {
    if (!enabled) return
    const dismisser = (): void => dismiss()
    dismissers.push(dismisser)
    return () => void dismissers.splice(dismissers.indexOf(dismisser), 1)
  }, [enabled])
}

const STOPS = ':is(button, input, textarea, [tabindex="0"]):not(:disabled, [tabindex="-1"])'

function keepTabInside(panel: HTMLElement, event: KeyboardEvent): void {
  if (event.key !== 'Tab') return
  const stops = [...panel.querySelectorAll<HTMLElement>(STOPS)]
  const [edge, next] = event.shiftKey ? [stops[0], stops.at(-1)] : [stops.at(-1), stops[0]]
  if (document.activeElement !== edge && stops.includes(document.activeElement as HTMLElement))
    return
  event.preventDefault()
  next?.focus()
}

/** Tapping a chip would otherwise take the cursor, and with it a phone's keyboard, from the field. */
function keepCursor(event: MouseEvent): void {
  if (!(event.target as Element).matches('input, textarea')) event.preventDefault()
}

export const useSheetFocus: typeof phone.useSheetFocus = (panelRef, onTop) => {
  const [opener] = useState(() => document.activeElement as HTMLElement | null)
  const [focusVisible] = useState(() => opener?.matches(':focus-visible'))
  useEffect(
    () => () => {
      // Unless a field or another sheet has taken it meanwhile.
      if (document.activeElement === document.body)
        opener?.focus({ preventScroll: true, focusVisible })
    },
    [opener, focusVisible]
  )
  useEffect(() => {
    const panel = panelRef.current as unknown as HTMLElement
    if (!onTop) return
    if (!panel.contains(document.activeElement)) panel.focus({ preventScroll: true })
    const listening = new AbortController()
    const options = { signal: listening.signal, capture: true }
    document.addEventListener('keydown', event => keepTabInside(panel, event), options)
    document.addEventListener('mousedown', keepCursor, options)
    return () => listening.abort()
  }, [panelRef, onTop])
}
