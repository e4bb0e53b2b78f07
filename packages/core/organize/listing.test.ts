import { DAY } from '../model/time'
import { testDevice } from '../testing/device'
import { beforeTicking, groupThoughts, listEntries, shownThoughts } from './listing'
import { NEW_SESSION, sortProgress, sortReducer } from './sorting'
import { bringBack, markDone, snooze } from './thoughtActions'

const OPEN = { later: true, done: true }
const titlesOf = entries => entries.map(entry => entry.title ?? entry.type)

function household() {
  const device = testDevice()
  const [stamps, rice, limes, milk] = ['Stamps', 'Rice', 'Limes', 'Milk'].map(title => {
    device.time += DAY
    return device.capture(title)
  })
  snooze(device, [rice.id])
  const inbox = () => groupThoughts(device.catalog(), null, device.time)
  return { device, inbox, stamps, rice: device.repository.get('thought', rice.id), limes, milk }
}

test('ticked thoughts keep their rows, days and sections', () => {
  const { device, inbox, rice, limes } = household()
  const before = listEntries(inbox(), OPEN, 100)
  markDone(device, [limes.id, rice.id])
  expect(listEntries(beforeTicking(inbox(), [limes, rice], device.time), OPEN, 100)).toEqual(before)
})

test('a Board’s list has no days', () => {
  const entries = listEntries(household().inbox(), OPEN, 100, { byDay: false })
  expect(titlesOf(entries)).toEqual(['Milk', 'Limes', 'Stamps', 'section', 'Rice'])
})

test('only thoughts in open sections can be selected', () => {
  const { device, inbox, stamps } = household()
  markDone(device, [stamps.id])
  const shown = open => titlesOf(shownThoughts(inbox(), open, [stamps]))
  expect(shown(OPEN)).toEqual(['Milk', 'Limes', 'Rice', 'Stamps'])
  expect(shown({ later: false, done: false })).toEqual(['Milk', 'Limes'])
})

test('Not now leaves done thoughts alone, so that its Undo counts only the others', () => {
  const { device, stamps, limes, milk } = household()
  markDone(device, [stamps.id, limes.id])
  expect(snooze(device, [stamps.id, limes.id, milk.id])).toMatchObject([{ id: milk.id }])
})

test('Bring back now ends the wait and keeps the count', () => {
  const { device, inbox, rice, milk } = household()
  expect(bringBack(device, [rice.id, milk.id])).toHaveLength(1)
  expect(inbox().current).toMatchObject([{}, {}, { title: 'Rice', notNowCount: 1 }, {}])
})

test('Sort counts what became of each thought, and a skipped one only while it waits', () => {
  const { device, inbox, stamps, limes, milk } = household()
  let session = sortReducer(NEW_SESSION, { type: 'arrived', thoughts: inbox().current })
  for (const step of [
    { id: milk.id, outcome: 'notNow', undo: snooze(device, [milk.id]) },
    { id: limes.id, outcome: 'skip', undo: [] },
    { id: stamps.id, outcome: 'skip', undo: [] },
  ] as const) {
    session = sortReducer(session, { type: 'handled', step })
  }
  markDone(device, [stamps.id])
  expect(sortProgress(session, inbox().current)).toMatchObject({
    thought: undefined,
    outcomes: { move: 0, done: 0, notNow: 1, delete: 0, skip: 1 },
  })
})
