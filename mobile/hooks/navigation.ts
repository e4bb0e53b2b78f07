import { router, useRoute } from 'expo-router'

export function goBack(): void {
  if (router.canGoBack()) router.back()
  else router.replace('/')
}

export function openThought(id: string): void {
  router.navigate({ pathname: '/thought/[id]', params: { id } })
}

/** The router's own hook decodes values a second time, which would corrupt a shared link. */
export function useAddressParams(): Partial<Record<string, string>> {
  const params: Record<string, unknown> = { ...useRoute().params }
  return Object.fromEntries(
    Object.entries(params).map(([name, value]) => [name, [value].flat().join('\n')])
  )
}
