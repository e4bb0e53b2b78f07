import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker'
import { failAs } from './scanProblems'

/** The system picker needs no permission. Null if the user backs out. */
export async function choosePhoto(): Promise<string | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    // With these two the picker copies the file; otherwise it decodes it at full size.
    quality: 1,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
  }).catch(failAs('notPicture'))
  return assets?.[0]?.uri ?? null
}
