import * as v from 'valibot'
import { noteExcess, requireWithinInputLimit } from '../capture/draft'
import { asLink } from '../capture/text/links'
import { fitTitle, joinLines } from '../capture/text/plainText'
import type { ThoughtText } from '../model/records'
import { UserError } from '../model/userError'
import type { Context } from '../ports/context'
import { revise } from './undo'

/** What the fields of an editor hold, which need not be a valid thought yet. */
export const editFieldsSchema = v.object({ title: v.string(), note: v.string(), link: v.string() })
export type EditFields = v.InferOutput<typeof editFieldsSchema>

export function fieldsOf({ title, note, link }: ThoughtText): EditFields {
  return { title, note, link: link ?? '' }
}

/** Nothing typed is dropped: a long title runs into the note, and so does a link that isn't one. */
export function textFromFields(fields: EditFields, earlierTitle: string): ThoughtText {
  Object.values(fields).forEach(requireWithinInputLimit)
  const link = asLink(fields.link)
  const { title, note } = fitTitle(fields.title, joinLines(fields.note, link ? '' : fields.link))
  return { title: title || earlierTitle, note, link }
}

export function editText(context: Context, id: string, text: ThoughtText): void {
  if (noteExcess(text) > 0) throw new UserError('noteTooLong', noteExcess(text))
  revise(context, 'thought', id, ({ title }) =>
    title === text.title ? text : { ...text, notNowCount: 0 }
  )
}
