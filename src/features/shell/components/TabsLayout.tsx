import { Tabs } from 'expo-router/js-tabs';

import { useTwoPanes } from '@/hooks/use-panes';

import { SECTIONS } from '../model/sections';
import { TabBar } from './TabBar';

export function TabsLayout() {
  const twoPanes = useTwoPanes();
  return (
    <Tabs tabBar={() => !twoPanes && <TabBar />} screenOptions={{ headerShown: false }}>
      {SECTIONS.map((section) => (
        <Tabs.Screen key={section} name={section} />
      ))}
    </Tabs>
  );
}
