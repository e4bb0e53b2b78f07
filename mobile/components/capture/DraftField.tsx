import { LIMITS } from '@thoughts/core/model/limits'
import type { ComponentProps, ReactNode } from 'react'
import { Field } from '../ui/Field'

/** A field that grows. A huge paste is cut just past the limit, and so refused without delay. */
export function DraftField(props: ComponentProps<typeof Field>): ReactNode {
  return <Field multiline scrollEnabled={false} maxLength={LIMITS.input + 1} {...props} />
}
