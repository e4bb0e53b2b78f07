/** React Native reports no hardware keys outside a text field, so only the browser has these. */
export function useNumberKeys(_onNumber: ((number: number) => void) | null): { likely: boolean } {
  return { likely: false }
}
