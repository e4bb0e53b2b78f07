import { faultsIn } from '../testing/simulation/faults'
import { playHistory } from '../testing/simulation/history'

const HISTORIES = Number(process.env.SYNC_HISTORIES ?? 300)
const FIRST_SEED = Number(process.env.SYNC_SEED ?? 1)
const GROUP = 50

const groups = Array.from({ length: Math.ceil(HISTORIES / GROUP) }, (_, index) => [
  FIRST_SEED + index * GROUP,
  FIRST_SEED + Math.min((index + 1) * GROUP, HISTORIES) - 1,
])

test.each(groups)('histories %i to %i keep every promise of sync', async (first, last) => {
  const broken = []
  for (let seed = first; seed <= last; seed++) {
    const faults = await playHistory(seed).then(faultsIn, error => [String(error)])
    if (faults.length > 0) broken.push(`seed ${seed}: ${faults.join('; ')}`)
  }
  expect(broken).toEqual([])
})
