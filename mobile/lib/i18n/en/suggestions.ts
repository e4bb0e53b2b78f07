export const suggestions = {
  group: '{{count}} look like {{board}}',
  groupTitle: 'These look like {{board}}',
  fileGroup: 'File {{count}} in {{board}}',
}
