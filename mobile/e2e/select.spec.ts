import { DAY, iso } from '@thoughts/core/model/time'
import { expect, test } from './support/app'
import { numbered } from './support/numbered'
import { NOW } from './support/records'

const done = (title: string) => ({ title, status: 'done', completedAt: iso(NOW - DAY) })
const deferred = (title: string) => ({ title, snoozeUntil: iso(NOW + DAY), notNowCount: 1 })

test('12 thoughts of one day go into one Board in four taps, and one Undo returns them', async ({
  app,
  page,
}) => {
  const older = { title: 'From yesterday', createdAt: iso(NOW - DAY) }
  await app.open('/inbox', { boards: ['Home'], thoughts: [...numbered(12), older] })
  await app.tap('Select')
  await app.tap(page.getByRole('checkbox', { name: 'Select all from Today' }))
  await app.tap('Move')
  await app.tap('File in Home')
  expect(app.taps).toBe(4)
  await expect(app.snackbar).toContainText('Moved 12 thoughts to Home')
  await expect(app.rows).toHaveText(['From yesterday'])
  await app.tap('Undo')
  expect((await app.stored()).map(({ boardId }) => boardId)).toEqual(Array(13).fill(null))
})

for (const [action, outcome] of [
  ['Done', [{ status: 'done' }, { status: 'active' }, { status: 'done' }]],
  ['Not now', [{ notNowCount: 1 }, { notNowCount: 0 }, { notNowCount: 1 }]],
  ['Delete', [{ title: 'Thought 2' }]],
] as const) {
  test(`${action} applies to the selected thoughts only`, async ({ app }) => {
    await app.open('/inbox', { thoughts: numbered(3) })
    await app.tap('Select')
    await app.tap(app.row('Thought 1'))
    await app.tap(app.row('Thought 3'))
    await app.tap(action)
    await expect(app.snackbar).toContainText('2 thoughts')
    expect(await app.stored()).toMatchObject([...outcome])
  })
}

test('Select has one bar, in the tabs’ place', async ({ app, page }) => {
  await app.open('/inbox', { thoughts: numbered(2) })
  await app.tap('Select')
  await app.tap(app.row('Thought 1'))
  await expect(page.getByRole('tab')).toHaveCount(0)
  await expect(app.button('Merge')).toBeDisabled()
  const labels = ['Move', 'Done', 'Not now', 'Copy', 'Merge', 'Delete']
  const boxes = await Promise.all(labels.map(label => app.button(label).boundingBox()))
  expect(new Set(boxes.map(({ y }) => y)).size).toBe(1)
  await app.tap('Close')
  await expect(page.getByRole('tab')).toHaveCount(4)
})

test('Select all takes only what is shown', async ({ app }) => {
  await app.open('/inbox', { thoughts: ['Milk', deferred('Rice'), done('Eggs')] })
  await app.tap('Later · 1')
  await app.tap('Select')
  await app.tap('Select all')
  await app.tap('Delete')
  await expect(app.snackbar).toContainText('Deleted “Milk”')
  expect(await app.stored()).toMatchObject([{ title: 'Rice' }, { title: 'Eggs' }])
})

test('done thoughts can be selected and reopened, and Not now names only the open one', async ({
  app,
}) => {
  await app.open('/inbox', { thoughts: ['Milk', done('Eggs'), done('Rice')] })
  await app.tap('Done · 2')
  await expect(app.rows).toHaveCount(3)
  await app.tap('Select')
  await app.tap('Select all')
  await app.tap('Not now')
  await expect(app.snackbar).toContainText('“Milk” comes back tomorrow')

  await app.tap('Select')
  await app.tap(app.row('Eggs'))
  await app.tap(app.row('Rice'))
  await app.tap('Reopen')
  await expect(app.snackbar).toContainText('Reopened 2 thoughts')
  await app.tap('Select')
  await app.tap('Select all')
  await app.tap('Bring back now')
  await expect(app.snackbar).toContainText('Brought back “Milk”')
  await expect(app.rows).toHaveText(['Milk', 'Eggs', 'Rice'])
})

test('Copy gives a plain list that pastes back', async ({ app, page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write'])
  const thoughts = [
    { title: '2 limes', link: null },
    { title: 'Soup', link: 'https://example.com/soup' },
  ]
  await app.open('/inbox', { thoughts })
  await app.tap('Select')
  await app.tap('Select all')
  await app.tap('Copy')
  await expect(app.snackbar).toContainText('Copied 2 thoughts')
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    '- 2 limes\n- Soup https://example.com/soup'
  )
  await app.tap('Select')
  await app.tap('Select all')
  await app.tap('Delete')
  await app.tap('Quick Capture')
  await app.tap('Paste')
  await app.tap('Save 2 items')
  expect(await app.stored()).toMatchObject(thoughts)
})

test('merged thoughts are one list, which is ticked in place and is one card', async ({
  app,
  page,
}) => {
  await app.open('/inbox', { thoughts: ['Milk', 'Eggs', 'Limes'] })
  await app.tap('Select')
  await app.tap('Select all')
  await app.tap('Merge')
  await app.field('Title').fill('Shop')
  await app.tap('Save')
  await expect(app.snackbar).toContainText('Merged 3 thoughts into “Shop”')
  await expect(app.rows).toHaveText(['ShopMilk · Eggs · Limes0 of 3'])

  await app.tap(app.row('Shop'))
  await app.tap(page.getByRole('checkbox', { name: 'Eggs' }))
  await app.tap(app.field('Add an item'))
  await page.keyboard.type('Brown rice\nTea')
  await app.tap('Edit as text')
  const note = '[ ] Milk\n[x] Eggs\n[ ] Limes\n[ ] Brown rice\n[ ] Tea'
  await expect(app.field('Note')).toHaveValue(note)
  expect(await app.stored()).toMatchObject([{ title: 'Shop', note }])
  await app.tap('Back')
  await app.tab('For you')
  await expect(app.cards).toHaveText([/^ShopMilk · Limes · Brown rice · Tea.*1 of 5/])
})

test('leaving the list ends Select, and lets ticked rows go', async ({ app, page }) => {
  await app.open('/', { thoughts: ['Milk', 'Eggs'] })
  await app.tab('Inbox')
  await app.tap('Select')
  // The app's own step, as for a tapped reminder: the user's Back would only end Select.
  await page.evaluate(() => history.back())
  await expect(app.cards).toHaveCount(2)
  await app.tab('Inbox')
  await app.tap('Done: Milk')
  await app.tab('Boards')
  await app.tab('Inbox')
  expect(await app.titles()).toEqual(['Eggs'])
  await expect(page.getByRole('checkbox')).toHaveCount(0)
})
