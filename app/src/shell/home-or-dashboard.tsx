import type { ReactNode } from 'react';
import { useUserIfAny } from '../data/session';
import { DashboardScreen } from '../modules/pages/dashboard/dashboard-screen';
import { EmailFrame } from '../modules/people/account/email-frame';
import { HomeScreen } from '../modules/search/home-screen';

export function HomeOrDashboard(): ReactNode {
  const user = useUserIfAny();
  if (!user) return <HomeScreen />;
  return <EmailFrame>{user.role === 'customer' ? <HomeScreen /> : <DashboardScreen />}</EmailFrame>;
}
