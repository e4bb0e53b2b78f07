import { DAY, HOUR, iso } from '@thoughts/core/model/time'
import { expect, test } from './support/app'
import { NOW } from './support/records'

const done = (ago = 0) => ({ status: 'done', completedAt: iso(NOW - ago) })

test('search finds titles, notes and links anywhere, however they are spelt', async ({ app }) => {
  await app.open('/boards', {
    boards: ['Home'],
    thoughts: [
      { title: 'Crème brûlée', board: 'Home', ...done() },
      { title: 'Shop', note: '明日牛乳を買う' },
      { title: 'Soup', link: 'https://example.com/lentils' },
      { title: 'Wi-Fi man', note: '07700 900123' },
      'Mia’s batteries',
      'Passport',
      { title: 'Trip', note: `${'The coach leaves early. '.repeat(30)}Bring passports` },
      { title: 'Old passport', deletedAt: iso(NOW - DAY) },
    ],
  })
  await app.tap('Search')
  await expect(app.field('Search')).toBeFocused()
  for (const [query, found] of [
    ['CREME', [/^Crème brûléeHomeDone/]],
    ['牛乳', [/^Shop/]],
    ['lentil', [/^Soup/]],
    ['wifi', [/^Wi-Fi/]],
    ['07700900123', [/^Wi-Fi/]],
    ['mias battery', [/^Mia/]],
    ['pasport', [/^Passport/, /^Trip….{0,16}Bring passports/]],
    ['passports', [/^Trip/, /^Passport/]],
    ['zebra', []],
  ] as const) {
    await app.field('Search').fill(query)
    await expect(app.rows).toHaveText([...found])
  }
  await expect(app.text('Nothing matches')).toBeVisible()
})

test('a thought finished long ago is found too', async ({ app }) => {
  const since = Array.from({ length: 1200 }, (_, n) => ({ title: `Milk ${n}`, ...done(n * HOUR) }))
  await app.open('/search', { thoughts: [...since, { title: 'Zither', ...done(900 * DAY) }] })
  await app.field('Search').fill('zither')
  await expect(app.rows).toHaveText([/^Zither/])
  await app.field('Search').fill('milk')
  await expect(app.text('1,200 results')).toBeVisible()
})

test('before typing it offers Coming up, Links and Finished', async ({ app }) => {
  await app.open('/search', {
    thoughts: [
      { title: 'Dentist', remindAt: iso(NOW + 2 * DAY) },
      { title: 'Bins', remindAt: iso(NOW + HOUR) },
      { title: 'Missed', remindAt: iso(NOW - DAY) },
      { title: 'Soup', link: 'https://example.com/soup', ...done(DAY) },
      { title: 'Coat', link: 'https://example.com/coat' },
      { title: 'Form', remindAt: iso(NOW + DAY), ...done() },
    ],
  })
  for (const [offer, titles] of [
    ['Coming up', [/^Bins/, /^Dentist/]],
    ['Links', [/^Coat/, /^Soup/]],
    ['Finished', [/^Form/, /^Soup/]],
  ] as const) {
    await app.tap(offer)
    await expect(app.rows).toHaveText([...titles])
    await app.tap('Back')
  }
  await app.tap('Finished')
  await app.field('Search').fill('sou')
  await expect(app.rows).toHaveText([/^Soup/])
})

test('Recently deleted puts a thought back, and asks before deleting for good', async ({ app }) => {
  const deleted = (title, ago, board?) => ({ title, board, deletedAt: iso(NOW - ago * DAY) })
  await app.open('/search', {
    boards: ['Home'],
    thoughts: [deleted('Gutters', 1, 'Home'), deleted('Milk', 2), deleted('A', 3), deleted('B', 4)],
  })
  const button = (title, name) => app.row(title).getByRole('button', { name })
  await app.tap('Recently deleted')
  await app.tap(button('Gutters', 'Put back'))
  await expect(app.snackbar).toContainText('Back in Home')
  expect(await app.stored()).toMatchObject([{ title: 'Gutters' }])

  await app.tap(button('Milk', 'Delete now'))
  await app.tap('Cancel')
  await app.sheetIsGone()
  await expect(app.rows).toHaveCount(3)
  await app.tap(button('Milk', 'Delete now'))
  await app.tap(app.sheet.getByRole('button', { name: 'Delete now' }))
  await app.sheetIsGone()
  await expect(app.rows).toHaveCount(2)

  await app.tap('Delete all')
  await app.tap(app.sheet.getByRole('button', { name: 'Delete now' }))
  await expect(app.text('Nothing recently deleted')).toBeVisible()
  await app.page.reload()
  await expect(app.text('Nothing recently deleted')).toBeVisible()
})

test('results stay still while they are ticked, and all come after the first few', async ({
  app,
}) => {
  const thoughts = Array.from({ length: 8 }, (_, n) => `Milk ${n}`)
  await app.open('/search', { thoughts })
  await app.field('Search').fill('milk')
  await expect(app.rows).toHaveCount(8)
  await app.tap('Done: Milk 0')
  await app.tap('Done: Milk 1')
  expect(await app.titles()).toEqual(thoughts)
  expect((await app.stored()).filter(({ status }) => status === 'done')).toHaveLength(2)
})
