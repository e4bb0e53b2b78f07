import { getLocales } from 'expo-localization'

/** The interface is English; dates, times and speech follow the device. */
export const deviceLocale = getLocales()[0].languageTag
