const light = {
  page: '#FFFFFF',
  sheet: '#FFFFFF',
  card: '#F3F8F6',
  well: '#E9F1EE',
  wash: '#DDF7EC',
  text: '#10201A',
  soft: '#52635C',
  accent: '#087354',
  fill: '#5FE0B0',
  onFill: '#04261A',
  danger: '#B9312B',
  caution: '#8A5A00',
  outline: '#74867F',
  hairline: '#DCE6E2',
  snackbar: '#10201A',
  onSnackbar: '#FFFFFF',
  scrim: '#10201A59',
  shadow: '#10201A2E',
  mint: '#149A72',
  sprout: '#4C851D',
  lagoon: '#14909F',
  sage: '#5E6F69',
  pine: '#0E5F31',
  spruce: '#0D4C56',
}

export type Palette = typeof light
export type Tone = keyof Palette
export type Scheme = 'light' | 'dark'

const dark: Palette = {
  page: '#000000',
  sheet: '#101614',
  card: '#101614',
  well: '#1B2421',
  wash: '#0E2E24',
  text: '#EEF5F2',
  soft: '#9BADA6',
  accent: '#5FE0B0',
  fill: '#5FE0B0',
  onFill: '#04261A',
  danger: '#FF8F87',
  caution: '#EBC069',
  outline: '#70827B',
  hairline: '#26312D',
  snackbar: '#26312D',
  onSnackbar: '#FFFFFF',
  scrim: '#000000B3',
  shadow: '#00000000',
  mint: '#7AF0C4',
  sprout: '#A6DE62',
  lagoon: '#4CCFE6',
  sage: '#97A79D',
  pine: '#338A52',
  spruce: '#25838F',
}

export const palettes: Record<Scheme, Palette> = { light, dark }
