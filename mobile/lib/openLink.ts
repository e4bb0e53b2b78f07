import { openURL } from 'expo-linking'

export async function openLink(link: string): Promise<void> {
  await openURL(link)
}
