export type RefusalReason =
  | 'storageFull'
  | 'storageBlocked'
  | 'recordUnreadable'
  | 'titleEmpty'
  | 'noteTooLong'
  | 'rowTooLong'
  | 'inputTooLong'
  | 'tooManyRows'
  | 'boardNameEmpty'
  | 'boardNameTooLong'
  | 'timePassed'

/** A failure the user can act on. It carries a reason and a number, never the user's text. */
export class Refusal extends Error {
  constructor(
    readonly reason: RefusalReason,
    readonly count = 0
  ) {
    super(reason)
    this.name = 'Refusal'
  }
}
