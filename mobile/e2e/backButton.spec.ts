import { expect, test } from './support/app'

test('the browser’s back button closes the top sheet, and only then leaves the screen', async ({
  app,
  page,
}) => {
  await app.open('/boards', { boards: ['School'] })
  await app.tap(/^School,/)
  await app.tap('Quick Capture')
  await app.paste('Trip form')
  await app.pressBack()
  await app.sheetIsGone()
  await expect(page).toHaveURL(/\/board\//)

  await app.tap('Quick Capture')
  await app.tap('Add reminder')
  await expect(page.locator('[role=dialog]')).toHaveCount(2)
  await app.pressBack()
  await expect(page.locator('[role=dialog]')).toHaveCount(1)
  await expect(app.field('Title')).toHaveValue('Trip form')
  await app.pressBack()
  await app.sheetIsGone()
  await app.pressBack()
  await expect(page).toHaveURL('/boards')
})

test('it ends Select', async ({ app, page }) => {
  await app.open('/boards', {
    boards: ['School'],
    thoughts: [{ title: 'Trip form', board: 'School' }],
  })
  await app.tap(/^School,/)
  await app.tap('Select')
  await app.pressBack()
  await expect(app.button('Select')).toBeVisible()
  await expect(page).toHaveURL(/\/board\//)
})
