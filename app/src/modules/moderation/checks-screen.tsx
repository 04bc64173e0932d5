import { qualificationsApi, type QualificationToCheck } from '@tradesman/contract/api/qualifications';
import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../data/connection';
import { useQualificationsToCheck } from '../../data/operator';
import { SHOWS_OWN_ERRORS, useSend } from '../../data/use-endpoint';
import { useSteadyList } from '../../data/use-steady-list';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { ListRow } from '../../ui/list-row';
import { Outcome } from '../../ui/outcome';
import { PagedList } from '../../ui/paged-list';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Stack } from '../../ui/stack';
import { QualificationFacts } from '../people/qualifications/qualification-facts';
import { ReasonSheet } from '../people/reporting/reason-sheet';
import { PhotoStrip } from '../photos/photo-strip';

export function ChecksScreen(): ReactNode {
  const { t } = useTranslation('moderation');
  const queue = useSteadyList(useQualificationsToCheck());
  return (
    <Screen back scroll={false} title={t('checks.title')}>
      <PagedList
        query={queue}
        renderItem={(qualification) => (
          <CheckCard
            key={qualification.version}
            qualification={qualification}
            isDecided={queue.hasLeft(qualification)}
          />
        )}
        empty={<EmptyState icon={BadgeCheck} title={t('checks.none')} message={t('checks.noneHint')} />}
      />
    </Screen>
  );
}

interface CheckCardProps {
  qualification: QualificationToCheck;
  isDecided: boolean;
}

function CheckCard({ qualification, isDecided }: CheckCardProps): ReactNode {
  const { t } = useTranslation('moderation');
  const online = useOnline();
  const check = useSend(qualificationsApi.judge);
  const reject = useSend(qualificationsApi.judge, SHOWS_OWN_ERRORS);
  const [rejecting, setRejecting] = useState(false);
  const { id, version, title, tradespersonId, tradespersonName } = qualification;
  const decision =
    (check.isSuccess && 'qualification_checked') || (reject.isSuccess && 'qualification_rejected');
  return (
    <Card label={title}>
      <ListRow
        strong
        title={tradespersonName || t('kinds.profile')}
        onPress={() => router.push(`/tradesperson/${tradespersonId}`)}
      />
      <Row gap={3}>
        <PhotoStrip urls={[qualification.photoUrl]} />
        <Stack grow>
          <QualificationFacts qualification={qualification} />
        </Stack>
      </Row>
      {decision || isDecided ? (
        <Outcome
          small
          tone={check.isSuccess ? 'good' : 'muted'}
          label={t(decision ? `log.actions.${decision}` : 'operator.decided')}
        />
      ) : (
        <Row>
          <Button
            small
            grow
            variant="secondary"
            label={t('checks.reject')}
            onPress={() => setRejecting(true)}
          />
          <Button
            small
            grow
            label={t('checks.accept')}
            busy={check.isPending}
            disabled={!online}
            onPress={() => check.mutate({ params: { id }, body: { status: 'checked', version } })}
          />
        </Row>
      )}
      {rejecting && (
        <ReasonSheet
          action="qualification_rejected"
          title={title}
          consequence={t('checks.consequence')}
          saveLabel={t('checks.reject')}
          send={(given) =>
            reject.mutateAsync({ params: { id }, body: { status: 'rejected', version, ...given } })
          }
          onClose={() => setRejecting(false)}
        />
      )}
    </Card>
  );
}
