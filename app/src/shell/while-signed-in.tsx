import type { ReactNode } from 'react';
import { useKeepUserInStep } from '../data/account';
import { LiveUpdates } from '../modules/notifications/live-updates';

export function WhileSignedIn(): ReactNode {
  useKeepUserInStep();
  return <LiveUpdates />;
}
