/** Opens this app's page in the system settings. Null in the browser, which has none to open. */
export type OpenSystemSettings =
  ((page: 'app' | 'notifications' | 'alarms') => Promise<void>) | null
