import { LIMITS } from '@thoughts/core/model/limits'
import { UserError } from '@thoughts/core/model/userError'
import { crashLogger } from './crash/crashLogger'
import { t } from './i18n'

/** What to tell the user about a failure. One that no rule foresaw is also reported. */
export function explain(error: unknown): string {
  if (error instanceof UserError)
    return t(`userError.${error.reason}`, { ...LIMITS, count: error.count })
  crashLogger.record(error)
  return t('common.unexpected')
}

/** Runs a write; a failure goes to `onProblem` as a message, and the result is then undefined. */
export function attempt<T>(write: () => T, onProblem: (message: string) => void): T | undefined {
  try {
    return write()
  } catch (error) {
    onProblem(explain(error))
    return undefined
  }
}
