import { goBack, useAddressParams } from '@/hooks/navigation'
import { afterPaint } from '@/lib/afterPaint'
import { useEffect, useEffectEvent, type ReactNode } from 'react'
import { Screen } from '../ui/Screen'

interface Props {
  receive(params: ReturnType<typeof useAddressParams>): void
}

/** An address that hands its text to a sheet and then leaves, so that a reload can't repeat it. */
export function FromAddress({ receive }: Props): ReactNode {
  const params = useAddressParams()
  const handOver = useEffectEvent(() => {
    receive(params)
    goBack()
  })
  // By then the navigator is ready, also at a cold start.
  useEffect(() => afterPaint(() => handOver()), [])
  return <Screen />
}
