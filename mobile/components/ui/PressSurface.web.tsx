import type { KeyboardEvent } from 'react'
import { Pressable, type GestureResponderEvent } from 'react-native'
import type * as phone from './PressSurface'

/** react-native-web gives Space to buttons alone, but checkboxes, radios and tabs expect it too. */
export const PressSurface: typeof phone.PressSurface = props => {
  if (props.role === 'button') return <Pressable {...props} />
  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== ' ' || event.repeat) return
    event.preventDefault()
    props.onPress?.(event as unknown as GestureResponderEvent)
  }
  return <Pressable {...props} {...{ onKeyDown }} />
}
