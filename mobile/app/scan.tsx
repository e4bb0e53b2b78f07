import { ScanLoader } from '@/components/scan/ScanLoader'
import type { ReactNode } from 'react'

export default function ScanRoute(): ReactNode {
  return <ScanLoader />
}
