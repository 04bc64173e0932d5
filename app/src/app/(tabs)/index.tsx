import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useSession } from '../../data/session';
import { DashboardScreen } from '../../modules/pages/dashboard/dashboard-screen';
import { EmailFrame } from '../../modules/people/account/email-frame';
import { HomeScreen } from '../../modules/search/home-screen';

export default function FirstTab(): ReactNode {
  const { account, isWelcomeDue } = useSession();
  if (isWelcomeDue) return <Redirect href="/welcome" />;
  if (!account) return <HomeScreen />;
  return <EmailFrame>{account.user.role === 'customer' ? <HomeScreen /> : <DashboardScreen />}</EmailFrame>;
}
