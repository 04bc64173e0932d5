import type { Tradesperson } from '@tradesman/contract/api/tradespeople';
import { haversineKm, roundKm, type Position } from '@tradesman/contract/rules/distance';
import { LONGEST_TITLE, serviceToBook } from '@tradesman/contract/rules/profile';
import { baseOf } from '@tradesman/contract/rules/service-area';
import { sayRates } from '@tradesman/contract/text/rates';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ServiceAreaMap } from '../../../map/service-area-map';
import { useFormats, dotted } from '../../../text/formats';
import { Badge } from '../../../ui/badge';
import { Button } from '../../../ui/button';
import { Columns } from '../../../ui/columns';
import { Row } from '../../../ui/row';
import { Section } from '../../../ui/section';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { OnCallLine } from '../../people/on-call-line';
import { ShownQualifications } from '../../people/qualifications/shown-qualifications';
import { ServiceRows } from '../../people/service-rows';
import { PastWork } from '../../photos/past-work';
import { PersonAvatar } from '../../photos/person-avatar';
import { ReviewList } from '../../reviews/review-list';
import type { BookingWishes } from './booking-wishes';
import { NextFreeTimes } from './next-free-times';
import { ProfileFigures } from './profile-figures';
import { WorkingHours } from './working-hours';

interface ProfileDetailsProps {
  tradesperson: Tradesperson;
  /** Where the customer was searching. */
  from?: Position;
  /** The service that the search showed. */
  serviceId?: string;
  onBook?: (wishes: BookingWishes) => void;
}

export function ProfileDetails({ tradesperson, from, serviceId, onBook }: ProfileDetailsProps): ReactNode {
  const { t } = useTranslation(['tradespeople', 'helpNow']);
  const formats = useFormats();
  const { id, displayName, photoUrl, trades, bio, skills, services, serviceRadiusKm: km } = tradesperson;
  const base = baseOf(tradesperson);
  const distance = from && formats.distance(roundKm(haversineKm(from, base)));
  const service = serviceToBook(services, serviceId);
  return (
    <>
      <Columns gap={3}>
        <PersonAvatar name={displayName} photoUrl={photoUrl} size="large" />
        <Stack gap={0} grow>
          <Text variant={displayName.length > LONGEST_TITLE ? 'heading' : 'title'} level={1}>
            {displayName}
          </Text>
          <Text variant="small" color="muted">
            {dotted(formats.trades(trades), distance, t('travels', { km }))}
          </Text>
        </Stack>
      </Columns>
      <ProfileFigures tradesperson={tradesperson} />
      <OnCallLine person={tradesperson} />
      {onBook && tradesperson.onCall && (
        <Button
          variant="secondary"
          label={t('helpNow:askThem')}
          onPress={() => router.push({ pathname: '/help', params: { to: id, trade: trades[0] } })}
        />
      )}
      <ShownQualifications qualifications={tradesperson.qualifications} />
      {onBook && service && (
        <NextFreeTimes
          service={service}
          near={from}
          onPress={({ start }) => onBook({ serviceId: service.id, start })}
        />
      )}
      {bio.trim() !== '' && <Text>{bio.trim()}</Text>}
      {skills.length > 0 && (
        <Row wrap role="group" aria-label={t('skills')}>
          {skills.map((skill) => (
            <Stack key={skill} style={{ maxWidth: '100%' }}>
              <Badge label={skill} />
            </Stack>
          ))}
        </Row>
      )}
      {services.length > 0 && (
        <Section title={t('services')} hint={sayRates(tradesperson, formats)}>
          <ServiceRows services={services} onPress={onBook && (({ id }) => onBook({ serviceId: id }))} />
        </Section>
      )}
      <WorkingHours tradesperson={tradesperson} />
      <PastWork tradespersonId={id} />
      <ReviewList tradespersonId={id} />
      <Section title={t('serviceArea')} hint={t('within', { km })}>
        <ServiceAreaMap base={base} radiusKm={km} />
      </Section>
    </>
  );
}
