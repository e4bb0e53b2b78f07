/** @deprecated Every `Screen` keeps clear of the keyboard. */
export function KeyboardSpace(): null {
  return null
}
