import { CLOUD_QUOTA } from '../testing/fakeCloud'
import { playYears } from '../testing/simulation/years'

// The short run has a sixteenth of the room, so that it fills as often as ten years do.
const TEN_YEARS = process.env.SYNC_YEARS !== undefined
const PACE = TEN_YEARS
  ? { days: 3650, open: 300, quota: CLOUD_QUOTA }
  : { days: 200, open: 40, quota: CLOUD_QUOTA / 16 }

test.each([
  ['finishes', 0.1],
  ['deletes', 1],
])(
  'a household that %s its thoughts never fills iCloud, and nothing comes back',
  async (_, deleted) => {
    const report = await playYears({ ...PACE, deleted })
    if (TEN_YEARS) console.log(report)
    expect(report.faults.slice(0, 10)).toEqual([])
    expect(report.most.devices).toBeLessThanOrEqual(4)
    expect(report.most.headerBytes).toBeLessThan(PACE.quota / 50)
  },
  TEN_YEARS ? 3_600_000 : 120_000
)
