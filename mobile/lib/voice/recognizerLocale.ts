import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition'
import { Platform } from 'react-native'

export interface RecognizerLocale {
  lang: string
  onDevice: boolean
}

// Recognizers and phones name some languages differently.
const SAME_LANGUAGE: Record<string, string> = { cmn: 'zh', iw: 'he', in: 'id', no: 'nb', tl: 'fil' }
const USUAL_REGION: Record<string, string> = { en: 'US', zh: 'CN', pt: 'BR' }

function partsOf(locale: string): { language: string; region?: string } {
  const [language = '', ...rest] = locale.split(/[-_]/)
  const region = rest.find(part => /^(?:[A-Z]{2}|\d{3})$/.test(part))
  return { language: SAME_LANGUAGE[language] ?? language, region }
}

/** A phone set to English in Germany reports `en-DE`, which no recognizer lists. */
function closest(listed: string[], locale: string): string | undefined {
  const { language, region } = partsOf(locale)
  const sameLanguage = listed.filter(each => partsOf(each).language === language)
  const spokenIn = (place?: string): string | undefined =>
    sameLanguage.find(each => partsOf(each).region === place)
  return (
    spokenIn(region) ??
    spokenIn(USUAL_REGION[language] ?? language.toUpperCase()) ??
    sameLanguage[0]
  )
}

/** Null if the recognizer doesn't know the language. */
export async function recognizerLocale(locale: string): Promise<RecognizerLocale | null> {
  const listed = await recognizer.getSupportedLocales({}).catch(() => null)
  // iOS calls every locale installed, and itself uses the network for those that aren't.
  const installed = closest(listed?.installedLocales ?? [], locale)
  const lang = installed ?? closest(listed?.locales ?? [], locale)
  if (lang) return { lang, onDevice: installed !== undefined }
  // Android lists only its on-device recognizer's languages, and none before version 13.
  const isListWhole = Platform.OS === 'ios' && listed?.locales.length
  return !isListWhole && recognizer.isRecognitionAvailable()
    ? { lang: locale, onDevice: false }
    : null
}
