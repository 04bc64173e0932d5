import type { Tradesperson } from '@tradesman/contract/api/tradespeople';
import { roughly } from '@tradesman/contract/rules/profile';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../../text/formats';
import { Text } from '../../../ui/text';

export function WhatToExpect({ tradesperson }: { tradesperson: Tradesperson }): ReactNode {
  const { t } = useTranslation('bookings');
  const formats = useFormats();
  const { timeToAnswer } = tradesperson.reliability;
  const duration = timeToAnswer && formats.duration(roughly(timeToAnswer.medianMinutes));
  const answer = tradesperson.confirmsAtOnce
    ? t('calendar.confirmedAtOnce')
    : duration && t('calendar.answersWithin', { duration });
  return (
    <Text variant="small" color="muted">
      {answer && `${answer} `}
      {t('calendar.nothingToPay')}
    </Text>
  );
}
