import { gutter, size, space } from '@/constants/scales'

/** Where a row's words start, to the right of its circle. */
export const ROW_INDENT = gutter + size.check + space.md
export const ROW_PADDING = space.md + space.xs / 2
