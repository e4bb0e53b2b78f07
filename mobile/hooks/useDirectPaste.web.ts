import { LIMITS } from '@thoughts/core/model/limits'
import { useEffect } from 'react'
import type * as phone from './useDirectPaste'

function handOver(event: InputEvent): void {
  const { target: field, data } = event
  if (!(field instanceof HTMLTextAreaElement) || !data || !event.cancelable) return
  // Where Return makes no new line, several lines become rows or a note.
  const wontStay = data.length > LIMITS.input || (field.enterKeyHint && data.includes('\n'))
  if (!wontStay) return
  event.preventDefault()
  field.setRangeText(data, field.selectionStart, field.selectionEnd, 'end')
  field.dispatchEvent(new Event('input', { bubbles: true }))
}

/** A paste that won't stay in its field skips the browser's layout, which can take seconds. */
export const useDirectPaste: typeof phone.useDirectPaste = () => {
  useEffect(() => {
    const listener = (event: InputEvent): void => handOver(event)
    document.addEventListener('beforeinput', listener)
    return () => document.removeEventListener('beforeinput', listener)
  }, [])
}
