import type { Booking } from '@tradesman/contract/api/bookings';
import { proposalsApi } from '@tradesman/contract/api/proposals';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookingChange } from '../../../data/bookings';
import { useOnline } from '../../../data/connection';
import { dotted, useFormats } from '../../../text/formats';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Row } from '../../../ui/row';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { useBookingWords } from '../bookings/use-booking-words';

export function OpenProposal({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation('proposals');
  const formats = useFormats();
  const online = useOnline();
  const { id: otherId, displayName: name } = useBookingWords(booking).other;
  const answer = useBookingChange(proposalsApi.answer);
  if (!booking.openProposal) return null;

  const { id: proposalId, proposedBy, localStart, price } = booking.openProposal;
  const isTheirs = proposedBy === otherId;
  const terms = dotted(
    localStart && formats.dateAndTime(localStart),
    localStart && formats.zoneNote(localStart, booking.timezone),
    price !== null && formats.money(price, booking.currency),
  );
  // Not Decline, which a request shows on the same screen.
  const labels = { accepted: t('accept'), declined: t('turnDown') };
  return (
    <Card>
      <Stack gap={1}>
        <Text variant="smallStrong" color="waiting">
          {isTheirs ? t('theirs', { name }) : t('yours')}
        </Text>
        <Text variant="heading" level="none">
          {terms}
        </Text>
        {!isTheirs && (
          <Text variant="small" color="muted">
            {t('waiting', { name })}
          </Text>
        )}
      </Stack>
      {isTheirs && (
        <Row gap={3}>
          {(['declined', 'accepted'] as const).map((status) => (
            <Button
              key={status}
              grow
              variant={status === 'accepted' ? 'primary' : 'secondary'}
              label={labels[status]}
              spokenLabel={`${labels[status]}, ${terms}`}
              busy={answer.isPending && answer.variables.body.status === status}
              disabled={!online}
              onPress={() => answer.mutate({ params: { id: booking.id, proposalId }, body: { status } })}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}
