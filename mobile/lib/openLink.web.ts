import type * as phone from './openLink'

/** In a new tab: expo-linking would leave the app, and its reminders with it. */
export const openLink: typeof phone.openLink = async link => {
  window.open(link, '_blank', 'noopener')
}
