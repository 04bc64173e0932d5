import { hasHours, type Hours } from './working-hours';

/** What a tradesperson must do before anyone can book them, in order. */
export const SETUP_STEPS = ['profile', 'service', 'hours'] as const;
export type SetupStepName = (typeof SETUP_STEPS)[number];

export interface Setup {
  hasProfile: boolean;
  hasService: boolean;
  hours: Hours | null;
}

/** The tradesperson's checklist and the operators' list of accounts both ask this. */
export function stepsLeft({ hasProfile, hasService, hours }: Setup, today: string): SetupStepName[] {
  const isDone = { profile: hasProfile, service: hasService, hours: !!hours && hasHours(hours, today) };
  return SETUP_STEPS.filter((step) => !isDone[step]);
}
