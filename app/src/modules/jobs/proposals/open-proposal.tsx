import type { Booking, Proposal } from '@tradesman/contract/api/bookings';
import { proposalsApi } from '@tradesman/contract/api/proposals';
import { confirmsRequest, type LapseCause } from '@tradesman/contract/rules/proposals';
import Check from 'lucide-react-native/icons/check';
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
import { Outcome } from '../../../ui/outcome';
import { Row } from '../../../ui/row';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { useJustChanged } from '../../../ui/use-just-changed';
import { useBookingWords } from '../bookings/use-booking-words';

/** The time and the price that are on offer, and a time that was until it lapsed. */
export function OpenProposal({
  booking,
  compact,
}: Pick<ProposalCardProps, 'booking' | 'compact'>): ReactNode {
  const { openProposals, acceptedProposals, lapsedProposal } = booking;
  // Those on show at a tap on Accept keep their places, or a second tap would accept the other.
  const [kept, keep] = useState<string[]>([]);
  const ids = [...new Set([...kept, ...openProposals.map(({ id }) => id)])];
  const known = [...openProposals, ...acceptedProposals];
  const shown = ids.flatMap((id) => known.find((proposal) => proposal.id === id) ?? []);
  const isSettling = useJustChanged(shown.map(({ id }) => id).join());
  return (
    <>
      {shown.map((proposal) => (
        <ProposalCard
          key={proposal.id}
          booking={booking}
          proposal={proposal}
          compact={compact}
          isSettling={isSettling}
          onAccept={() => keep(ids)}
        />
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
  /** The booking has no room for another labelled button, so Accept is a tick that asks first. */
  compact?: boolean;
  /** The terms on show have just changed, so a tap was meant for others. */
  isSettling?: boolean;
  onAccept?: () => void;
}

function ProposalCard({
  booking,
  proposal,
  lapse,
  compact,
  isSettling,
  onAccept,
}: ProposalCardProps): ReactNode {
  const { t } = useTranslation('proposals');
  const formats = useFormats();
  const online = useOnline();
  const { id: otherId, displayName: name } = useBookingWords(booking).other;
  const answer = useBookingChange(proposalsApi.answer);
  const [asking, setAsking] = useState<'toAccept' | 'toEnd'>();

  const { id: proposalId, proposedBy, localStart, price } = proposal;
  const isTheirs = proposedBy === otherId;
  const isAccepted = proposal.status === 'accepted';
  const canAccept = isTheirs && !lapse && !isAccepted;
  const ending = isTheirs ? 'declined' : 'withdrawn';
  const terms = dotted(
    localStart && formats.dateAndTime(localStart),
    localStart && formats.zoneNote(localStart, booking.timezone),
    price !== null && formats.money(price, booking.currency),
  );
  const close = (): void => setAsking(undefined);
  const send = (status: 'accepted' | typeof ending): void =>
    answer.mutate({ params: { id: booking.id, proposalId }, body: { status } }, { onSettled: close });

  function accept(): void {
    onAccept?.();
    send('accepted');
  }

  function explain(): [overline: string, note?: string] {
    if (lapse) return [t('lapsed.title'), t(`lapsed.${lapse}`)];
    if (!isTheirs) return [t('yours'), t('waiting', { name })];
    if (isAccepted) {
      const hasConfirmed = confirmsRequest(proposal, { ...booking, status: proposal.bookingStatus });
      return [t('wasTheirs', { name }), hasConfirmed ? t('hasConfirmed') : undefined];
    }
    return [t('theirs', { name }), confirmsRequest(proposal, booking) ? t('confirms') : undefined];
  }
  const [overline, note] = explain();
  return (
    <Card>
      <Row align="start">
        <Stack gap={1} grow>
          <Text variant="smallStrong" color={lapse || isAccepted ? 'muted' : 'waiting'}>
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
        {!(lapse && isTheirs) && !isAccepted && (
          <IconButton
            icon={X}
            label={`${t(`${ending}.action`)}, ${terms}`}
            disabled={!online || answer.isPending}
            onPress={() => (lapse ? send(ending) : setAsking('toEnd'))}
          />
        )}
        {canAccept && compact && (
          <IconButton
            variant="primary"
            icon={Check}
            label={`${t('accept')}, ${terms}`}
            disabled={!online || isSettling}
            onPress={() => setAsking('toAccept')}
          />
        )}
      </Row>
      {isAccepted && <Outcome label={t('accepted')} />}
      {canAccept && !compact && (
        <Button
          label={t('accept')}
          spokenLabel={`${t('accept')}, ${terms}`}
          busy={answer.isPending && !asking}
          disabled={!online || isSettling}
          onPress={accept}
        />
      )}
      {asking === 'toAccept' && (
        <ConfirmSheet
          title={overline}
          message={terms}
          confirmLabel={t('accept')}
          busy={answer.isPending}
          onConfirm={accept}
          onClose={close}
        />
      )}
      {asking === 'toEnd' && (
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
