import type { ClashCause } from '@tradesman/contract/api/availability';
import type { Booking } from '@tradesman/contract/api/bookings';
import { isOwnJob } from '@tradesman/contract/rules/booking-state';
import { CONTESTS } from '@tradesman/contract/rules/booking-status';
import { contestDeadline, deadlineToAnswer } from '@tradesman/contract/rules/disagreements';
import { takesReason } from '@tradesman/contract/rules/transitions';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { failedWith } from '../../../data/client';
import { useOnline } from '../../../data/connection';
import { useNow } from '../../../data/session';
import { SHOWS_OWN_ERRORS } from '../../../data/use-endpoint';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { ConfirmSheet } from '../../../ui/confirm-sheet';
import { useCloseGuard } from '../../../ui/use-close-guard';
import { useCloseWhen } from '../../../ui/use-close-when';
import { ReasonField } from '../reason-field';
import { partEndedBy } from '../visits/part-ended';
import { useJobEndings } from '../visits/use-series-actions';
import type { Offer, OfferedEvent } from './offers';
import { StatusOutcome } from './status-badge';
import { useBookingWords } from './use-booking-words';
import { useSendTransition } from './use-send-transition';

export interface Question {
  offer: Offer;
  /** As it was at the tap, so that the wording holds still while the answer arrives. */
  booking: Booking;
  /** Another booking, still in progress as this one starts. */
  unfinished?: Booking;
  clash?: ClashCause;
}

type Wording =
  | Exclude<OfferedEvent, 'start_undone' | 'completion_undone'>
  | 'cancelledLate'
  | 'cancelledOwn'
  | 'startedOwn'
  | 'completedOwn'
  | 'wasThereAndWorked';

function wordingOf({ event, to }: Offer, isOwn: boolean, hasBegun: boolean): Wording {
  if (isOwn && (event === 'cancelled' || event === 'started' || event === 'completed')) return `${event}Own`;
  if (event === 'cancelled' && hasBegun) return 'cancelledLate';
  return event === 'was_there' && to !== 'cancelled' ? 'wasThereAndWorked' : (event as Wording);
}

interface ActionSheetProps extends Question {
  /** Whether the booking, as it is now, still allows this. */
  isOffered: boolean;
  onClose: () => void;
}

export function ActionSheet(props: ActionSheetProps): ReactNode {
  const { offer, booking, unfinished, clash, isOffered, onClose } = props;
  const { t } = useTranslation(['actions', 'availability', 'bookings', 'visits']);
  const now = useNow();
  const online = useOnline();
  const { other, when, deadline } = useBookingWords(booking);
  const { send, isPending, error, answer } = useSendTransition(booking, SHOWS_OWN_ERRORS);
  const [reason, setReason] = useState('');
  const guard = useCloseGuard(!answer && reason.trim() !== '', onClose);
  const wholeJob = useJobEndings(booking, onClose);
  useCloseWhen(!isOffered && !isPending && !answer && !error && !wholeJob.sheet, onClose);
  if (wholeJob.sheet) return wholeJob.sheet;

  const { ask, event, to } = offer;
  const hasBegun = now >= new Date(booking.slotStart);
  const wording = wordingOf(offer, isOwnJob(booking), hasBegun);
  const needsReason = offer.needsReason?.(booking, now);
  const reasonFault = failedWith(error, 'reason_required', 'invalid')
    ? (error.fields.reason ?? error.message)
    : null;
  const facts = {
    name: other.displayName,
    when,
    status: t(`bookings:status.${to}`),
    until: deadline(deadlineToAnswer(booking, offer.actor)),
    answerBy: deadline(contestDeadline({ at: now.toISOString() }, booking)),
  };
  const partly = partEndedBy(event, booking);
  const instead = partly && wholeJob[partly.ending];
  return (
    <ConfirmSheet
      title={partly ? t(`visits:${partly.ending}.${partly.part}`) : t(`question.${wording}.title`)}
      message={partly ? t(`visits:${partly.ending}.message`, facts) : t(`question.${wording}.message`, facts)}
      confirmLabel={t(`question.${wording}.confirm`)}
      cancelLabel={event === 'cancelled' ? t('keep') : undefined}
      danger={takesReason(to) && ask !== 'dispute'}
      busy={isPending}
      disabled={!online}
      error={reasonFault ? null : error?.message}
      outcome={answer && <StatusOutcome booking={answer} silent />}
      onConfirm={() => send(offer, reason)}
      onClose={guard.close}
    >
      {partly && instead && (
        <Button
          small
          variant="secondary"
          label={t(`visits:${partly.ending}.instead`)}
          disabled={instead.disabled || isPending || !!answer}
          onPress={instead.onPress}
        />
      )}
      {clash && <Banner tone="waiting" message={t(`availability:clashes.why.${clash}`)} />}
      {unfinished && (
        <Banner
          tone="waiting"
          message={t('stillInProgress', {
            job: unfinished.serviceName,
            name: unfinished.customer.displayName,
          })}
        />
      )}
      {CONTESTS.some((contest) => contest === event) && (
        <Banner tone="muted" message={t('onceUntil', facts)} />
      )}
      {ask === 'status' && takesReason(to) && (
        <ReasonField
          isNeeded={needsReason}
          hint={needsReason && !hasBegun ? t('reasonNeeded') : undefined}
          error={reasonFault}
          value={reason}
          onChangeText={setReason}
        />
      )}
      {guard.question}
    </ConfirmSheet>
  );
}
