import { hazardIn } from '@tradesman/contract/rules/hazards';
import type { Trade } from '@tradesman/contract/rules/trades';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../ui/banner';

const WITH_OWN_ADVICE = ['plumber', 'electrician', 'locksmith'] as const;

/** It gives way to a hazard's safety advice: nobody who smells gas should be looking for a stopcock. */
export function Meanwhile({
  trade,
  description,
}: {
  trade: Trade | undefined;
  description: string;
}): ReactNode {
  const { t } = useTranslation('helpNow', { keyPrefix: 'meanwhile' });
  if (!trade || hazardIn(description)) return null;
  const subject = WITH_OWN_ADVICE.find((each) => each === trade) ?? 'damage';
  return <Banner announce icon={LifeBuoy} title={t('title')} message={t(`advice.${subject}`)} />;
}
