import { DAY, HOUR } from '@thoughts/core/model/time'
import { expect, test } from './support/app'

test('first launch shows empty states and no sample data', async ({ app }) => {
  await app.open()
  await expect(app.text('Nothing to look at right now')).toBeVisible()
  await expect(app.button('Capture')).toBeVisible()
  await app.tab('Inbox')
  await expect(app.text('Inbox is clear.')).toBeVisible()
  await app.tab('Boards')
  await expect(app.text('No Boards yet')).toBeVisible()
  expect([await app.stored('thought'), await app.stored('board')]).toEqual([[], []])
})

test('a captured thought is in For you and the Inbox, also after a restart', async ({
  app,
  page,
}) => {
  await app.open()
  await app.tap('Quick Capture')
  await expect(app.button('Save')).toBeDisabled()
  await page.keyboard.type('Sign field trip form')
  await app.tap('Save')
  expect(app.taps).toBe(2)

  await expect(app.snackbar).toHaveText('Saved to Inbox')
  await expect(app.cards).toContainText(['Sign field trip form'])
  await app.tab('Inbox')
  await expect(app.rows).toHaveText(['Sign field trip form'])
  await page.reload()
  await expect(app.rows).toHaveText(['Sign field trip form'])
})

test('a thought moves into a new Board', async ({ app }) => {
  await app.open('/boards', { thoughts: ['Sign field trip form'] })
  await app.tap('New Board')
  await app.field('Name').fill('School')
  await app.tap('Save')
  await app.tab('Inbox')
  await app.longPress(app.row('Sign field trip form'))
  await expect(app.sheet).toContainText('Move to Board')
  await app.tap(app.sheet.getByRole('button', { name: /^File in School/ }))

  await expect(app.text('Inbox is clear.')).toBeVisible()
  await app.tab('Boards')
  await expect(app.button('School, 1 thought')).toBeVisible()
})

test('a swipe left hides a card for a day', async ({ app, page }) => {
  await app.open('/', { thoughts: ['Book haircut'] })
  await app.swipe(app.cards, 'left')
  await expect(app.cards).toHaveCount(0)
  const [{ snoozeUntil, updatedAt, notNowCount }] = await app.stored()
  expect(Date.parse(snoozeUntil) - Date.parse(updatedAt)).toBeCloseTo(DAY, -3)
  expect(notNowCount).toBe(1)

  await page.clock.fastForward(23 * HOUR)
  await expect(app.text('Nothing to look at right now')).toBeVisible()
  await page.clock.fastForward(2 * HOUR)
  await expect(app.cards).toContainText(['Book haircut'])
})

test('Undo takes back Done, for five seconds', async ({ app, page }) => {
  await app.open('/', { thoughts: ['Book haircut'] })
  await app.tap('Done')
  await expect(app.cards).toHaveCount(0)
  await app.tap('Undo')
  await expect(app.cards).toContainText(['Book haircut'])
  expect(await app.stored()).toMatchObject([{ status: 'active', completedAt: null }])

  await app.swipe(app.cards, 'right')
  await expect(app.button('Undo')).toBeVisible()
  await page.clock.fastForward(5000)
  await expect(app.button('Undo')).toBeHidden({ timeout: 1000 })
  expect(await app.stored()).toMatchObject([{ status: 'done', completedAt: expect.any(String) }])
})

test('For you shows three cards, fills a gap in place, and Undo returns a card to its slot', async ({
  app,
}) => {
  await app.open('/', { thoughts: ['Five', 'Four', 'Three', 'Two', 'One'] })
  await expect(app.cards).toHaveText([/^One/, /^Two/, /^Three/])
  await app.doubleTap(app.cards.nth(1).getByRole('button', { name: 'Done' }))
  await expect(app.cards).toHaveText([/^One/, /^Four/, /^Three/])
  await app.tap('Undo')
  await expect(app.cards).toHaveText([/^One/, /^Two/, /^Three/])
})

test('cards stay across a sheet and Thought Detail, and change after another tab', async ({
  app,
  page,
}) => {
  await app.open('/', { thoughts: ['Six', 'Five', 'Four', 'Three', 'Two', 'One'] })
  await app.capture('Seven')
  await app.tap(app.text('Two'))
  await app.tap('Back')
  await expect(app.cards).toHaveText([/^One/, /^Two/, /^Three/])
  const shown = (await app.stored()).filter(thought => thought.lastSurfacedAt)
  expect(shown.map(({ title, updatedAt, createdAt }) => [title, updatedAt === createdAt])).toEqual([
    ['Three', true],
    ['Two', true],
    ['One', true],
  ])

  await app.tab('Boards')
  await app.tab('For you')
  await expect(app.cards).toHaveText([/^Four/, /^Five/, /^Six/])
  expect(page.url()).toMatch(/\/$/)
})

test('every feature works offline, and sync says Unavailable', async ({ app, page, context }) => {
  // The connection is lost as soon as the page has the scripts that it starts with.
  await page.route(/\/_expo\/.*\/(?!entry-|__)[^/]+\.js$/, route => route.abort())
  await app.open('/inbox', { thoughts: ['Old form'] })
  await context.setOffline(true)
  await app.tap('Quick Capture')
  await app.paste('Vet tomorrow at 5')
  await expect(app.button(/^Remind me/)).toBeVisible()
  await app.field('Title').fill('Milk')
  await app.tap('Save')
  await app.tap(app.row('Milk'))
  await app.field('Title').fill('Oat milk')
  await app.tap('Back')
  await app.tap(app.row('Old form'))
  await app.tap('Delete')
  await app.tap(app.sheet.getByRole('button', { name: 'Delete' }))
  await expect(app.rows).toHaveText(['Oat milk'])

  await app.tab('Settings')
  await expect(app.text('Unavailable')).toBeVisible()
  const download = page.waitForEvent('download')
  await app.tap('Export data')
  expect((await download).suggestedFilename()).toBe('thoughts-2027-01-06.json')
})
