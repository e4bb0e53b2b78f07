import { speech } from './speech.web'

let recognizer: Recognizer

class Recognizer extends EventTarget {
  isOn = false
  start() {
    recognizer = this
    this.isOn = true
  }
  stop() {
    this.isOn = false
  }
  abort() {
    this.isOn = false
    this.send('error', { error: 'aborted' })
  }
  send(type: string, details = {}) {
    this.dispatchEvent(Object.assign(new Event(type), details))
  }
  hear(...results: [transcript: string, isFinal: boolean, confidence?: number][]) {
    this.send('result', {
      results: results.map(([transcript, isFinal, confidence]) =>
        Object.assign([{ transcript, confidence }], { isFinal })
      ),
    })
  }
}

const onEvent = jest.fn()
const events = () => onEvent.mock.calls.flat().filter(event => event.type !== 'level')

beforeEach(() => {
  Reflect.set(window, 'webkitSpeechRecognition', Recognizer)
  speech.start('en-GB', onEvent)
  onEvent.mockClear()
})

test('results that arrive together are each passed on once', () => {
  recognizer.hear(['buy stamps', true], [' call', false], [' the', false])
  recognizer.hear(['buy stamps', true], [' call the vet', true])
  expect(events().map(({ text, isFinal }) => [text, isFinal])).toEqual([
    ['buy stamps', true],
    [' call the', false],
    [' call the vet', true],
  ])
})

test('an error ends the run once and releases the microphone', () => {
  recognizer.send('error', { error: 'not-allowed' })
  recognizer.send('end')
  expect(events()).toEqual([{ type: 'end', problem: 'denied' }])
  expect(recognizer.isOn).toBe(false)
})

test('the last words follow a stop', () => {
  speech.stop()
  expect(recognizer.isOn).toBe(false)
  recognizer.hear(['at three', true])
  recognizer.send('end')
  expect(events()).toMatchObject([{ text: 'at three' }, { type: 'end', problem: null }])
})

test('on Android, a final with no confidence is still growing', () => {
  Reflect.set(window, 'navigator', { userAgent: 'Mozilla/5.0 (Linux; Android 14) Chrome' })
  recognizer.hear(['buy', true, 0], ['buy stamps', true, 0], ['buy stamps', true, 0.9])
  expect(events().map(({ isFinal }) => isFinal)).toEqual([false, false, true])
})

test('nothing follows an abort', () => {
  speech.abort()
  recognizer.hear(['late', true])
  expect([events(), recognizer.isOn]).toEqual([[], false])
})

test('a browser without a recognizer is unsupported', async () => {
  expect(await speech.isSupported('en-GB')).toBe(true)
  Reflect.deleteProperty(window, 'webkitSpeechRecognition')
  expect(await speech.isSupported('en-GB')).toBe(false)
})
