import { t } from '@/lib/i18n'
import { act } from '@/stores/thoughtCommands'
import Check from 'lucide-react-native/icons/check'
import Moon from 'lucide-react-native/icons/moon'
import type { SwipeAction } from '../ui/Swipeable'

export const DONE: SwipeAction = {
  label: t('thought.done'),
  glyph: Check,
  run: id => act({ type: 'done' }, [id]),
}

export const NOT_NOW: SwipeAction = {
  label: t('thought.notNow'),
  glyph: Moon,
  run: id => act({ type: 'notNow' }, [id]),
}
