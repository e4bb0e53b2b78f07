export const forYou = {
  title: 'For you',
  empty: 'Nothing to look at right now',
  emptyHint: 'Your thoughts come back here, a few at a time.',
  capture: 'Capture',
}

export const inbox = {
  title: 'Inbox',
  empty: 'Inbox is clear.',
  emptyHint: 'New thoughts wait here until you file them.',
  later: 'Later · {{count, number}}',
  done: 'Done · {{count, number}}',
  hint: 'Swipe for Done or Not now. Hold to move.',
  select: 'Select',
  selectHint: 'Tap thoughts, or a day to take all of it.',
  selected: '{{count, number}} selected',
  selectDay: 'Select all from {{day}}',
  selectAll: 'Select all',
  selectNone: 'Select none',
}

export const sort = {
  title: 'Sort',
  progress: '{{position, number}} of {{total, number}}',
  skip: 'Skip',
  keys: 'Keys 1–9 file in the first nine Boards.',
  finished: 'All sorted',
  finishedHint: 'Everything has its place.',
  finishedWithSkips: 'That’s everything for now',
  skipped_one: 'The one you skipped is waiting in the Inbox.',
  skipped_other: 'The {{count, number}} you skipped are waiting in the Inbox.',
  leave: 'Go to Inbox',
}
