import { expect, test } from './support/app'

test('Keep as one says that it keeps one reminder, and Split gives them all back', async ({
  app,
}) => {
  await app.open()
  await app.tap('Quick Capture')
  await app.paste('Dentist Friday 3pm\nPiano Monday 4pm')
  await app.tap('Set 2 reminders')
  await app.tap('Keep as one')
  await expect(app.text(/^A thought has one reminder/)).toBeVisible()
  await app.tap('Split into 2')
  await app.tap('Save 2 items')
  expect(await app.stored('reminder')).toHaveLength(2)
})

test('a pasted 12-item list takes two taps, keeps its order, and Undo brings back its review', async ({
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
  await expect.poll(app.reviewTexts).toEqual(items)
  expect(await app.stored()).toEqual([])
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
  await app.tap(app.field('Item 4'))
  await app.tap('Join item 4 with the row above')
  await app.tap('Delete item 4')
  await app.field('Item 1').fill('3 lemons')
  await app.tap(page.getByRole('checkbox', { name: 'Include soap' }))
  await app.tap('Add a row')
  await page.keyboard.type('eggs')
  await app.tap(/^File in Home/)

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

test('a double tap on X removes one row, and Undo puts it back in its place', async ({ app }) => {
  await app.open()
  await app.tap('Quick Capture')
  await app.paste('milk\neggs\njam\ntea')
  await app.doubleTap(app.button('Delete item 2'))
  await expect.poll(app.reviewTexts).toEqual(['milk', 'jam', 'tea'])
  await app.tap('Undo')
  await expect.poll(app.reviewTexts).toEqual(['milk', 'eggs', 'jam', 'tea'])
})

test('headings send rows to their Boards, a row can go elsewhere, and an open one stays out', async ({
  app,
}) => {
  await app.open('/', {
    boards: ['School', 'Home'],
    thoughts: [{ title: 'Bin bags', board: 'Home' }],
  })
  await app.tap('Quick Capture')
  await app.paste('School\n- form\n- labels\nHome\n- bulb\n- bin bags')
  await expect(app.reviewRows.last()).toContainText('Already in Home')
  await app.tap(app.field('Item 3'))
  await app.tap('Board for item 3: School')
  await app.tap('File in Inbox')
  await app.tap('Save 3 items')
  const boards = await app.stored('board')
  const nameOf = (id: string) => boards.find(board => board.id === id)?.name
  expect((await app.stored()).map(({ title, boardId }) => [title, nameOf(boardId)])).toEqual([
    ['form', 'School'],
    ['labels', undefined],
    ['bulb', 'Home'],
    ['Bin bags', 'Home'],
  ])
})

test('Keep as one gives lines to tick, without the rows that were unticked', async ({
  app,
  page,
}) => {
  await app.open()
  await app.tap('Quick Capture')
  await app.paste('Shopping:\n- milk\n- eggs\n- [x] jam\n- tea')
  await app.tap(page.getByRole('checkbox', { name: 'Include tea' }))
  await app.tap('Keep as one')
  await app.tap('Save')
  expect(await app.stored()).toMatchObject([
    { title: 'Shopping', note: '[ ] milk\n[ ] eggs\n[x] jam' },
  ])
  await expect(app.cards).toContainText('1 of 3')
})

test('500 rows are reviewed and saved; more stay one thought, and it says why', async ({ app }) => {
  const list = (length: number) => Array.from({ length }, (_, n) => `Item ${n}`).join('\n')
  await app.open()
  await app.tap('Quick Capture')
  await app.paste(list(501))
  await expect(app.sheet).toContainText('That makes 501 rows, and a list can have up to 500.')
  await expect(app.field('Note')).toHaveValue(list(501).slice('Item 0\n'.length))

  await app.tap('Clear draft')
  await app.paste(list(500))
  await expect(app.field('Item 1')).toBeVisible()
  expect(await app.reviewRows.count()).toBeLessThan(80)
  await app.tap('Save 500 items')
  expect(await app.stored()).toHaveLength(500)
})
