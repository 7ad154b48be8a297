import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';

import { useTwoPanes } from '@/hooks/use-panes';

import { SECTIONS } from '../model/sections';
import { TabBar } from './TabBar';

/** The list of the selected tab scrolls to its top on this event. */
function emitTabPress({ navigation, state }: BottomTabBarProps): void {
  const target = state.routes[state.index]?.key;
  navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
}

export function TabsLayout() {
  const twoPanes = useTwoPanes();
  return (
    <Tabs
      tabBar={(props) => !twoPanes && <TabBar onReselect={() => emitTabPress(props)} />}
      screenOptions={{ headerShown: false }}
    >
      {SECTIONS.map((section) => (
        <Tabs.Screen key={section} name={section} />
      ))}
    </Tabs>
  );
}
