import { useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { useUserIfAny } from '../data/session';
import { DashboardScreen } from '../modules/pages/dashboard/dashboard-screen';
import { EmailFrame } from '../modules/people/account/email-frame';
import { HomeScreen } from '../modules/search/home-screen';

export function HomeOrDashboard(): ReactNode {
  const user = useUserIfAny();
  const navigation = useNavigation();
  // It lies behind any screen that a link opens, which should not have to wait for it.
  const [hasBeenInFront, setHasBeenInFront] = useState(() => navigation.isFocused());
  useFocusEffect(useCallback(() => setHasBeenInFront(true), []));

  if (!hasBeenInFront) return null;
  if (!user) return <HomeScreen />;
  return <EmailFrame>{user.role === 'customer' ? <HomeScreen /> : <DashboardScreen />}</EmailFrame>;
}
