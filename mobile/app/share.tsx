import { FromAddress } from '@/components/capture/FromAddress'
import { receiveShare } from '@/stores/incoming'
import type { ReactNode } from 'react'

export default function ShareRoute(): ReactNode {
  return <FromAddress receive={receiveShare} />
}
