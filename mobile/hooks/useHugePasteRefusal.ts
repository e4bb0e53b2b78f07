/** Nothing to do on a phone, where `DraftField` has the system cut a huge paste short. */
export function useHugePasteRefusal(_onRefused: (message: string) => void): void {}
