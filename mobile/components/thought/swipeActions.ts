import { t } from '@/lib/i18n'
import { runCommand } from '@/stores/thoughtCommands'
import Check from 'lucide-react-native/icons/check'
import Moon from 'lucide-react-native/icons/moon'
import type { SwipeAction } from '../ui/Swipeable'

export const DONE: SwipeAction = {
  label: t('thought.done'),
  glyph: Check,
  run: id => runCommand({ type: 'done' }, [id]),
}

export const NOT_NOW: SwipeAction = {
  label: t('thought.notNow'),
  glyph: Moon,
  run: id => runCommand({ type: 'notNow' }, [id]),
}
