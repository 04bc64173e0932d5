import type { Problem } from '@tradesman/contract/api/problems';
import { isUnsettledProblem } from '@tradesman/contract/rules/problems';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../data/connection';
import { useProblemChange } from '../../data/problems';
import { useNow } from '../../data/session';
import { useFormats } from '../../text/formats';
import { Button } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';

/** When the problem goes to the operators, what they can do, and the way to send it sooner. */
export function Referral({ problem }: { problem: Problem }): ReactNode {
  const { t } = useTranslation('problems');
  const formats = useFormats();
  const now = useNow();
  const online = useOnline();
  const change = useProblemChange();
  const [isAsking, setAsking] = useState(false);
  const close = (): void => setAsking(false);
  const { id, status, changes, localReferableAt, localReferralAt } = problem;
  if (status === 'settled' || status === 'lapsed') return null;

  const isTooSoon = status === 'open' && now < new Date(localReferableAt);
  const dates = [
    isTooSoon && t('refer.from', { when: formats.dateAndTime(localReferableAt) }),
    localReferralAt && t('refer.byItself', { date: formats.shortDate(localReferralAt) }),
  ];
  const paragraphs = [dates, [isUnsettledProblem(status) && t('operatorsSee'), t('noRefund')]]
    .map((parts) => parts.filter(Boolean).join(' '))
    .filter(Boolean);
  return (
    <Stack gap={2}>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph} variant="small" color="muted">
          {paragraph}
        </Text>
      ))}
      {changes.includes('referred') && (
        <Button
          variant="quiet"
          label={t('refer.action')}
          disabled={!online}
          onPress={() => setAsking(true)}
        />
      )}
      {isAsking && (
        <ConfirmSheet
          title={t('refer.question')}
          message={`${t('operatorsSee')} ${t('noRefund')}`}
          confirmLabel={t('raise.send')}
          busy={change.isPending}
          disabled={!online}
          onConfirm={() =>
            change.mutate({ params: { id }, body: { status: 'referred' } }, { onSettled: close })
          }
          onClose={close}
        />
      )}
    </Stack>
  );
}
