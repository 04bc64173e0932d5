import type { Booking } from '@tradesman/contract/api/bookings';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../../data/session';
import { Badge } from '../../../ui/badge';
import { Row } from '../../../ui/row';
import { UnreadBadge } from '../unread-badge';

/** On a booking's card: what the user has yet to read or answer. */
export function AwaitingYou({
  booking,
  forWholeJob,
}: {
  booking: Booking;
  forWholeJob?: boolean;
}): ReactNode {
  const { t } = useTranslation('bookings');
  const { id, role } = useUser();
  const { unreadMessages, openProposals, noShow, series } = booking;
  const proposals = [...openProposals, ...((forWholeJob && booking.laterMoves) || [])];
  const hasProposal = proposals.some(({ proposedBy }) => proposedBy !== id);
  const hasClaim =
    (noShow?.side === role && !!noShow.localDeadline) ||
    (!!forWholeJob && !!series?.noShows?.some(({ side }) => side === role));
  if (!hasProposal && !hasClaim && unreadMessages === 0) return null;
  return (
    <Row wrap gap={1}>
      {hasClaim && <Badge tone="danger" icon={CircleAlert} label={t('awaiting.claim')} />}
      {hasProposal && <Badge tone="waiting" icon={CalendarClock} label={t('awaiting.proposal')} />}
      <UnreadBadge count={unreadMessages} />
    </Row>
  );
}
