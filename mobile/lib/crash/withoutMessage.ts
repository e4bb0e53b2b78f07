const CLASS_NAME = /^[A-Za-z]{1,40}$/
const FRAME = /^ {4}at .*(:\d+:\d+\)?|\(native\))$/

/** An error's kind and where it was thrown. Its message and cause can hold a thought's text. */
export function withoutMessage(thrown: unknown): Error {
  if (!(thrown instanceof Error)) return new Error('NotAnError')
  const name = CLASS_NAME.test(thrown.name) ? thrown.name : 'Error'
  // A stack starts with the message, which can run over several lines and look like anything.
  const frames = String(thrown.stack)
    .split('\n')
    .filter(line => FRAME.test(line) && !String(thrown.message).includes(line))
  return Object.assign(new Error(name), { name, stack: [name, ...frames].join('\n') })
}

/** What React Native hands to the native side, which on a fatal error crashes with it as reason. */
export interface ExceptionData {
  id: number
  isFatal: boolean
  name: string | null
  message: string
  originalMessage: string | null
  componentStack: string | null
  stack: { methodName: string }[]
}

export function withoutMessageData(data: ExceptionData): ExceptionData {
  const { id, isFatal } = data
  const name = data.name !== null && CLASS_NAME.test(data.name) ? data.name : 'Error'
  const message = data.originalMessage ?? data.message
  const stack = data.stack.filter(({ methodName }) => !message.includes(`at ${methodName} (`))
  return { id, isFatal, name, message: name, originalMessage: null, componentStack: null, stack }
}
