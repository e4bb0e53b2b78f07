import * as v from 'valibot'
import type { KeyValueStore } from '../ports/keyValueStore'

/** A JSON value under one key; undefined if it is absent or not of the expected shape. */
export function readValue<S extends v.GenericSchema>(
  store: KeyValueStore,
  key: string,
  schema: S
): v.InferOutput<S> | undefined {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), store.get(key))
  return result.success ? result.output : undefined
}
