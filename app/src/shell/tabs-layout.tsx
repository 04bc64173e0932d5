import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useSession } from '../data/session';
import { SignInFirst } from '../modules/people/auth/sign-in-first';
import { CoveredEdge } from '../ui/covered-edge';
import { TabBar } from './tab-bar';

export function TabsLayout(): ReactNode {
  const { account, isWelcomeDue } = useSession();
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => (
        <CoveredEdge edge="bottom">
          {account || route.name === 'index' ? children : <SignInFirst tab={route.name} />}
        </CoveredEdge>
      )}
      tabBar={(props) => {
        const leadsToWelcome = isWelcomeDue && props.state.routes[props.state.index]?.name === 'index';
        return !leadsToWelcome && <TabBar {...props} />;
      }}
    />
  );
}
