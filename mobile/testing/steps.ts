// What several tests do on the way to what they are about.
import type { Phone } from './phone'
import { isAndroid } from './platform'

const firstText = (phone: Phone, element): string =>
  [phone.within(element).getAllByText(/./)[0].props.children].flat().join('')

/** The titles on For you's cards, or on a list's rows. */
export const titles = (phone: Phone, testId: 'for-you-card' | 'thought-row'): string[] =>
  phone.screen.queryAllByTestId(testId).map(element => firstText(phone, element))

export async function newBoard(phone: Phone, name: string): Promise<void> {
  await phone.openTab('Boards')
  await phone.tap('New Board')
  await phone.type(name, 'Name')
  await phone.tap('Save')
}

/** With the system's own picker. */
async function setReminder(phone: Phone, time: number): Promise<void> {
  await phone.tap('Add reminder')
  phone.pickedTime = time
  if (isAndroid) await phone.tap(/^\d\d:\d\d$/)
  else {
    const nativeEvent = { timestamp: time, utcOffset: 0 }
    await phone.fire(phone.screen.UNSAFE_getByType('RNDateTimePicker'), 'change', { nativeEvent })
  }
  await phone.tap('Set reminder')
}

export async function captureWithReminder(phone: Phone, title: string, time: number) {
  await phone.tap('Quick Capture')
  await phone.type(title)
  await setReminder(phone, time)
  await phone.tap('Save')
}

export const shownNotifications = (phone: Phone) => [...phone.notifications.shown.values()]

/** The text of the file that the system's share sheet was given. */
export async function exportData(phone: Phone): Promise<string> {
  await phone.openTab('Settings')
  await phone.tap('Export data')
  return phone.files.read(phone.opened.at(-1)!)
}
