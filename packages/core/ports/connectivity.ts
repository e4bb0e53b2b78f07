export interface Connectivity {
  isOnline(): Promise<boolean>
  subscribe(listener: () => void): () => void
}
