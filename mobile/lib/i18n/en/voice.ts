export const voice = {
  stop: 'Stop',
  starting: 'Getting ready…',
  listening: 'Listening. Pause between items to make a list.',
  transcript: 'Transcript',
  exactWords: 'Use exact words',
  denied: 'Microphone or speech access is off. Allow it in Settings, or keep typing.',
  dictationOff: 'Dictation is switched off on this device. Turn it on, or keep typing.',
  silence: 'Nothing was heard. Try again a little closer, or keep typing.',
  network: 'Voice needs a connection for this language. You can keep typing.',
  interrupted: 'Listening was interrupted. Your words so far are kept.',
  failed: 'Voice isn’t working right now. You can keep typing.',
}
