import { expect, test } from './support/app'

const DATA = {
  boards: ['Home'],
  thoughts: [
    { title: 'Bleed radiators', board: 'Home' },
    { title: 'Fix tap', board: 'Home', status: 'done', completedAt: '2027-01-05T09:00:00.000Z' },
  ],
}

test('a Board shows its active thoughts, folds its done ones, and can be renamed and recoloured', async ({
  app,
  page,
}) => {
  await app.open('/boards', DATA)
  await expect(app.button('Home, 1 thought')).toContainText('Bleed radiators')
  await app.tap('Home, 1 thought')
  await page.reload()
  await expect(app.rows).toHaveText(['Bleed radiators'])
  await expect(page.getByRole('heading')).toHaveText(['Home'])
  await app.tap('Done · 1')
  await expect.poll(app.titles).toEqual(['Bleed radiators', 'Fix tap'])

  await app.tap('Board menu')
  await app.tap('Rename')
  await app.field('Name').fill('x'.repeat(43))
  await app.tap('Save')
  await expect(app.sheet).toContainText('A name can have 40 characters. This is 3 over.')
  await app.field('Name').fill('  House ')
  await app.tap('Save')
  await app.tap('Board menu')
  await app.tap('Recolour')
  await app.tap(page.getByRole('radio', { name: 'Lagoon' }))
  await app.tap('Save')
  expect(await app.stored('board')).toMatchObject([{ name: 'House', color: 'lagoon' }])
  await app.tap('Back')
  await expect(page.getByRole('tab', { name: 'Boards' })).toBeVisible()
})

for (const [choice, left, said] of [
  [
    'Move thoughts to Inbox',
    ['Bleed radiators'],
    'Deleted “Home”. Its 2 thoughts are in the Inbox',
  ],
  ['Delete thoughts too', [], 'Deleted “Home” and its 2 thoughts'],
] as const) {
  test(`deleting a Board with "${choice}" can be undone`, async ({ app }) => {
    await app.open('/boards', DATA)
    await app.tap('Home, 1 thought')
    await app.tap('Board menu')
    await app.tap('Delete')
    await app.tap(choice)
    await expect(app.text('No Boards yet')).toBeVisible()
    await expect(app.snackbar).toContainText(said)
    await app.tab('Inbox')
    await expect(app.rows).toHaveText([...left])
    await app.tap('Undo')
    await app.tab('Boards')
    await expect(app.button('Home, 1 thought')).toBeVisible()
    expect(await app.stored()).toHaveLength(2)
  })
}

test('the other starters stay on offer, and a name that is taken picks that Board', async ({
  app,
}) => {
  await app.open('/inbox', { thoughts: ['First', 'Second'] })
  await app.longPress(app.row('First'))
  await app.tap('File in Home')
  await app.sheetIsGone()
  await app.longPress(app.row('Second'))
  await expect(app.button(/^File in/)).toHaveText(['School', 'Home', 'Plans', 'Personal'])
  await app.tap('New Board')
  await app.field('Name').fill('home')
  await app.tap('Save')
  await expect(app.snackbar).toContainText('Moved “Second” to Home')
  expect(await app.stored('board')).toHaveLength(1)
})

test('the user’s own Boards come before unused starters', async ({ app }) => {
  await app.open('/sort', { boards: ['School', 'Shopping'], thoughts: ['First', 'Second'] })
  const order = ['School', 'Shopping', 'Home', 'Plans', 'Personal']
  await expect(app.button(/^File in/)).toHaveText(order)
  await app.tap(/^File in Plans/)
  await expect(app.field('Title')).toHaveValue('Second')
  await expect(app.button(/^File in/)).toHaveText(order)
})

test('a Board can’t be renamed to another’s name', async ({ app }) => {
  await app.open('/boards', { boards: ['Home', 'Garden'] })
  for (const step of ['Garden, 0 thoughts', 'Board menu', 'Rename']) await app.tap(step)
  await app.field('Name').fill('HOME')
  await app.tap('Save')
  await expect(app.sheet.getByRole('alert')).toHaveText('Another Board is called “Home”.')
})

for (const [address, message] of [
  ['/thought/gone', 'This thought isn’t here'],
  ['/board/gone', 'This Board isn’t here'],
  ['/no/such.page', 'There is nothing at this address'],
]) {
  test(`${address} says that nothing is there`, async ({ app }) => {
    await app.open(address)
    await expect(app.text(message)).toBeVisible()
    await app.tap('Go to For you')
    await expect(app.text('Nothing to look at right now')).toBeVisible()
  })
}
