import { explain } from '@/lib/explain'
import { t } from '@/lib/i18n'
import { getDraft, TYPED_DRAFT } from '@/stores/drafts'
import { readPage } from '@/stores/scan'
import { ScanProblem } from '@thoughts/core/ports/textRecognizer'
import { useEffect, useRef, useState } from 'react'

export interface Scanner {
  stage: 'loading' | 'reading' | null
  problem: string | null
  /** `getPhoto` resolves to null if the user backs out. */
  scan(getPhoto: () => Promise<string | null>): Promise<void>
  cancel(): void
}

function describe(error: unknown): string | null {
  if (!(error instanceof ScanProblem)) return explain(error)
  return error.reason === 'cancelled' ? null : t(`scan.${error.reason}`)
}

export function useScanner(retake: boolean, onRead: () => void): Scanner {
  const [stage, setStage] = useState<Scanner['stage']>(null)
  const [problem, setProblem] = useState<string | null>(null)
  const running = useRef<AbortController | null>(null)
  useEffect(() => () => running.current?.abort(), [])

  const cancel = (): void => {
    running.current?.abort()
    setStage(null)
  }
  const read = async (uri: string | null): Promise<void> => {
    if (uri === null) return
    running.current?.abort()
    const { signal } = (running.current = new AbortController())
    const boardId = getDraft(TYPED_DRAFT)?.boardId ?? null
    const onStage = (next: Scanner['stage']): void => void (signal.aborted || setStage(next))
    onStage('reading')
    const found = await readPage(uri, { retake, boardId, signal, onStage }).finally(() =>
      onStage(null)
    )
    if (found) onRead()
    else setProblem(t('scan.noText'))
  }

  return {
    stage,
    problem,
    cancel,
    scan(getPhoto) {
      setProblem(null)
      return getPhoto()
        .then(read)
        .catch(error => setProblem(describe(error)))
    },
  }
}
