/** Text limits count UTF-16 code units, as `String.length` does. */
export const LIMITS = {
  title: 200,
  note: 5000,
  boardName: 40,
  listRows: 500,
  input: 100_000,
} as const
