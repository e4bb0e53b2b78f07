import { FromAddress } from '@/components/capture/FromAddress'
import { receiveText } from '@/stores/incoming'
import type { ReactNode } from 'react'

export default function CaptureRoute(): ReactNode {
  return <FromAddress receive={({ text = '' }) => receiveText(text)} />
}
