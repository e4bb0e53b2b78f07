import { expect, test } from './support/app'

test('a pasted 12-item list takes two taps, keeps its order, and one Undo takes it back', async ({
  app,
}) => {
  const items = Array.from({ length: 12 }, (_, index) => `Item number ${index + 1}`)
  await app.open('/inbox')
  await app.tap('Quick Capture')
  await app.paste(items.map(item => `- ${item}`).join('\n'))
  await app.tap('Save 12 items')
  expect(app.taps).toBe(2)
  await expect.poll(app.titles).toEqual(items)
  await app.tap('Undo')
  await expect(app.text('Inbox is clear.')).toBeVisible()
})

test('rows can be edited, unticked, joined, deleted and added, and the review survives a restart', async ({
  app,
  page,
}) => {
  await app.open('/inbox', { boards: ['Home'] })
  await app.tap('Quick Capture')
  await app.paste('[ ] 2 lemons\r\n\r\n- 1.5 kg rice\r\n• oat\r\nmilk\r\n3) foil\r\nsoap')
  await expect
    .poll(app.reviewTexts)
    .toEqual(['2 lemons', '1.5 kg rice', 'oat', 'milk', 'foil', 'soap'])
  await app.tap('Join item 4 with the row above')
  await app.tap('Delete item 4')
  await app.field('Item 1').fill('3 lemons')
  await app.tap(page.getByRole('checkbox', { name: 'Include soap' }))
  await app.tap('Add a row')
  await page.keyboard.type('eggs')
  await app.tap('File in Home')

  await page.reload()
  await app.tap('Quick Capture')
  await app.tap('Save 4 items')
  await expect(app.snackbar).toContainText('Saved 4 thoughts to Home')
  expect((await app.stored()).map(({ title }) => title)).toEqual([
    '3 lemons',
    '1.5 kg rice',
    'oat milk',
    'eggs',
  ])
})

test('Keep as one makes the first line the title and the rest the note', async ({ app }) => {
  await app.open()
  await app.tap('Quick Capture')
  await app.paste('Shopping:\n- milk\n- eggs')
  await app.tap('Keep as one')
  await app.tap('Save')
  expect(await app.stored()).toMatchObject([{ title: 'Shopping:', note: '- milk\n- eggs' }])
})

test('too many rows or characters are refused at once, and nothing typed is lost', async ({
  app,
}) => {
  await app.open()
  await app.tap('Quick Capture')
  await app.paste('Mine ')
  await app.paste('x'.repeat(100_001))
  await expect(app.sheet).toContainText('the limit is 100,000')
  await expect(app.field('Title')).toHaveValue('Mine ')

  await app.paste('a\n'.repeat(501))
  await expect(app.sheet).toContainText('That makes 501 rows, and a list can have up to 500.')
  await expect(app.field('Note')).toHaveValue('a\n'.repeat(500).trim())
})
