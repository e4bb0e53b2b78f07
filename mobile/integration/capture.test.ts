import { HOUR } from '@thoughts/core/model/time'
import { newPhone, phoneWith } from '../testing/phone'
import { isAndroid } from '../testing/platform'
import { shownNotifications } from '../testing/steps'

test('each first field asks for the keyboard itself', async () => {
  const phone = await phoneWith('One')
  await phone.tap('Quick Capture')
  expect(phone.field()).toHaveProp('autoFocus', true)
  await phone.tap('Close')
  await phone.openTab('Boards')
  await phone.tap('New Board')
  expect(phone.field('Name')).toHaveProp('autoFocus', true)
  await phone.tap('Close')
  await phone.openTab('Inbox')
  await phone.tap('Search')
  expect(phone.screen.getByDisplayValue('')).toHaveProp('autoFocus', true)
})

test('Return saves and stays open; an offered time rings, and its notification opens the thought', async () => {
  const phone = await phoneWith()
  await phone.tap('Quick Capture')
  await phone.type('Call the vet in 2 hours')
  await phone.tap(/^Remind me/)
  await phone.fire(phone.field(), 'submitEditing')
  expect(phone.field()).toHaveDisplayValue('')
  expect(phone.notifications.timesAsked).toBe(1)

  await phone.sleep(2 * HOUR)
  await phone.after(() => phone.notifications.tap(shownNotifications(phone)[0]))
  expect(phone.field()).toHaveDisplayValue('Call the vet in 2 hours')
  expect(phone.screen.getByRole('button', { name: 'Not now' })).toBeOnTheScreen()
})

test('the back button closes each sheet before it leaves a screen, and the draft outlasts a kill', async () => {
  const phone = newPhone()
  await phone.launch('thoughts://inbox')
  await phone.tap('Quick Capture')
  await phone.type('Ask about swim ki')
  await phone.tap('Add reminder')
  for (const text of ['Next weekend', 'Save']) {
    expect(phone.screen.getByText(text)).toBeOnTheScreen()
    await (isAndroid ? phone.pressBack() : phone.tap('Close'))
    expect(phone.screen.queryByText(text)).toBeNull()
  }
  expect(phone.screen.getByText('Inbox is clear.')).toBeOnTheScreen()
  await phone.tap('Quick Capture')
  expect(phone.field()).toHaveDisplayValue('Ask about swim ki')

  await phone.type('Ask about swim kit')
  await phone.launch()
  await phone.tap('Quick Capture')
  expect(phone.field()).toHaveDisplayValue('Ask about swim kit')
})

test('the capture address brings its whole text, and saves nothing', async () => {
  const text = 'Fish & chips #2, 100% + peas'
  const phone = newPhone()
  await phone.launch(`thoughts://capture?text=${encodeURIComponent(text)}`)
  expect(phone.field()).toHaveDisplayValue(text)
  expect(phone.stored()).toEqual([])
})

test('a refused camera leads to the settings, and a refused microphone leaves typing', async () => {
  const phone = await phoneWith()
  phone.notifications.refused = [/CAMERA|MICROPHONE|RECORD_AUDIO/]
  await phone.tap('Quick Capture')
  await phone.tap('Scan list')
  expect(phone.screen.getByText('Camera access is off')).toBeOnTheScreen()
  await phone.tap('Open Settings')
  expect(phone.opened).toEqual(['settings'])
  await phone.leave()
  phone.notifications.refused = [/MICROPHONE|RECORD_AUDIO/]
  await phone.comeBack()
  expect(phone.screen.getByRole('button', { name: 'Take photo' })).toBeEnabled()

  await phone.launch()
  await phone.tap('Quick Capture')
  await phone.tap('Voice')
  expect(phone.screen.getByText(/^Microphone or speech access is off/)).toBeOnTheScreen()
  expect(phone.recognizer.start).not.toHaveBeenCalled()
  await phone.type('Ring the plumber')
  await phone.tap('Save')
  expect(phone.stored()).toMatchObject([{ title: 'Ring the plumber' }])
})

test('a spoken reminder keeps the words that arrive after Stop, and is scheduled', async () => {
  const phone = await phoneWith()
  const hear = (transcript: string, isFinal: boolean) =>
    phone.recognizer.emit('result', { isFinal, results: [{ transcript, confidence: 0 }] })
  await phone.tap('Quick Capture')
  await phone.tap('Voice')
  await phone.after(() => phone.recognizer.emit('start', null))
  await phone.after(() => hear('Remind me to ring the plumber', false))
  await phone.tap('Stop')
  await phone.after(() => {
    hear('Remind me to ring the plumber tomorrow at 8 am', true)
    phone.recognizer.emit('end', null)
  })
  await phone.tap('Save')
  expect(phone.stored()).toMatchObject([
    { title: expect.stringMatching(/^Ring the plumber/), source: 'voice' },
  ])
  expect([...phone.notifications.listed.values()]).toMatchObject([
    { trigger: { timestamp: Date.parse('2027-01-07T08:00Z') } },
  ])
})
