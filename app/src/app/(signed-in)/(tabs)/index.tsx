import type { ReactNode } from 'react';
import { useUser } from '../../../data/session';
import { DashboardScreen } from '../../../modules/pages/dashboard/dashboard-screen';
import { EmailFrame } from '../../../modules/people/account/email-frame';
import { HomeScreen } from '../../../modules/search/home-screen';

export default function FirstTab(): ReactNode {
  const { role } = useUser();
  return <EmailFrame>{role === 'customer' ? <HomeScreen /> : <DashboardScreen />}</EmailFrame>;
}
