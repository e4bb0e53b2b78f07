export const scan = {
  title: 'Scan list',
  review: 'Review',
  shutter: 'Take photo',
  torch: 'Torch',
  choose: 'Choose photo',
  hint: 'Fit the whole list in the frame.',
  loading: 'Getting ready to read…',
  reading: 'Reading your list…',
  noText: 'No text found — try again with more light.',
  notPicture: 'That file isn’t a picture that the app can open. Choose a JPEG or PNG photo.',
  failed: 'The photo couldn’t be read. Please try again.',
  denied: 'Camera access is off',
  deniedHint:
    'The camera is used only to read your list, on this device. Allow it in Settings, or choose a photo.',
  deniedInBrowser:
    'Select the icon beside the address bar, allow the camera for this site, and come back.',
  missing: 'No camera is available',
  missingHint: 'You can still choose a photo of your list.',
  confirmDiscard: 'Discard this scan?',
  retake: 'Retake',
  addPage: 'Add page',
  photo: 'Photo of page {{page}}',
  enlarge: 'Enlarge page {{page}}',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  leftOut_one: '{{count}} line was left out: a page shows 50 at most. Add it as another page.',
  leftOut_other:
    '{{count}} lines were left out: a page shows 50 at most. Add them as another page.',
}

export const voice = {
  stop: 'Stop',
  starting: 'Getting ready…',
  listening: 'Listening. Pause between items to make a list.',
  transcript: 'Transcript',
  denied: 'Microphone or speech access is off. Allow it in Settings, or keep typing.',
  dictationOff: 'Dictation is switched off on this device. Turn it on, or keep typing.',
  silence: 'Nothing was heard. Try again a little closer, or keep typing.',
  network: 'Voice needs a connection for this language. You can keep typing.',
  interrupted: 'Listening was interrupted. Your words so far are kept.',
  failed: 'Voice isn’t working right now. You can keep typing.',
}
