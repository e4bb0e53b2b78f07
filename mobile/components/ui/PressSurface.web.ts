import { Pressable } from 'react-native'
import type * as phone from './PressSurface'

export const PressSurface: typeof phone.PressSurface = Pressable
