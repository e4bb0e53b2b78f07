/** Nothing to do on a phone, where `DraftField` has the system cut a huge paste short. */
export function useDirectPaste(): void {}
