import type { SpeechProblem } from '@thoughts/core/ports/speech'

// The phones' library borrows the browser's error codes and adds a few.
const PROBLEMS: Record<string, SpeechProblem> = {
  'not-allowed': 'denied',
  'service-not-allowed': 'dictationOff',
  'language-not-supported': 'language',
  'no-speech': 'silence',
  'speech-timeout': 'silence',
  network: 'network',
  aborted: 'interrupted',
  interrupted: 'interrupted',
  busy: 'interrupted',
}

export function speechProblem(code: string): SpeechProblem {
  return PROBLEMS[code] ?? 'failed'
}
