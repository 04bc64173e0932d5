import type { Tradesperson } from '@tradesman/contract/api/tradespeople';
import { roughly } from '@tradesman/contract/rules/profile';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../../text/formats';
import { Card } from '../../../ui/card';
import { Icon } from '../../../ui/icon';
import { Row } from '../../../ui/row';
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
    <Card gap={2}>
      {ratingAvg === null ? (
        <Figure icon={<StarIcon lit={false} size="medium" />} value={t('new')} sample={t('noReviews')} />
      ) : (
        <Figure
          icon={<StarIcon size="medium" />}
          value={formats.rating(ratingAvg)}
          sample={t('reviews', { count: ratingCount })}
        />
      )}
      {jobsKept && (
        <Figure
          icon={<Icon icon={CalendarCheck} color="primary" />}
          value={t('kept', {
            kept: Math.round(jobsKept.share * jobsKept.sampleSize),
            all: jobsKept.sampleSize,
          })}
        />
      )}
      {timeToAnswer && (
        <Figure
          icon={<Icon icon={Clock} color="primary" />}
          value={t('answers', { duration: formats.duration(roughly(timeToAnswer.medianMinutes)) })}
          sample={t('requests', { count: timeToAnswer.sampleSize })}
        />
      )}
    </Card>
  );
}

function Figure({ icon, value, sample }: { icon: ReactNode; value: string; sample?: string }): ReactNode {
  return (
    <Row accessible gap={3}>
      {icon}
      <Text grow>
        {value}
        {!!sample && <Text variant="small" color="muted">{` · ${sample}`}</Text>}
      </Text>
    </Row>
  );
}
