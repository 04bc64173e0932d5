import type { Tradesperson } from '@tradesman/contract/api/tradespeople';
import { roughly } from '@tradesman/contract/rules/profile';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../../text/formats';
import { Card } from '../../../ui/card';
import { Divider } from '../../../ui/divider';
import { Row } from '../../../ui/row';
import { Stack } from '../../../ui/stack';
import { StarIcon } from '../../../ui/stars';
import { Text } from '../../../ui/text';

/** The rating, then each measure of reliability whose sample is large enough. */
export function ProfileFigures({ tradesperson }: { tradesperson: Tradesperson }): ReactNode {
  const { t } = useTranslation('tradespeople');
  const formats = useFormats();
  const {
    ratingAvg,
    ratingCount,
    reliability: { jobsKept, timeToAnswer },
  } = tradesperson;
  return (
    <Card>
      <Row align="start">
        {ratingAvg === null ? (
          <Figure value={t('new')} caption={t('noReviews')} />
        ) : (
          <Figure
            icon={<StarIcon />}
            value={formats.rating(ratingAvg)}
            caption={t('reviews', { count: ratingCount })}
          />
        )}
        {jobsKept && (
          <>
            <Divider vertical />
            <Figure
              value={t('kept', {
                kept: Math.round(jobsKept.share * jobsKept.sampleSize),
                all: jobsKept.sampleSize,
              })}
              caption={t('appointments')}
            />
          </>
        )}
        {timeToAnswer && (
          <>
            <Divider vertical />
            <Figure
              value={formats.duration(roughly(timeToAnswer.medianMinutes))}
              caption={`${t('toAnswer')}\n${t('requests', { count: timeToAnswer.sampleSize })}`}
            />
          </>
        )}
      </Row>
    </Card>
  );
}

function Figure({ icon, value, caption }: { icon?: ReactNode; value: string; caption: string }): ReactNode {
  return (
    <Stack accessible grow gap={0} align="center">
      <Row gap={1}>
        {icon}
        <Text variant="strong">{value}</Text>
      </Row>
      <Text variant="small" color="muted" align="center">
        {caption}
      </Text>
    </Stack>
  );
}
