import { atOnce } from '../model/steps'
import { DAY, iso } from '../model/time'
import { deleteThoughts, markDone, reopen } from '../organize/thoughtActions'
import { testDevice, TEST_NOW } from '../testing/device'
import { putBack } from './deleted'
import { historySteps, updateHistory } from './history'

function tidiedDevice() {
  const device = testDevice()
  const remindAt = iso(TEST_NOW + 90 * DAY)
  const [open, finished, deleted] = ['Open', 'Finished', 'Deleted'].map(
    title => device.capture(title, { remindAt }).id
  )
  markDone(device, [finished])
  deleteThoughts(device, [deleted])
  atOnce(device.repository.tidy())
  return { device, open, finished, deleted }
}

test('a launch reads nothing that is finished or deleted, yet knows how many are finished', () => {
  const { device } = tidiedDevice()
  const section = jest.spyOn(device.store, 'section')
  device.restart()
  const { thoughts, reminders, finishedCounts } = device.catalog()
  expect([thoughts.length, reminders.size, finishedCounts.get(null)]).toEqual([1, 1, 1])
  expect(section).not.toHaveBeenCalled()
  expect([...device.store.values.values()].join()).not.toMatch(/Finished|Deleted/)
})

test('Reopen and Put back bring a thought out of history with its reminder', () => {
  const { device, finished, deleted } = tidiedDevice()
  device.restart()
  reopen(device, [finished])
  putBack(device, [deleted])
  device.restart()
  const { thoughts, reminders, finishedCounts } = device.catalog()
  expect([thoughts.length, reminders.size, finishedCounts.size]).toEqual([3, 3, 0])
})

test('history takes in writes made while it is read, and after', () => {
  const { device, open, finished, deleted } = tidiedDevice()
  device.restart()
  const { repository } = device
  const steps = historySteps(repository)
  steps.next()
  device.time += DAY
  markDone(device, [open])
  let history = atOnce(steps)
  const ids = () => [history.finished, history.deleted].map(list => list.map(({ id }) => id))
  expect(ids()).toEqual([[open, finished], [deleted]])

  repository.subscribe(changes => (history = updateHistory(history, changes, repository)))
  deleteThoughts(device, [finished])
  putBack(device, [deleted])
  expect(ids()).toEqual([[open], [finished]])
})
