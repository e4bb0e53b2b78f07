/** Text that the operating system shows on the app's behalf. */
export const system = {
  reminderChannel: 'Reminders',
  reminderBody: 'You asked to be reminded.',
  backupShareTitle: 'Save your backup',
}
