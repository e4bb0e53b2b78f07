import { expect, test, type App } from './support/app'
import { installRecognizer } from './support/recognizer'

const say = (app: App, text: string) =>
  app.page.evaluate(words => window.recognizer.say(words), text)
const isListening = (app: App) => app.page.evaluate(() => window.recognizer?.listening ?? false)

async function listen(app: App, typed = '') {
  await app.page.addInitScript(installRecognizer)
  await app.open('/inbox')
  await app.tap('Quick Capture')
  await app.paste(typed)
  await app.tap('Voice')
  await expect(app.text(/^Listening/)).toBeVisible()
}

async function holdAndSay(app: App, words: string) {
  await app.page.addInitScript(installRecognizer)
  await app.open('/inbox', { boards: ['School', 'Shopping'] })
  await expect(app.button('Quick Capture')).toBeVisible()
  // Holding listens only once the app has asked the browser about voice, a few frames after launch.
  await app.page.waitForTimeout(500)
  await app.longPress(app.button('Quick Capture'))
  await expect(app.text(/^Listening/)).toBeVisible()
  await say(app, words)
}

const PLUMBER = 'Remind me to ring the plumber tomorrow at eight'

test('a spoken reminder takes hold, Stop and Save', async ({ app }) => {
  await holdAndSay(app, PLUMBER)
  await app.tap('Stop')
  await expect(app.button('Reminder Thu 08:00, change')).toBeVisible()
  await expect(app.button('Remind me Thu 20:00')).toBeVisible()
  await app.tap('Save')
  expect(app.taps).toBe(2)
  expect(await app.stored()).toMatchObject([{ title: 'Ring the plumber', source: 'voice' }])
  expect(await app.stored('reminder')).toMatchObject([{ fireAt: '2027-01-07T08:00:00.000Z' }])
})

test('one tap returns to the exact words, with no reminder', async ({ app }) => {
  await holdAndSay(app, PLUMBER)
  await app.tap('Stop')
  await app.tap('Use exact words')
  await app.tap('Save')
  expect(await app.stored()).toMatchObject([{ title: PLUMBER }])
  expect(await app.stored('reminder')).toEqual([])
})

test('things are added to a Board as rows, and voice goes on from the review', async ({ app }) => {
  await holdAndSay(app, 'Add milk, eggs and bread to Shopping')
  await app.tap('Stop')
  await expect.poll(app.reviewTexts).toEqual(['milk', 'eggs', 'bread'])
  await app.tap('Voice')
  await expect(app.text('milk eggs bread')).toBeVisible()
  await say(app, 'butter')
  await app.tap('Stop')
  await app.tap('Save 4 items')
  const shopping = (await app.stored('board')).find(({ name }) => name === 'Shopping')
  expect(await app.stored()).toMatchObject(
    ['milk', 'eggs', 'bread', 'butter'].map(title => ({ title, boardId: shopping.id }))
  )
})

test('a list said in one breath is offered as a split', async ({ app }) => {
  await holdAndSay(app, 'cat food bin bags and coffee')
  await app.tap('Stop')
  await app.tap('Split into 3')
  await expect.poll(app.reviewTexts).toEqual(['cat food', 'bin bags', 'coffee'])
})

test('Stop waits for the end of the sentence', async ({ app, page }) => {
  await listen(app)
  await say(app, 'pick up Sam at')
  await page.evaluate(() => (window.recognizer.lastWords = 'pick up Sam at the pool'))
  await app.tap('Stop')
  await expect(app.field('Title')).toHaveValue('pick up Sam at the pool')
})

test('a recognizer that throws at the start gives a message, and the next try works', async ({
  app,
  page,
}) => {
  await listen(app)
  await app.tap('Stop')
  await page.evaluate(() => {
    const { prototype } = window.SpeechRecognition
    const { start } = prototype
    prototype.start = () => {
      prototype.start = start
      throw new DOMException('Already started', 'InvalidStateError')
    }
  })
  await app.tap('Voice')
  await expect(page.getByRole('alert')).toHaveText(/^Voice isn’t working/)
  await app.tap('Voice')
  await say(app, 'stamps')
  await app.tap('Stop')
  await expect(app.field('Title')).toHaveValue('stamps')
  await expect(page.getByRole('alert')).toHaveCount(0)
})

test('Stop adds the transcript to what was typed, and releases the microphone', async ({
  app,
  page,
}) => {
  await listen(app, 'Ask Jo')
  await expect(app.text('Ask Jo')).toBeVisible()
  await say(app, 'a bout fish')
  await say(app, 'about fish and chips')
  await expect(page.getByRole('log')).toHaveText('about fish and chips')
  await app.tap('Stop')
  await expect(app.field('Title')).toHaveValue('Ask Jo about fish and chips')
  expect(await isListening(app)).toBe(false)

  await app.tap('Voice')
  await say(app, 'tomorrow at five')
  await app.tap('Stop')
  await app.tap('Remind me Thu 17:00')
  await app.tap('Save')
  expect(await app.stored()).toMatchObject([
    { title: 'Ask Jo about fish and chips tomorrow at five', source: 'voice' },
  ])
})

test('phrases with a pause between them are offered as a list', async ({ app, page }) => {
  await listen(app)
  await say(app, 'buy stamps')
  await page.clock.fastForward(3000)
  await say(app, 'call')
  await say(app, 'call the vet')
  await app.tap('Stop')
  await app.tap('Save 2 items')
  await expect.poll(app.titles).toEqual(['buy stamps', 'call the vet'])
})

test('words survive a dismissed sheet, a crash and backgrounding', async ({ app, page }) => {
  await listen(app)
  await say(app, 'collect')
  await page.keyboard.press('Escape')
  expect(await isListening(app)).toBe(false)

  await app.longPress(app.button('Quick Capture'))
  await expect(app.text(/^Listening/)).toBeVisible()
  await say(app, 'the parcel')
  await page.reload()
  await app.tap('Quick Capture')
  await app.tap('Voice')
  await say(app, 'from next door')
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' })
    document.dispatchEvent(new Event('visibilitychange'))
  })
  await expect(app.field('Title')).toHaveValue('collect the parcel from next door')
  expect(await isListening(app)).toBe(false)
})

for (const [error, message] of [
  ['not-allowed', /^Microphone or speech access is off/],
  ['service-not-allowed', /^Dictation is switched off/],
  ['network', /^Voice needs a connection/],
  [null, /^Nothing was heard/],
] as const) {
  test(`${error ?? 'silence'} gets its own message, and typing goes on`, async ({ app, page }) => {
    await listen(app)
    if (error) await page.evaluate(name => window.recognizer.fail(name), error)
    else await page.clock.fastForward(15_000)
    await expect(page.getByRole('alert')).toHaveText(message)
    await page.keyboard.type('Stamps')
    await expect(app.field('Title')).toHaveValue('Stamps')
  })
}

test('Voice is hidden in a browser without a recognizer', async ({ app, page }) => {
  await page.addInitScript(() => {
    delete window.SpeechRecognition
    delete window.webkitSpeechRecognition
  })
  await app.open()
  await app.tap('Quick Capture')
  await app.paste('Friday 8am')
  await expect(app.button(/^Remind me/)).toBeVisible()
  await expect(app.button('Voice')).toHaveCount(0)
})
