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

test('Stop adds the transcript to what was typed, and releases the microphone', async ({
  app,
  page,
}) => {
  await listen(app, 'Ask Jo')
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
