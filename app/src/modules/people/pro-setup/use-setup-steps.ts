import { SETUP_STEPS, stepsLeft, type SetupStepName } from '@tradesman/contract/rules/set-up';
import { useOwnAvailability } from '../../../data/availability';
import { useOwnProfile, useOwnServices } from '../../../data/tradespeople';
import { usePlannableDates } from './use-plannable-dates';

export interface SetupStep {
  name: SetupStepName | 'link';
  path: string;
  done: boolean;
}

const PATHS: Record<SetupStepName, string> = {
  profile: '/pro/profile',
  service: '/pro/profile?tab=services',
  hours: '/pro/availability',
};

/** What a tradesperson must do before anyone can book them. Empty until that is known. */
export function useSetupSteps(): SetupStep[] {
  const profile = useOwnProfile().data;
  const services = useOwnServices().data;
  const hours = useOwnAvailability().data;
  const today = usePlannableDates().min;
  if (profile === undefined || !services || !hours) return [];
  const left = stepsLeft({ hasProfile: !!profile, hasService: services.items.length > 0, hours }, today);
  return SETUP_STEPS.map((name) => ({ name, path: PATHS[name], done: !left.includes(name) }));
}

export function useLacksHours(): boolean {
  return useSetupSteps().some(({ name, done }) => name === 'hours' && !done);
}
