import { picture } from '../testing/cameraSystem'
import { newPhone, phoneWith, type Phone } from '../testing/phone'

const image = (name: string, ...lines: string[]) => ({ name, content: picture(...lines) })
const pictures = (phone: Phone) => phone.files.list().filter(uri => /\.(png|jpg)$/.test(uri))
const reviewRows = (phone: Phone): string[] =>
  phone.screen.queryAllByLabelText(/^Item \d+$/).map(({ props }) => props.value)

test('a share starts the app, outlasts a kill before Save, and comes only once', async () => {
  const phone = newPhone()
  await phone.share({ text: 'Bring a named water bottle' })
  expect(phone.field()).toHaveDisplayValue('Bring a named water bottle')
  await phone.launch()
  await phone.tap('Save')
  await phone.leave()
  await phone.comeBack()
  expect(phone.screen.queryByLabelText('Title')).toBeNull()

  // The same words again, after the system has killed the app, are a new share.
  phone.kill()
  await phone.share({ text: 'Bring a named water bottle' })
  await phone.tap('Save')
  expect(phone.stored()).toMatchObject([{ source: 'shared' }, { source: 'shared' }])
})

test('a share opens over a half-typed thought and leaves it alone', async () => {
  const phone = await phoneWith()
  await phone.tap('Quick Capture')
  await phone.type('Ask about swim ki')
  await phone.share({ text: 'Lentil soup', page: { url: 'https://example.com/r/17' } })
  await phone.tap('Save')
  expect(phone.stored()).toMatchObject([
    { title: 'Lentil soup', link: 'https://example.com/r/17', source: 'shared' },
  ])
  expect(phone.field()).toHaveDisplayValue('Ask about swim ki')
})

test("an email's subject is its title, and an empty share says so", async () => {
  const phone = await phoneWith()
  await phone.share({ text: '' })
  expect(phone.screen.getByText('Nothing to save.')).toBeOnTheScreen()
  const text = 'Dear parents,\nThe coach leaves early.\nThanks'
  await phone.share({ title: 'Trip to the farm', text })
  await phone.tap('Save')
  expect(phone.stored()).toMatchObject([{ title: 'Trip to the farm', note: text }])
})

test('shared images start the app as pages of one review, outlast a kill, and leave no copy', async () => {
  const phone = newPhone()
  await phone.share({ files: [image('a b.png', 'milk', 'eggs'), image('b.png', 'soap', 'foil')] })
  await phone.after(() => {})
  expect(reviewRows(phone)).toEqual(['milk', 'eggs', 'soap', 'foil'])

  await phone.launch('thoughts://scan')
  await phone.tap('Save 4 items')
  expect(phone.stored().map(({ source }) => source)).toEqual(Array(4).fill('scan'))
  await phone.after(() => jest.advanceTimersByTimeAsync(10_000))
  expect(pictures(phone)).toEqual([])
})

test('an image shared during a review never replaces it, and its caption is kept', async () => {
  const phone = await phoneWith()
  await phone.share({ files: [image('image.png', 'milk', 'eggs')] })
  await phone.share({ text: 'From the class chat', files: [image('image.png', 'glue', 'card')] })
  expect(phone.field()).toHaveDisplayValue('From the class chat')
  await phone.tap('Save')
  expect(reviewRows(phone)).toEqual(['glue', 'card'])
  await phone.tap('Save 2 items')
  expect(reviewRows(phone)).toEqual(['milk', 'eggs'])
})
