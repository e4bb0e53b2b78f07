/** Only iOS copies the app's storage to another device. Elsewhere the device's own id will do. */
export const ownEditorId: (() => string) | undefined = undefined
