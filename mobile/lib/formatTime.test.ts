import { formatDate, formatReturnDay } from './formatTime'

jest.mock('expo-localization/build/ExpoLocalization', () => ({
  getLocales: () => [{ languageTag: 'en-GB' }],
  getCalendars: () => [{ uses24hourClock: true }],
}))

const WEDNESDAY = Date.parse('2027-01-06T10:00Z')

test.each([
  ['2027-01-06T21:30Z', 'at 21:30'],
  ['2027-01-07T00:10Z', 'tomorrow'],
  ['2027-01-09T09:00Z', 'Saturday'],
  ['2027-01-13T09:00Z', 'Wed 13 Jan'],
])('a thought that returns at %s is back %s', (time, text) => {
  expect(formatReturnDay(time, WEDNESDAY)).toBe(text)
})

test.each([
  ['2026-12-30T08:00Z', '30 Dec 2026'],
  ['2027-01-04T08:00Z', 'Mon'],
  ['2027-01-06T08:00Z', 'Today'],
  ['2027-01-12T08:00Z', 'Tue'],
])('%s is %s', (time, text) => {
  expect(formatDate(time, WEDNESDAY)).toBe(text)
})
