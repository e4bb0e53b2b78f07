import { describeScanProblem } from '@/lib/scan/scanProblems'
import type { RecognizeOptions } from '@thoughts/core/ports/textRecognizer'
import { useEffect, useRef, useState } from 'react'

export type ScanStage = 'loading' | 'reading'

export interface Scanner {
  stage: ScanStage | null
  problem: string | null
  /** `read` resolves to what should be said about its result, if anything. */
  run(read: (options: RecognizeOptions) => Promise<string | void>): Promise<void>
  cancel(): void
}

/** One reading at a time, which stops when its screen goes. */
export function useScanner(): Scanner {
  const [stage, setStage] = useState<Scanner['stage']>(null)
  const [problem, setProblem] = useState<string | null>(null)
  const running = useRef<AbortController | null>(null)
  useEffect(() => () => running.current?.abort(), [])

  return {
    stage,
    problem,
    cancel() {
      running.current?.abort()
      setStage(null)
    },
    async run(read) {
      running.current?.abort()
      const { signal } = (running.current = new AbortController())
      const onStage = (next: ScanStage): void => void (signal.aborted || setStage(next))
      setProblem(null)
      const said = await read({ signal, onStage }).catch(describeScanProblem)
      if (signal.aborted) return
      setStage(null)
      setProblem(said ?? null)
    },
  }
}
