import type { Booking } from '@tradesman/contract/api/bookings';
import type { Job } from '@tradesman/contract/api/jobs';
import { isOwnJob } from '@tradesman/contract/rules/booking-state';
import { isActive } from '@tradesman/contract/rules/booking-status';
import { router, useLocalSearchParams } from 'expo-router';
import Share2 from 'lucide-react-native/icons/share-2';
import User from 'lucide-react-native/icons/user';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../data/connection';
import { useUser } from '../../data/session';
import type { MenuAction } from '../people/reporting/person-menu';
import { hasContact } from '../places/address';
import { JobContactSheet } from './job-contact';
import { LinkSheet } from './links/link-sheet';

const SHEETS = { link: LinkSheet, contact: JobContactSheet };

/** For whoever is at the door. A screen opened with `?share=link` starts with the link's sheet. */
export function useDoorActions(job: Booking | Job): { actions: MenuAction[]; sheet: ReactNode } {
  const { t } = useTranslation('door');
  const { role } = useUser();
  const online = useOnline();
  const { share } = useLocalSearchParams<{ share?: string }>();
  const [open, setOpen] = useState<keyof typeof SHEETS | undefined>(share ? 'link' : undefined);

  function close(): void {
    setOpen(undefined);
    if (share) router.setParams({ share: undefined });
  }

  const isUnderWay = 'status' in job ? isActive(job.status) : job.takesQuotes;
  const actions: MenuAction[] = [];
  if (isUnderWay || isOwnJob(job))
    actions.push({
      icon: Share2,
      label: t('link.action'),
      disabled: !online,
      onPress: () => setOpen('link'),
    });
  if (isUnderWay && (isOwnJob(job) || role === 'customer')) {
    const label = hasContact(job) ? t('contact.change') : t('contact.add');
    actions.push({ icon: User, label, disabled: !online, onPress: () => setOpen('contact') });
  }
  const OpenSheet = open && SHEETS[open];
  return { actions, sheet: OpenSheet && <OpenSheet job={job} onClose={close} /> };
}
