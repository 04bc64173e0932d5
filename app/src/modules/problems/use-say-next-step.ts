import type { Problem } from '@tradesman/contract/api/problems';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../data/session';

export function useSayNextStep(): (problem: Problem) => string {
  const { t } = useTranslation('problems');
  const { role } = useUser();
  return ({ status, returnVisit, otherName: name }) => {
    // The two can still settle it while it waits for an operator.
    const hasVisitAhead = returnVisit === 'offered' || returnVisit === 'booked';
    if (status !== 'open' && !hasVisitAhead) return t(`next.${status}`);
    return t(`next.${role}.${returnVisit ?? 'talk'}`, { name });
  };
}
