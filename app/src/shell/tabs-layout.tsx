import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { CoveredEdge } from '../ui/covered-edge';
import { TabBar } from './tab-bar';

export function TabsLayout(): ReactNode {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <CoveredEdge edge="bottom">{children}</CoveredEdge>}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}
