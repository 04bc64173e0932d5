import type { Qualification } from '@tradesman/contract/api/qualifications';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dotted, useFormats } from '../../../text/formats';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';

export function QualificationFacts({ qualification }: { qualification: Qualification }): ReactNode {
  const { t } = useTranslation('qualifications');
  const { dateWithYear } = useFormats();
  const { kind, title, issuer, number, expiresOn } = qualification;
  return (
    <Stack gap={0}>
      <Text variant="strong">{title}</Text>
      <Text variant="small" color="muted">
        {dotted(t(`kinds.${kind}`), issuer, number)}
      </Text>
      <Text variant="small" color="muted">
        {expiresOn ? t('validUntil', { date: dateWithYear(expiresOn) }) : t('neverExpires')}
      </Text>
    </Stack>
  );
}
