import type { Enquiry } from '@tradesman/contract/api/enquiries';
import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../../data/connection';
import { useWhileOnCall } from '../../../data/on-call';
import { useNow } from '../../../data/session';
import { dotted, useFormats } from '../../../text/formats';
import { Badge } from '../../../ui/badge';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Columns } from '../../../ui/columns';
import { Icon } from '../../../ui/icon';
import { Row } from '../../../ui/row';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { Touchable } from '../../../ui/touchable';
import { localExpiryOf } from '../../jobs/quotes/job-stage';
import type { QuoteProps } from '../../jobs/quotes/quote-terms';
import { MessagesButton } from '../../messages/messages-button';
import { CallButton } from '../../people/call-button';
import { useSayRating } from '../../people/use-say-rating';
import { PersonAvatar } from '../../photos/person-avatar';
import { lastOfferOf, stateOfCall } from './call-state';
import { OfferTerms } from './offer-terms';

interface OfferCardProps {
  job: Enquiry['jobs'][number];
  isSoonest: boolean;
  onAccept: (offer: QuoteProps) => void;
}

/** One person's offer, or why there is none. */
export function OfferCard({ job, isSoonest, onAccept }: OfferCardProps): ReactNode {
  const { t } = useTranslation('helpNow');
  const formats = useFormats();
  const online = useOnline();
  const sayRating = useSayRating();
  const onCall = useWhileOnCall(job.onCall);
  const { tradesperson, standing, distanceKm, enquiry } = job;
  const { id, displayName: name } = tradesperson;
  const state = stateOfCall(job, useNow());
  const quote = state === 'offered' && lastOfferOf(job);
  const distance = distanceKm !== null && formats.distance(distanceKm);
  const silence = onCall ? 'waiting' : 'offCall';
  const news = state === 'waiting' ? (enquiry?.answered ? 'wrote' : silence) : state;

  return (
    <Card label={name}>
      <Row>
        <Stack grow>
          <Touchable
            aria-label={dotted(name, sayRating(standing), distance)}
            onPress={() => router.push(`/tradesperson/${id}`)}
          >
            <Columns gap={3}>
              <PersonAvatar name={name} photoUrl={tradesperson.photoUrl} size="medium" />
              <Stack gap={0.5} grow>
                <Row gap={1}>
                  <Text variant="heading" level="none" numberOfLines={2}>
                    {name}
                  </Text>
                  {standing.checked && <Icon icon={BadgeCheck} color="primary" />}
                </Row>
                <Text variant="small" color="muted">
                  {dotted(sayRating({ ...standing, checked: false }), distance)}
                </Text>
              </Stack>
            </Columns>
          </Touchable>
        </Stack>
        {(news === 'wrote' || job.unreadMessages > 0) && <MessagesButton about={job} />}
        <CallButton person={{ name, phone: state === 'declined' ? null : (onCall?.phone ?? null) }} />
      </Row>
      {quote && (
        <>
          <OfferTerms job={job} quote={quote} />
          <Stack gap={1.5}>
            <Button
              variant={isSoonest ? 'primary' : 'secondary'}
              label={t('offers.accept', { name })}
              disabled={!online}
              onPress={() => onAccept({ job, quote })}
            />
            <Text variant="small" color="muted" align="center">
              {t('offers.standsUntil', { time: formats.time(localExpiryOf(quote)) })}
            </Text>
          </Stack>
        </>
      )}
      {news !== 'offered' && (
        <Badge
          label={t(`offers.state.${news}`)}
          {...(news === 'waiting' && { tone: 'waiting', icon: Clock })}
        />
      )}
      {state === 'declined' && !!enquiry?.reason && <Text color="muted">{enquiry.reason}</Text>}
    </Card>
  );
}
