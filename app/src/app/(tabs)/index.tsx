import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useSession } from '../../data/session';
import { later } from '../../shell/later';

const HomeOrDashboard = later('HomeOrDashboard');

export default function FirstTab(): ReactNode {
  return useSession().isWelcomeDue ? <Redirect href="/welcome" /> : <HomeOrDashboard />;
}
