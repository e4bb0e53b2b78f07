import { createInstance } from 'i18next'
import { boards } from './en/boards'
import { capture } from './en/capture'
import { common, userError } from './en/common'
import { forYou, inbox, sort } from './en/organize'
import { reminder } from './en/reminder'
import { scan, voice } from './en/recognizers'
import { backup, settings, sync } from './en/settings'
import { system } from './en/system'
import { notice, thought } from './en/thought'

const translation = {
  ...{ common, userError, capture, scan, voice, reminder, thought, notice },
  ...{ forYou, inbox, sort, boards, settings, sync, backup, system },
}

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation }
  }
}

const i18n = createInstance({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React writes text as text, so escaping would show entities to the user.
  interpolation: { escapeValue: false },
})
void i18n.init()

export const t = i18n.t
