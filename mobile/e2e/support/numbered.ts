export const numbered = (count: number) =>
  Array.from({ length: count }, (_, index) => `Thought ${index + 1}`)
