import { HOUR } from '@thoughts/core/model/time'
import { expect, test, type App } from './support/app'

const offers = (app: App) => app.sheet.getByRole('button', { name: /^Remind me/ })
const savedTimes = async (app: App) => (await app.stored('reminder')).map(({ fireAt }) => fireAt)

async function type(app: App, text: string) {
  await app.open('/inbox')
  await app.tap('Quick Capture')
  await app.paste(text)
}

test('two fair readings are two chips, the likelier first, and only a tap sets one', async ({
  app,
}) => {
  await type(app, 'School run tomorrow at 6:45')
  await expect(offers(app)).toHaveText(['Remind me Thu 06:45', 'Remind me Thu 18:45'])
  await app.tap('Remind me Thu 18:45')
  await expect(offers(app)).toHaveCount(0)
  await app.tap('Save')
  await app.sheetIsGone()
  await app.capture('Party Sat 11-1pm')
  expect(await savedTimes(app)).toEqual(['2027-01-07T18:45:00.000Z'])
})

test('what repeats is offered once, and says so', async ({ app }) => {
  await type(app, 'Bins every Tuesday 7pm')
  await expect(offers(app)).toHaveText(['Remind me Tue 19:00, once'])
})

test('a day with a time that can’t be read opens the picker on that day', async ({ app, page }) => {
  await type(app, 'Library Friday after school')
  await app.tap('Remind me Fri, pick a time')
  await expect(page.getByLabel('Date and time')).toHaveValue('2027-01-08T15:30')
  await expect(app.button(/^Tomorrow/)).toHaveCount(0)
  await page.getByLabel('Date and time').fill('2027-01-08T16:10')
  await app.tap('Set reminder')
  await app.tap('Save')
  expect(await savedTimes(app)).toEqual(['2027-01-08T16:10:00.000Z'])
})

test('after Friday is accepted, changing the word offers Thursday', async ({ app }) => {
  await type(app, 'Dentist Friday')
  await app.tap('Remind me Fri 09:00')
  await app.field('Title').fill('Dentist Friday with Sam')
  await expect(offers(app)).toHaveCount(0)
  await app.field('Title').fill('Dentist Thursday with Sam')
  await app.tap('Remind me Thu 09:00')
  await app.tap('Save')
  expect(await savedTimes(app)).toEqual(['2027-01-07T09:00:00.000Z'])
})

test('a draft’s reminder shows that it has passed, and leads to a new time', async ({
  app,
  page,
}) => {
  await type(app, 'Ring the surgery at 11am')
  await app.tap(offers(app))
  await page.clock.fastForward(2 * HOUR)
  await app.tap(/^Reminder .*11:00 has passed, change$/)
  await app.tap(/^This evening/)
  await app.tap('Save')
  expect(await savedTimes(app)).toEqual(['2027-01-06T18:00:00.000Z'])
})

for (const [locale, text] of [
  ['de-DE', 'Zahnarzt morgen um halb vier'],
  ['fr-FR', 'Dentiste demain à 15h30'],
  ['es-ES', 'Dentista mañana a las tres y media'],
]) {
  test.describe(`on a device in ${locale}`, () => {
    test.use({ locale })

    test('a time in its language is offered', async ({ app }) => {
      await type(app, text)
      await app.tap(offers(app))
      await app.tap('Save')
      expect(await savedTimes(app)).toEqual(['2027-01-07T15:30:00.000Z'])
    })
  })
}
