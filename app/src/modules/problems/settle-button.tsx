import type { Problem } from '@tradesman/contract/api/problems';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../data/connection';
import { useProblemChange } from '../../data/problems';
import { Button } from '../../ui/button';
import { useJustChanged } from '../../ui/use-just-changed';
import { useJustUncovered } from '../../ui/use-just-uncovered';

/** The customer's: it settles the problem without a question, since the same button takes that back. */
export function SettleButton({ problem: { id, changes, returnVisit } }: { problem: Problem }): ReactNode {
  const { t } = useTranslation('problems');
  const online = useOnline();
  const change = useProblemChange();
  const status = changes.includes('settled') ? 'settled' : 'open';
  const hasJustChanged = useJustChanged(status);
  const isJustUncovered = useJustUncovered();
  return (
    <Button
      variant={status === 'settled' && returnVisit === 'done' ? 'primary' : 'secondary'}
      label={t(status === 'settled' ? 'settle' : 'reopen')}
      busy={change.isPending}
      disabled={!online || hasJustChanged || isJustUncovered}
      onPress={() => change.mutate({ params: { id }, body: { status } })}
    />
  );
}
