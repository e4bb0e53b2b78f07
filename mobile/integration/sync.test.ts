import { newPhone, type Phone } from '../testing/phone'
import { isAndroid } from '../testing/platform'
import { titles } from '../testing/steps'

const syncTime = (phone: Phone) => phone.after(() => jest.advanceTimersByTimeAsync(10_000))

test('Settings says why sync is unavailable, and on iOS it can be switched off', async () => {
  const phone = newPhone()
  phone.cloud.setSignedIn(false)
  await phone.launch('thoughts://settings')
  await phone.capture('Milk')
  await syncTime(phone)
  expect([phone.stored().length, phone.cloud.values.size]).toEqual([1, 0])
  expect(phone.screen.getByText('Unavailable')).toBeOnTheScreen()
  const reason = isAndroid ? /^iCloud sync is for iPhone/ : /^Sign in to iCloud/
  expect(phone.screen.getByText(reason)).toBeOnTheScreen()
  if (isAndroid) return

  await phone.fire(phone.screen.getByRole('switch'), 'valueChange', false)
  expect(phone.screen.getByText('Off')).toBeOnTheScreen()
})

if (!isAndroid) {
  test('what was saved offline reaches a second iPhone once the first is connected', async () => {
    const first = newPhone()
    first.cloud.setOnline(false)
    await first.launch('thoughts://settings')
    await first.capture('Milk')
    await syncTime(first)
    expect(first.screen.getByText(/^You’re offline/)).toBeOnTheScreen()
    expect(first.cloud.values.size).toBe(0)
    first.cloud.setOnline(true)
    await syncTime(first)
    expect(first.screen.getByText(/^Last synced/)).toBeOnTheScreen()

    const second = newPhone(first.cloud.values)
    await second.launch('thoughts://inbox')
    await syncTime(second)
    expect(titles(second, 'thought-row')).toEqual(['Milk'])
  })
}
