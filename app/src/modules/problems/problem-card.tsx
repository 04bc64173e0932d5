import type { Problem } from '@tradesman/contract/api/problems';
import type { ProblemStatus } from '@tradesman/contract/rules/problems';
import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import Quote from 'lucide-react-native/icons/quote';
import Scale from 'lucide-react-native/icons/scale';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../data/session';
import { Badge } from '../../ui/badge';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import type { Tone } from '../../ui/tokens';
import { PhotoStrip } from '../photos/photo-strip';

export const PROBLEM_LOOKS: Record<ProblemStatus, { icon: LucideIcon; tone: Tone }> = {
  open: { icon: MessageSquareWarning, tone: 'waiting' },
  referred: { icon: Scale, tone: 'waiting' },
  settled: { icon: CircleCheck, tone: 'good' },
  upheld: { icon: Scale, tone: 'muted' },
  dismissed: { icon: Scale, tone: 'muted' },
  lapsed: { icon: X, tone: 'muted' },
};

/** What the customer said and showed, and how it stands. */
export function ProblemCard({ problem }: { problem: Problem }): ReactNode {
  const { t } = useTranslation('problems');
  const { role } = useUser();
  const { status, description, photoUrls, operatorNote } = problem;
  return (
    <Card>
      <Badge {...PROBLEM_LOOKS[status]} label={t(`status.${status}`)} />
      {!!description && <Text selectable>{description}</Text>}
      <PhotoStrip urls={photoUrls} deletable={role === 'customer'} />
      <Banner tone="muted" icon={Quote} title={t('note')} message={operatorNote} />
    </Card>
  );
}
