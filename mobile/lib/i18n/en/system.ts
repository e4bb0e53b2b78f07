/** Text that the operating system shows on the app's behalf, and about what it hands over. */
export const system = {
  reminderChannel: 'Reminders',
  reminderBody: 'You asked to be reminded.',
  shareUnreadable: 'The other app didn’t hand over its picture. Save it, then use Choose photo.',
  backupShareTitle: 'Save your backup',
}
