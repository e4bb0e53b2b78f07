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
  copy: 'Copy',
  merge: 'Merge',
  mergeHeading: 'Merge into a list',
  mergeTitle: 'List',
  mergeHint: 'These {{count, number}} thoughts become one, with lines to tick.',
  mergeReminders: 'A thought has one reminder, so the list keeps only the first: {{time}}.',
}

export const sort = {
  title: 'Sort',
  progress: '{{position, number}} of {{total, number}}',
  skip: 'Skip',
  keys: 'Keys 1–9 file in the first nine Boards.',
  finished: 'All sorted',
  finishedHint: 'Nothing is waiting to be sorted.',
  finishedForNow: 'That’s everything for now',
  outcomes: {
    move: '{{count, number}} filed',
    done: '{{count, number}} done',
    delete: '{{count, number}} deleted',
  },
  deferred_one: 'The one you put off is under Later in the Inbox.',
  deferred_other: 'The {{count, number}} you put off are under Later in the Inbox.',
  skipped_one: 'The one you skipped is waiting in the Inbox.',
  skipped_other: 'The {{count, number}} you skipped are waiting in the Inbox.',
  leave: 'Go to Inbox',
}
