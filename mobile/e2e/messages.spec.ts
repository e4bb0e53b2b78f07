import { expect, test } from './support/app'

const CLASS_MESSAGE =
  'Hi all! Trip money is due Friday 15th, photos are on 20 January so full uniform, and assembly is 28 Jan at 9:15am. Thanks!'

test('a class message with three dates becomes three reminders in three taps', async ({ app }) => {
  await app.open(`/share?${new URLSearchParams({ text: CLASS_MESSAGE })}`)
  await app.tap('Split into 3')
  await app.tap('Set 3 reminders')
  await app.tap('Save 3 items')
  expect(app.taps).toBe(3)

  const reminders = await app.stored('reminder')
  const timeOf = (id: string) => reminders.find(({ thoughtId }) => thoughtId === id).fireAt
  expect((await app.stored()).map(({ id, title, note }) => [title, timeOf(id), note])).toEqual([
    ['Trip money is due Friday 15th', '2027-01-15T09:00:00.000Z', CLASS_MESSAGE],
    ['Photos are on 20 January so full uniform', '2027-01-20T09:00:00.000Z', CLASS_MESSAGE],
    ['Assembly is 28 Jan at 9:15am', '2027-01-28T09:15:00.000Z', CLASS_MESSAGE],
  ])
})

test('Paste fills an empty draft, and an email stays one thought', async ({
  app,
  page,
  context,
}) => {
  const email = 'Dear parents,\nThe coach leaves early on Friday.\nThanks'
  await context.grantPermissions(['clipboard-read', 'clipboard-write'])
  await app.open()
  await app.tap('Quick Capture')
  await page.evaluate(() => navigator.clipboard.writeText(''))
  await app.tap('Paste')
  await expect(app.sheet).toContainText('Nothing to paste.')

  await page.evaluate(text => navigator.clipboard.writeText(text), email)
  await app.tap('Paste')
  await expect(app.field('Title')).toHaveValue('The coach leaves early on Friday')
  await expect(app.button('Paste')).toBeHidden()
  await app.tap('Remind me Fri 09:00')
  await app.tap('Save')
  expect(await app.stored()).toMatchObject([{ note: email }])
})

test('a comma list is split only on a tap', async ({ app, page }) => {
  await app.open()
  await app.tap('Quick Capture')
  await page.keyboard.type('milk, eggs, bread')
  await expect(app.field('Title')).toHaveValue('milk, eggs, bread')
  await app.tap('Split into 3')
  await expect.poll(app.reviewTexts).toEqual(['milk', 'eggs', 'bread'])
})

test('once Friday is accepted, changing the word offers Thursday, also in a row', async ({
  app,
}) => {
  await app.open()
  await app.tap('Quick Capture')
  await app.paste('Kit Friday')
  await app.tap('Remind me Fri 09:00')
  await app.field('Title').fill('Kit Thursday')
  await app.tap('Remind me Thu 09:00')
  await expect(app.button('Reminder Thu 09:00, change')).toBeVisible()
  await app.tap('Clear draft')

  await app.field('Title').fill('milk\nKit Friday')
  await app.tap('Remind me Fri 09:00')
  await app.field('Item 2').fill('Kit Thursday')
  await app.tap('Remind me Thu 09:00')
  await app.tap('Save 2 items')
  expect(await app.stored('reminder')).toMatchObject([{ fireAt: '2027-01-07T09:00:00.000Z' }])
})
