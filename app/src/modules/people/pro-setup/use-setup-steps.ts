import { useOwnAvailability } from '../../../data/availability';
import { useOwnProfile, useOwnServices } from '../../../data/tradespeople';

interface SetupStep {
  name: 'profile' | 'service' | 'hours';
  path: string;
  done: boolean;
}

/** What a tradesperson must do before anyone can book them. Empty until that is known. */
export function useSetupSteps(): SetupStep[] {
  const profile = useOwnProfile().data;
  const services = useOwnServices().data;
  const hours = useOwnAvailability().data;
  if (profile === undefined || !services || !hours) return [];
  return [
    { name: 'profile', path: '/pro/profile', done: !!profile },
    { name: 'service', path: '/pro/profile?tab=services', done: services.items.length > 0 },
    { name: 'hours', path: '/pro/availability', done: hours.rules.length > 0 },
  ];
}
