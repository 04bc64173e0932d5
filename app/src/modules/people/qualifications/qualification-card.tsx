import type { Qualification } from '@tradesman/contract/api/qualifications';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../../text/formats';
import { Badge } from '../../../ui/badge';
import { Banner } from '../../../ui/banner';
import { Card } from '../../../ui/card';
import { Text } from '../../../ui/text';
import { QualificationFacts } from './qualification-facts';

const LOOKS = {
  self_declared: { tone: 'muted', icon: Clock },
  checked: { tone: 'good', icon: BadgeCheck },
  rejected: { tone: 'danger', icon: CircleAlert },
  lapsed: { tone: 'danger', icon: CircleAlert },
} as const;

interface QualificationCardProps {
  qualification: Qualification;
  onPress: () => void;
}

export function QualificationCard({ qualification, onPress }: QualificationCardProps): ReactNode {
  const { t } = useTranslation('qualifications');
  const { dateWithYear } = useFormats();
  const { status, checkedOn, expiresOn, lapsesSoon, rejectionReason, withheld } = qualification;
  const hidden = status === 'rejected' || status === 'lapsed';
  const expiry = expiresOn && { date: dateWithYear(expiresOn) };
  return (
    <Card gap={2} onPress={onPress}>
      <QualificationFacts qualification={qualification} />
      <Badge
        {...LOOKS[status]}
        label={t(`status.${status}`, { date: checkedOn ? dateWithYear(checkedOn) : '' })}
      />
      {!!rejectionReason && <Text>{rejectionReason}</Text>}
      {(hidden || withheld) && (
        <Text variant="small" color="muted">
          {t(hidden ? 'hidden' : 'withheld')}
        </Text>
      )}
      {!hidden && lapsesSoon && !!expiry && <Banner tone="waiting" message={t('lapsesSoon', expiry)} />}
    </Card>
  );
}
