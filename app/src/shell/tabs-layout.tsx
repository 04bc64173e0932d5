import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useSession } from '../data/session';
import { CoveredEdge } from '../ui/covered-edge';
import { later, laterPart } from './later';

const SignInFirst = later('SignInFirst');
const TabBar = laterPart('TabBar');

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
