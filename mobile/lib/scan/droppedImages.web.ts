import type { WatchImages } from './types'

/** Images pasted or dropped anywhere on the page. */
export const watchDroppedImages: WatchImages = onImages => {
  const take = (event: Event, files: File[]): void => {
    if (files.length === 0) return
    event.preventDefault()
    onImages(files.map(file => URL.createObjectURL(file)))
  }
  const onPaste = (event: ClipboardEvent): void => {
    // Word processors put a picture of the copied words beside them.
    const text = event.clipboardData?.getData('text/plain').trim()
    const images = [...(event.clipboardData?.files ?? [])].filter(({ type }) =>
      type.startsWith('image/')
    )
    // A file manager gives the file's name as text.
    if (!text || images.some(({ name }) => text.includes(name))) take(event, images)
  }
  // Any file is taken, or the browser would leave the app to show it.
  const onDrop = (event: DragEvent): void => take(event, [...(event.dataTransfer?.files ?? [])])
  const onDragOver = (event: DragEvent): void => {
    if (event.dataTransfer?.types.includes('Files')) event.preventDefault()
  }
  const listening = new AbortController()
  const options = { capture: true, signal: listening.signal }
  addEventListener('paste', onPaste, options)
  addEventListener('drop', onDrop, options)
  addEventListener('dragover', onDragOver, options)
  return () => listening.abort()
}
