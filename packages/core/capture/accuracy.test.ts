import { testDevice } from '../testing/device'
import { correctionFor } from '../testing/messages/corrections'
import tuning from '../testing/messages/tuning.json'
import heldOut from '../testing/messages/heldout.json'
import { addBoard, readerOf } from '../testing/reader'

// Model-labelled messages, emails and lists, written without sight of the rules.
// The rules have since been tuned on both sets, so a new figure needs a new set.
test.each([
  ['tuning', tuning, 30],
  ['held-out', heldOut, 60],
])('the %s set needs no correction before Save', (_name, messages, size) => {
  const device = testDevice()
  for (const name of ['School', 'Home', 'Plans', 'Personal', 'Shopping']) addBoard(device, name)
  const reader = readerOf(device)
  const wrong = messages.flatMap(message => {
    const correction = correctionFor(message, reader)
    return correction ? [[message.text, correction]] : []
  })
  expect([messages.length, wrong]).toEqual([size, []])
})
