import { useState } from 'react'

/** Keeps showing something that has just gone, while its sheet or screen slides away. */
export function useLastDefined<T>(value: T | undefined): T | undefined {
  const [last, setLast] = useState(value)
  if (value !== undefined && value !== last) setLast(value)
  return value ?? last
}
