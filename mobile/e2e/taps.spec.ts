import { expect, test } from './support/app'
import { doubleTapEveryButton } from './support/everyButton'
import { installRecognizer } from './support/recognizer'
import { NOW } from './support/records'
import { choosePhoto, picture } from './support/tour'

const ID = '00000000-0000-4000-8000-000000000001'
const AN_HOUR_AGO = new Date(NOW - 3_600_000).toISOString()
const RECORDS = {
  boards: ['School', 'Home'],
  thoughts: [
    { id: ID, title: 'Sign trip form Friday 8am', note: '[ ] pen\n[x] stamp' },
    'School trip money',
    'School photo money',
    'School shoes',
    { title: 'Lentil soup', link: 'https://example.com/soup' },
    { title: 'School trip coat', board: 'School' },
    { title: 'School run', board: 'School' },
    { title: 'Old trip', board: 'School', status: 'done', completedAt: AN_HOUR_AGO },
    { title: 'Lost trip hat', deletedAt: AN_HOUR_AGO },
  ],
}
const alike = new RegExp(
  [...RECORDS.thoughts.map(each => each.title ?? each), ...RECORDS.boards, 'milk|eggs|bread'].join(
    '|'
  )
)

const SHARED = /Quick Capture|New Board|reminder|Remind me|Voice/
const LIST = '/share?text=-+milk%0A-+eggs%0A-+bread'

/** Where each walk starts. It finds the buttons, sheets and modes beyond by itself. */
const STARTS = {
  'For you': { address: '/', skip: undefined },
  Inbox: { address: '/inbox' },
  Sort: { address: '/sort', gap: 60 },
  Search: { address: '/search' },
  'Recently deleted': { address: '/search?in=deleted' },
  'Suggested Boards': { address: '/file' },
  Boards: { address: '/boards', notBeyond: /Quick Capture/ },
  'a Board': { address: '/boards', prepare: app => app.tap(/^School,/), skip: /Select|tab\// },
  'Thought Detail': { address: `/thought/${ID}`, notBeyond: /New Board/ },
  Settings: { address: '/settings' },
  'Quick Capture': {
    address: '/capture?text=Dentist+Friday+3pm',
    notBeyond: /New Board|reminder/,
    skip: /^\//,
  },
  'a shared list': { address: LIST, skip: /^\// },
  'a missing page': { address: '/thought/unknown' },
  'the camera': { address: '/scan', notBeyond: /./ },
  'a scan’s review': {
    address: '/scan',
    // The rows and Boards are those of a shared list.
    skip: /File in|Board|Include|item #|Add a row/,
    async prepare(app) {
      await choosePhoto(app, picture('three-lines.jpg'))
      await expect(app.reviewRows).toHaveCount(3, { timeout: 60_000 })
    },
  },
}

// Sheets and cards are then in place at once, where a second touch is likeliest to hit them.
test.use({ reducedMotion: 'reduce' })

for (const [name, { address, prepare, ...options }] of Object.entries(STARTS)) {
  test(`a double tap on any button acts once: ${name}`, async ({ app, page, context }) => {
    test.setTimeout(180_000)
    await context.route('https://example.com/**', route => route.fulfill({ body: '' }))
    await page.addInitScript(installRecognizer)
    // A walk starts over from the stored records, so photos and the permission must stay as they were.
    await page.addInitScript(() => {
      Cache.prototype.delete = async () => true
      Notification.requestPermission = async () => 'default'
      // The search for a camera would end at any time, as if the second touch had done it.
      navigator.mediaDevices.enumerateDevices = async () => []
      navigator.mediaDevices.getUserMedia = () =>
        Promise.reject(new DOMException('', 'NotFoundError'))
    })
    await app.open(prepare ? address : '/boards', RECORDS)
    await prepare?.(app)
    const tried = await doubleTapEveryButton(app, {
      address: prepare ? page.url() : address,
      alike,
      gap: 200,
      notBeyond: SHARED,
      skip: /tab\//,
      ...options,
    })
    expect(tried).not.toEqual([])
  })
}
