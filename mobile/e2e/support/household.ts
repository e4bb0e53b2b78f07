import { DAY, HOUR, iso } from '@thoughts/core/model/time'
import { NOW } from './records'

const ago = (days: number) => iso(NOW - days * DAY - HOUR)
const filed = (board: string, ...titles: string[]) =>
  titles.map((title, place) => ({
    title,
    board,
    createdAt: ago(3 + place),
    lastSurfacedAt: ago(1),
  }))

/** A week in one family's app, for looking at screens. */
export const HOUSEHOLD = {
  boards: ['School', 'Home', 'Plans', 'Personal'],
  thoughts: [
    {
      title: 'Sign trip form',
      note: 'In the blue bag. Office: 020 7946 0123',
      remindAt: '2027-01-08T08:00:00.000Z',
    },
    { title: 'Lentil soup', link: 'https://example.com/recipes/17', source: 'shared' },
    { title: 'Name labels for school jumpers' },
    { title: 'Dentist for Mia Friday 3pm' },
    { title: 'Weekly shop', note: '[x] Bread\n[ ] Apples\n[ ] Washing-up liquid\n[ ] Pasta' },
    { title: 'Ask the plumber about the boiler', source: 'voice', createdAt: ago(1) },
    { title: 'School photo money', createdAt: ago(1.1), source: 'scan' },
    { title: 'Return library books', createdAt: ago(2) },
    {
      title: 'Look into swimming lessons',
      snoozeUntil: iso(NOW + 3 * DAY),
      notNowCount: 2,
      createdAt: ago(4),
    },
    { title: 'Nappies', status: 'done', completedAt: ago(0), createdAt: ago(2) },
    {
      title: 'Half-term by the sea',
      board: 'Plans',
      note: 'Somewhere with rock pools, under two hours away',
      link: 'https://example.org/cottages',
      createdAt: ago(12),
    },
    { title: 'Book an eye test', board: 'Personal', createdAt: ago(11) },
    { title: 'Bleed the radiators', board: 'Home', createdAt: ago(10) },
    ...filed('School', 'School shoes', 'Trip money', 'Consent form for the trip', 'Reading log'),
    ...filed('Home', 'Boiler service', 'Plumber for the tap', 'Boiler warranty', 'Tomato soup'),
    ...filed('Plans', 'Birthday party venue'),
  ],
}
