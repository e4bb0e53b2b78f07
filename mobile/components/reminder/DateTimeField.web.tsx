import { radius, size, space, typeScale } from '@/constants/scales'
import dayjs from 'dayjs'
import { usePalette } from '../ui/theme'
import type * as phone from './DateTimeField'

export const DateTimeField: typeof phone.DateTimeField = ({ label, initial, onChange }) => {
  const palette = usePalette()
  return (
    <input
      type="datetime-local"
      aria-label={label}
      max="9999-12-31T23:59"
      defaultValue={dayjs(initial).format('YYYY-MM-DDTHH:mm')}
      onChange={({ target }) => onChange(target.value ? new Date(target.value) : null)}
      style={{
        flexGrow: 1,
        minWidth: 0,
        maxWidth: '100%',
        minHeight: size.target,
        boxSizing: 'border-box',
        paddingInline: space.md,
        border: 0,
        borderRadius: radius.md,
        background: palette.well,
        color: palette.text,
        fontFamily: 'system-ui, sans-serif',
        // Its width is fixed by its parts, so on a narrow screen it can grow only so far.
        fontSize: `min(${typeScale.detail.fontSize}, 6vw)`,
      }}
    />
  )
}
