import { DAY, HOUR, iso } from '../model/time'
import { testDevice, TEST_NOW } from '../testing/device'
import { EMPTY_SLOTS, markShown, refillSlots } from './slots'

/** The titles shown from thoughts that are given oldest first. */
function shownFrom(thoughts: Record<string, object>) {
  const device = testDevice()
  device.time -= 30 * DAY
  for (const [title, { remindAt = null, ...fields }] of Object.entries(thoughts)) {
    device.repository.putVerbatim('thought', { ...device.capture(title, { remindAt }), ...fields })
  }
  return refillSlots(EMPTY_SLOTS, device.catalog(), TEST_NOW).cards.map(card => card?.title)
}
const inHours = (hours: number) => iso(TEST_NOW + hours * HOUR)

test('a reminder due within a day comes first, then the longest unseen, then the oldest', () => {
  expect(
    shownFrom({
      seenToday: { lastSurfacedAt: inHours(-1) },
      seenLastWeek: { lastSurfacedAt: inHours(-170) },
      never: {},
      due: { remindAt: inHours(24), lastSurfacedAt: inHours(-1) },
    })
  ).toEqual(['due', 'never', 'seenLastWeek'])
})

test('a reminder that has just rung comes first too, and one over a day away does not', () => {
  expect(
    shownFrom({ a: {}, b: {}, rung: { remindAt: inHours(0) }, far: { remindAt: inHours(24.1) } })
  ).toEqual(['rung', 'a', 'b'])
})

test('done, deleted and snoozed thoughts are left out', () => {
  expect(
    shownFrom({
      done: { status: 'done' },
      deleted: { deletedAt: inHours(-1) },
      snoozed: { snoozeUntil: inHours(1) },
      back: { snoozeUntil: inHours(0) },
    })
  ).toEqual(['back', undefined, undefined])
})

test('times written under a wrong clock hide nothing', () => {
  expect(
    shownFrom({
      seen: { lastSurfacedAt: inHours(-1) },
      seenInFuture: { lastSurfacedAt: inHours(500) },
      snoozedForAYear: { snoozeUntil: inHours(8760) },
    })
  ).toEqual(['seenInFuture', 'snoozedForAYear', 'seen'])
})

test('showing a card is no edit', () => {
  const device = testDevice()
  const thought = device.capture('Soup')
  device.time += HOUR
  markShown(device, [thought.id])
  expect(device.repository.get('thought', thought.id)).toEqual({
    ...thought,
    lastSurfacedAt: inHours(1),
  })
})
