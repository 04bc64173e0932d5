import type { Booking } from '@tradesman/contract/api/bookings';
import { canRaiseProblemFrom } from '@tradesman/contract/rules/problems';
import { router } from 'expo-router';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../data/connection';
import { useNow, useUser } from '../../data/session';
import type { MenuAction } from '../people/reporting/person-menu';
import { RaiseProblemSheet } from './raise-problem-sheet';

interface ProblemActions {
  actions: MenuAction[];
  sheet: ReactNode;
}

/** For a booking's menu, and never a button: most jobs have no problem. */
export function useProblemActions(booking: Booking): ProblemActions {
  const { t } = useTranslation('problems');
  const isCustomer = useUser().role === 'customer';
  const canRaise = canRaiseProblemFrom(booking, useNow()) && isCustomer;
  const online = useOnline();
  const [isRaising, setRaising] = useState(false);

  const action = booking.problemStatus
    ? { label: t('see'), onPress: () => router.navigate(`/problem/${booking.jobId}`) }
    : canRaise && { label: t('raise.action'), disabled: !online, onPress: () => setRaising(true) };
  return {
    actions: action ? [{ ...action, icon: MessageSquareWarning }] : [],
    sheet: isRaising && <RaiseProblemSheet booking={booking} onClose={() => setRaising(false)} />,
  };
}
