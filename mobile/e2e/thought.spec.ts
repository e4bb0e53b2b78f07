import { expect, test } from './support/app'

test('edits are kept however the user leaves, and a new title resets Not now', async ({
  app,
  page,
}) => {
  await app.open('/inbox', { boards: ['Home'], thoughts: [{ title: 'Soup', notNowCount: 3 }] })
  await app.tap(app.row('Soup'))
  await app.field('Note').tap()
  await page.keyboard.type('red lentils\nand cumin')
  await page.reload()
  await expect(app.field('Note')).toHaveValue('red lentils\nand cumin')
  expect(await app.stored()).toMatchObject([{ notNowCount: 3 }])

  await app.field('Title').fill('Lentil soup')
  await app.field('Link').fill('www.example.com/soup')
  await app.tap('File in Home')
  await page.goto('/boards')
  expect(await app.stored()).toMatchObject([
    {
      title: 'Lentil soup',
      link: 'https://www.example.com/soup',
      notNowCount: 0,
      boardId: expect.any(String),
    },
  ])
})

test('an emptied title, a link that is none and an overlong note lose nothing', async ({
  app,
  page,
}) => {
  await app.open('/inbox', { thoughts: ['Soup'] })
  await app.tap(app.row('Soup'))
  await app.field('Title').tap()
  await page.keyboard.press('End')
  for (let letter = 0; letter < 4; letter++) await page.keyboard.press('Backspace')
  await app.field('Link').pressSequentially('javascript:alert(1)')
  expect(await app.stored()).toMatchObject([
    { title: 'Soup', note: 'javascript:alert(1)', link: null },
  ])

  await app.field('Link').fill('')
  await app.field('Note').fill('word '.repeat(1010).trim())
  await page.reload()
  await expect(page.getByRole('alert')).toHaveText(
    'The note is 49 characters over its limit of 5,000.'
  )
  expect(await app.field('Note').inputValue()).toHaveLength(5049)
  await app.tap('Trim to fit')
  expect((await app.stored())[0].note).toHaveLength(4999)
})

test('Done, Reopen and a confirmed Delete work from Thought Detail', async ({ app }) => {
  await app.open('/inbox', { thoughts: ['Soup'] })
  await app.tap(app.row('Soup'))
  await app.tap('Done')
  await app.tap('Done · 1')
  await app.tap(app.row('Soup'))
  await app.tap('Reopen')
  expect(await app.stored()).toMatchObject([{ status: 'active', completedAt: null }])

  await app.tap('Delete')
  await app.tap('Cancel')
  await app.tap('Delete')
  await app.tap(app.sheet.getByRole('button', { name: 'Delete' }))
  await expect(app.text('Inbox is clear.')).toBeVisible()
  await app.tap('Undo')
  await expect(app.rows).toHaveText(['Soup'])
})
