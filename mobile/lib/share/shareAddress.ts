/** The iOS share extension opens the app at `thoughts://dataUrl=<key>?nonce=<id>#<kind>`. */
export function isShareAddress(address: string): boolean {
  return /^[\w.+-]+:\/\/dataUrl=/.test(address)
}
