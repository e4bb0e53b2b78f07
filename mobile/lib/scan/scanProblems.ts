import { explain } from '@/lib/explain'
import { t } from '@/lib/i18n'
import { ScanProblem } from '@thoughts/core/ports/textRecognizer'

export function describeScanProblem(error: unknown): string {
  if (!(error instanceof ScanProblem)) return explain(error)
  return t(`scan.${error.reason === 'cancelled' ? 'failed' : error.reason}`)
}

/** For `catch`: swaps a library's error, which can name the user's file, for a reason. */
export function failAs(reason: ScanProblem['reason']): (error: unknown) => never {
  return error => {
    throw error instanceof ScanProblem ? error : new ScanProblem(reason)
  }
}

/** Rejects as soon as the signal fires, without waiting for work that can't be interrupted. */
export function cancellable<T>(
  signal: AbortSignal | undefined,
  work: () => Promise<T>
): Promise<T> {
  return new Promise((resolve, reject) => {
    const cancel = (): void => reject(new ScanProblem('cancelled'))
    if (signal?.aborted) return cancel()
    signal?.addEventListener('abort', cancel)
    work()
      .catch(failAs('failed'))
      .then(resolve, reject)
      .finally(() => signal?.removeEventListener('abort', cancel))
  })
}
