/** Eight hex digits that tell texts apart. It guards against accidents, not against forgery. */
export function digest(text: string, seed = 0): string {
  let hash = Math.imul(seed + 1, 0x9e3779b1)
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x85ebca6b)
    hash ^= hash >>> 13
  }
  return (hash >>> 0).toString(16).padStart(8, '0')
}

/** The same text gives the same id on every device, in the shape of a UUID v4. */
export function derivedId(text: string): string {
  return [0, 1, 2, 3]
    .map(seed => digest(text, seed))
    .join('')
    .replace(/(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-4$3-8$4-')
}
