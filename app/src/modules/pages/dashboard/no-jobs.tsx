import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../../data/session';
import { useOwnProfile } from '../../../data/tradespeople';
import { EmptyState } from '../../../ui/empty-state';
import { useSetupSteps } from '../../people/pro-setup/use-setup-steps';

export function NoJobs(): ReactNode {
  const { t } = useTranslation('day');
  const { id, suspensionReason } = useUser();
  const isListed = useOwnProfile().data?.active && !suspensionReason;
  const steps = useSetupSteps();
  // Until then the checklist gives the next step.
  if (steps.some((step) => !step.done)) return null;
  if (!isListed || steps.length === 0) return <EmptyState icon={CalendarDays} title={t('empty')} />;
  return (
    <EmptyState
      icon={CircleCheck}
      title={t('bookable')}
      message={t('emptyHint')}
      action={{ label: t('seeProfile'), onPress: () => router.push(`/tradesperson/${id}`) }}
    />
  );
}
