import { TabBar } from '@/components/shell/TabBar'
import { TabScene } from '@/components/shell/TabScene'
import { clearSlots } from '@/stores/forYou'
import { refreshClock } from '@/stores/records'
import { Tabs } from 'expo-router/js-tabs'
import type { ReactNode } from 'react'

function onTabFocus(name: string): void {
  refreshClock()
  if (name !== 'index') clearSlots()
}

export default function TabsLayout(): ReactNode {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenListeners={({ route }) => ({ focus: () => onTabFocus(route.name) })}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={props => <TabBar {...props} />}
    >
      <Tabs.Screen name="index" />
    </Tabs>
  )
}
