import type { ReactNode } from 'react';
import { useUser } from '../../../data/session';
import { EmailFrame } from '../../../features/account/email-frame';
import { DashboardScreen } from '../../../features/dashboard/dashboard-screen';
import { HomeScreen } from '../../../features/search/home-screen';

export default function FirstTab(): ReactNode {
  const { role } = useUser();
  return <EmailFrame>{role === 'customer' ? <HomeScreen /> : <DashboardScreen />}</EmailFrame>;
}
