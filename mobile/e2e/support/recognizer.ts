/** Stands in for the browser's speech recognizer, which needs a microphone and a vendor's server. */
export const installRecognizer = `
  window.SpeechRecognition = class extends EventTarget {
    emit(type, details) { this.dispatchEvent(Object.assign(new Event(type), details)) }
    start() { window.recognizer = this; this.listening = true; this.emit('start') }
    stop() {
      this.listening = false
      setTimeout(() => { if (this.lastWords) this.say(this.lastWords); this.emit('end') }, 50)
    }
    abort() { this.listening = false }
    say(transcript) { this.emit('result', { results: [Object.assign([{ transcript }], { isFinal: false })] }) }
    fail(error) { this.emit('error', { error }) }
  }
`
