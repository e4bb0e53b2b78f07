import { radius, roomForText, size } from '@/constants/scales'
import type { Board } from '@thoughts/core/model/records'
import { initialOf } from '@thoughts/core/organize/boards'
import type { LucideIcon } from 'lucide-react-native'
import Baby from 'lucide-react-native/icons/baby'
import Briefcase from 'lucide-react-native/icons/briefcase'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import Car from 'lucide-react-native/icons/car'
import FileText from 'lucide-react-native/icons/file-text'
import Gift from 'lucide-react-native/icons/gift'
import GraduationCap from 'lucide-react-native/icons/graduation-cap'
import HeartPulse from 'lucide-react-native/icons/heart-pulse'
import House from 'lucide-react-native/icons/house'
import Lightbulb from 'lucide-react-native/icons/lightbulb'
import PawPrint from 'lucide-react-native/icons/paw-print'
import Plane from 'lucide-react-native/icons/plane'
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket'
import Sprout from 'lucide-react-native/icons/sprout'
import UserRound from 'lucide-react-native/icons/user-round'
import Utensils from 'lucide-react-native/icons/utensils'
import Wallet from 'lucide-react-native/icons/wallet'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon } from '../ui/Icon'
import { Text } from '../ui/Text'
import { usePalette } from '../ui/theme'

// Whole names only: "Mia’s school" and "Sam’s school" are better told apart by their initials.
const PICTURES: [names: string, glyph: LucideIcon][] = [
  ['school study', GraduationCap],
  ['home house household', House],
  ['plans events', CalendarDays],
  ['personal me', UserRound],
  ['shop shopping groceries', ShoppingBasket],
  ['work job', Briefcase],
  ['health medical', HeartPulse],
  ['money bills finance finances', Wallet],
  ['admin paperwork', FileText],
  ['garden', Sprout],
  ['travel trips holiday holidays vacation', Plane],
  ['baby', Baby],
  ['food meals recipes cooking', Utensils],
  ['gifts presents birthdays', Gift],
  ['car', Car],
  ['pets dog cat', PawPrint],
  ['ideas', Lightbulb],
]

/** The swatches are all of one family, so a Board is also known by a picture, or by its initial. */
export function BoardMark({ board: { name, color } }: { board: Board }): ReactNode {
  const backgroundColor = usePalette()[color]
  const glyph = PICTURES.find(([names]) => names.split(' ').includes(name.toLowerCase()))?.[1]
  return (
    <View aria-hidden style={[styles.disc, { backgroundColor }]}>
      {glyph ? (
        <Icon glyph={glyph} tone="page" />
      ) : (
        <Text variant="heading" tone="page">
          {initialOf(name)}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  disc: {
    width: roomForText(size.chip),
    height: roomForText(size.chip),
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
})
