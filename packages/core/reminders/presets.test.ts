import { reminderPresets } from './presets'

const presetsAt = (time: string) =>
  Object.fromEntries(reminderPresets(Date.parse(time)).map(({ name, fireAt }) => [name, fireAt]))

test('the four presets on a Wednesday morning', () => {
  expect(presetsAt('2027-01-06T10:00:30Z')).toEqual({
    laterToday: '2027-01-06T13:00:00.000Z',
    thisEvening: '2027-01-06T18:00:00.000Z',
    tomorrow: '2027-01-07T09:00:00.000Z',
    nextWeekend: '2027-01-09T09:00:00.000Z',
  })
})

test('this evening is not offered from 18:00', () => {
  expect(presetsAt('2027-01-06T17:59:00Z')).toHaveProperty('thisEvening')
  expect(presetsAt('2027-01-06T18:00:00Z')).not.toHaveProperty('thisEvening')
})

test('on the Saturday before the clocks change, 09:00 is still 09:00 and the weekend is a week on', () => {
  expect(presetsAt('2027-03-27T20:00:00Z')).toMatchObject({
    tomorrow: '2027-03-28T08:00:00.000Z',
    nextWeekend: '2027-04-03T08:00:00.000Z',
  })
})
