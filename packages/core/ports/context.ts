import type { LocalRepository } from './repository'

/** Milliseconds since the epoch. */
export type Clock = () => number

/** A fresh UUID v4. */
export type NewId = () => string

/** What every action is handed, so that tests choose the time and the ids. */
export interface Context {
  repository: LocalRepository
  now: Clock
  newId: NewId
}
