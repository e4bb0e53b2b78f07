export const search = {
  title: 'Search',
  prompt: 'Find any thought',
  hint: 'By its title, note or link, in every Board, done or not.',
  noResults: 'Nothing matches',
  noResultsHint: 'Try fewer or different words.',
  results_one: '{{count, number}} result',
  results_other: '{{count, number}} results',
}
