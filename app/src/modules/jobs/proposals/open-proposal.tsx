import type { Booking, Proposal } from '@tradesman/contract/api/bookings';
import { proposalsApi } from '@tradesman/contract/api/proposals';
import { confirmsRequest, type LapseCause } from '@tradesman/contract/rules/proposals';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookingChange } from '../../../data/bookings';
import { useOnline } from '../../../data/connection';
import { dotted, useFormats } from '../../../text/formats';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { ConfirmSheet } from '../../../ui/confirm-sheet';
import { IconButton } from '../../../ui/icon-button';
import { Row } from '../../../ui/row';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { useBookingWords } from '../bookings/use-booking-words';

/** The time and the price that are on offer, and a time that was until it lapsed. */
export function OpenProposal({ booking }: { booking: Booking }): ReactNode {
  const { openProposals, lapsedProposal } = booking;
  return (
    <>
      {openProposals.map((proposal) => (
        <ProposalCard key={proposal.id} booking={booking} proposal={proposal} />
      ))}
      {lapsedProposal && (
        <ProposalCard booking={booking} proposal={lapsedProposal} lapse={lapsedProposal.cause} />
      )}
    </>
  );
}

interface ProposalCardProps {
  booking: Booking;
  proposal: Proposal;
  lapse?: LapseCause;
}

function ProposalCard({ booking, proposal, lapse }: ProposalCardProps): ReactNode {
  const { t } = useTranslation('proposals');
  const formats = useFormats();
  const online = useOnline();
  const { id: otherId, displayName: name } = useBookingWords(booking).other;
  const answer = useBookingChange(proposalsApi.answer);
  const [asking, setAsking] = useState(false);

  const { id: proposalId, proposedBy, localStart, price } = proposal;
  const isTheirs = proposedBy === otherId;
  const ending = isTheirs ? 'declined' : 'withdrawn';
  const terms = dotted(
    localStart && formats.dateAndTime(localStart),
    localStart && formats.zoneNote(localStart, booking.timezone),
    price !== null && formats.money(price, booking.currency),
  );
  const close = (): void => setAsking(false);
  const send = (status: 'accepted' | typeof ending): void =>
    answer.mutate({ params: { id: booking.id, proposalId }, body: { status } }, { onSettled: close });

  function explain(): [overline: string, note?: string] {
    if (lapse) return [t('lapsed.title'), t(`lapsed.${lapse}`)];
    if (!isTheirs) return [t('yours'), t('waiting', { name })];
    return [t('theirs', { name }), confirmsRequest(proposal, booking) ? t('confirms') : undefined];
  }
  const [overline, note] = explain();
  return (
    <Card>
      <Row align="start">
        <Stack gap={1} grow>
          <Text variant="smallStrong" color={lapse ? 'muted' : 'waiting'}>
            {overline}
          </Text>
          <Text variant="heading" level="none" color={lapse && 'muted'}>
            {terms}
          </Text>
          {!!note && (
            <Text variant="small" color="muted">
              {note}
            </Text>
          )}
        </Stack>
        {/* A lapsed one stays until its proposer, who is waiting for an answer, has seen why none came. */}
        {!(lapse && isTheirs) && (
          <IconButton
            icon={X}
            label={`${t(`${ending}.action`)}, ${terms}`}
            disabled={!online || answer.isPending}
            onPress={() => (lapse ? send(ending) : setAsking(true))}
          />
        )}
      </Row>
      {isTheirs && !lapse && (
        <Button
          label={t('accept')}
          spokenLabel={`${t('accept')}, ${terms}`}
          busy={answer.isPending && !asking}
          disabled={!online}
          onPress={() => send('accepted')}
        />
      )}
      {asking && (
        <ConfirmSheet
          danger
          title={t(`${ending}.title`)}
          message={terms}
          confirmLabel={t(`${ending}.action`)}
          busy={answer.isPending}
          onConfirm={() => send(ending)}
          onClose={close}
        />
      )}
    </Card>
  );
}
