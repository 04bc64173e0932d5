import type { Booking } from '@tradesman/contract/api/bookings';
import { isOwnJob } from '@tradesman/contract/rules/booking-state';
import { canMove } from '@tradesman/contract/rules/proposals';
import { canQuoteFrom } from '@tradesman/contract/rules/quotes';
import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import Tag from 'lucide-react-native/icons/tag';
import UserX from 'lucide-react-native/icons/user-x';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../../data/connection';
import { useNow, useUser } from '../../../data/session';
import { useAddToCalendar } from '../../calendars/use-add-to-calendar';
import type { Action } from '../../jobs/bookings/action-button';
import { useNextSteps } from '../../jobs/bookings/next-steps';
import type { OfferedEvent, Prompt } from '../../jobs/bookings/offers';
import type { BookingActions } from '../../jobs/bookings/use-booking-actions';
import { useOwnJobActions } from '../../jobs/own-jobs/use-own-job-actions';
import { TimeSheet } from '../../jobs/proposals/time-sheet';
import { useDoorActions } from '../../jobs/use-door-actions';
import { useAnotherVisit, useJobEndings } from '../../jobs/visits/use-series-actions';
import type { MenuAction } from '../../people/reporting/person-menu';
import { hasContact } from '../../places/address';

/** All that is neither the main action nor an answer to the prompt. Those that most deserve a button come first. */
export function useOtherActions(
  booking: Booking,
  { open }: BookingActions,
  { prompt, hasOpenQuote }: { prompt: Prompt | undefined; hasOpenQuote: boolean },
): { others: MenuAction[]; menuOnly: MenuAction[]; sheet: ReactNode } {
  const { t } = useTranslation(['proposals', 'quotes', 'enquiries', 'visits']);
  const { role } = useUser();
  const now = useNow();
  const online = useOnline();
  const { onward, again } = useNextSteps(booking);
  const endings = useJobEndings(booking);
  const anotherVisit = useAnotherVisit(booking);
  const addToCalendar = useAddToCalendar(booking);
  const door = useDoorActions(booking);
  const own = useOwnJobActions(booking);
  const [proposing, setProposing] = useState(false);
  const isMovable = canMove(booking, now);
  // The other party may end the booking while the sheet is open. The screen behind it says what happened.
  if (proposing && !isMovable) setProposing(false);

  const unprompted = (event: OfferedEvent): Action | undefined =>
    prompt?.answers.includes(event) ? undefined : open[event];
  const proposeTime = {
    label: t(booking.series?.place?.unit === 'day' ? 'visits:moveDay' : 'proposeTime'),
    disabled: !online,
    onPress: () => setProposing(true),
  };
  const quote = {
    label: t(booking.agreedPrice === null ? 'enquiries:offer.quote' : 'enquiries:offer.extra'),
    onPress: () => router.push(`/pro/quote/${booking.jobId}`),
  };
  const wholeJob = { label: t('quotes:wholeJob'), onPress: () => router.navigate(`/job/${booking.jobId}`) };
  const report = unprompted('no_show') ?? unprompted('nobody_came') ?? unprompted('nobody_came_yet');
  const candidates = [
    { icon: CalendarClock, action: own.move },
    { icon: Pencil, action: own.edit },
    { icon: Plus, action: own.addVisit },
    { icon: X, action: unprompted('cancelled'), danger: true },
    { icon: ArrowRight, action: hasOpenQuote && onward },
    { icon: Repeat, action: again },
    { icon: CalendarClock, action: isMovable && proposeTime },
    { icon: CheckCheck, action: endings.completed },
    { icon: Tag, action: role === 'tradesperson' && canQuoteFrom(booking, now) && quote },
    { icon: Plus, action: anotherVisit },
    { icon: ClipboardList, action: booking.quoted && wholeJob },
    { icon: CalendarPlus, action: addToCalendar },
    { icon: CalendarX, action: endings.cancelled, danger: true },
    { icon: UserX, action: report, danger: true },
  ];
  const others = candidates.flatMap(({ action, ...look }) => (action ? { ...action, ...look } : []));
  // A link earns a button only where whoever is at the door has no account.
  const needsLink = isOwnJob(booking) || hasContact(booking);
  return {
    others: needsLink ? [...others, ...door.actions] : others,
    menuOnly: needsLink ? [] : door.actions,
    sheet: proposing ? (
      <TimeSheet booking={booking} onClose={() => setProposing(false)} />
    ) : (
      (endings.sheet ?? own.sheet ?? door.sheet)
    ),
  };
}
