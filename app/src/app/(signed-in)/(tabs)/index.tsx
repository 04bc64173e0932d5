import type { ReactNode } from 'react';
import { useUser } from '../../../data/session';
import { DashboardScreen } from '../../../features/dashboard/dashboard-screen';
import { HomeScreen } from '../../../features/search/home-screen';

export default function FirstTab(): ReactNode {
  return useUser().role === 'customer' ? <HomeScreen /> : <DashboardScreen />;
}
