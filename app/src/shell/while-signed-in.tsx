import type { ReactNode } from 'react';
import { useKeepUserInStep } from '../data/account';
import { ClientTexts } from '../modules/jobs/links/client-texts';
import { LiveUpdates } from '../modules/notifications/live-updates';

export function WhileSignedIn(): ReactNode {
  useKeepUserInStep();
  return (
    <>
      <LiveUpdates />
      <ClientTexts />
    </>
  );
}
