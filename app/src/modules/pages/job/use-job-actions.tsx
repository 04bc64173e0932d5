import type { Job, JobEnding } from '@tradesman/contract/api/jobs';
import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../../data/connection';
import { useUser } from '../../../data/session';
import { EndJobSheet, wordingOfEnding } from '../../jobs/end-job-sheet';
import { CloseEnquirySheet } from '../../jobs/enquiries/close-enquiry-sheet';
import { hasPrice, openQuotesOf, stageOf, visitsWantedBy } from '../../jobs/quotes/job-stage';
import type { MenuAction } from '../../people/reporting/person-menu';

interface JobActions {
  /** For the footer, the likeliest last. */
  main: MenuAction[];
  /** Ends an open enquiry. It stands at the foot of the page, out of the thumb's way. */
  wayOut?: MenuAction;
  /** For the menu. */
  others: MenuAction[];
  sheet: ReactNode;
}

/** All but the answers to an open quote. `asked` holds every job of a customer's enquiry. */
export function useJobActions(job: Job, asked: Job[]): JobActions {
  const { t } = useTranslation('enquiries');
  const { role } = useUser();
  const online = useOnline();
  const [askedEnding, askEnding] = useState<JobEnding>();
  const [closingId, setClosingId] = useState<string>();
  const openId = asked.find(({ enquiry }) => enquiry?.status === 'open')?.enquiry?.id;

  function ending(status: JobEnding): MenuAction {
    const wording = wordingOfEnding(job, status);
    return {
      label: t(`end.${wording}.action`),
      icon: status === 'completed' ? CheckCheck : X,
      danger: status !== 'completed',
      disabled: !online,
      onPress: () => askEnding(status),
    };
  }
  const endings = job.endings.map(ending);

  function ofCustomer(): Omit<JobActions, 'sheet'> {
    const cameToNothing =
      asked.length > 0 && asked.every((each) => ['declined', 'closed', 'lapsed'].includes(stageOf(each)));
    const askAgain = {
      label: t('askOthers'),
      icon: Users,
      onPress: () => router.push(`/ask?from=${job.id}`),
    };
    const closing = (id: string): MenuAction => ({
      label: t('close.action'),
      icon: X,
      disabled: !online,
      onPress: () => setClosingId(id),
    });
    return {
      main: cameToNothing ? [askAgain] : [],
      wayOut: openId ? closing(openId) : undefined,
      others: openId && asked.length === 1 ? [] : endings,
    };
  }

  function ofTradesperson(): Omit<JobActions, 'sheet'> {
    const open = openQuotesOf(job);
    const isAsked = job.enquiry?.status === 'open';
    const visits = visitsWantedBy(job);
    const offer = job.takesQuotes &&
      open.every(hasPrice) && {
        label: t(`offer.${visits}`),
        icon: CalendarPlus,
        onPress: () => router.push(`/pro/offer/${job.id}`),
      };
    const quote = job.takesQuotes &&
      !open.some(hasPrice) && {
        label: t(job.agreedPrice === null || isAsked ? 'offer.quote' : 'offer.extra'),
        icon: ReceiptText,
        onPress: () => router.push(`/pro/quote/${job.id}`),
      };
    const due = isAsked
      ? [open.length + job.bookings.length === 0 && offer, quote]
      : [job.awaitsDates && offer];
    const main = due.filter((action) => action !== false);
    const wayOut = isAsked && open.length === 0 ? endings[0] : undefined;
    const rest = [quote, offer, ...endings].filter((action) => action !== false);
    return { main, wayOut, others: rest.filter((action) => ![...main, wayOut].includes(action)) };
  }

  const sheet = askedEnding ? (
    <EndJobSheet job={job} ending={askedEnding} onClose={() => askEnding(undefined)} />
  ) : (
    closingId && (
      <CloseEnquirySheet id={closingId} isOpen={!!openId} onClose={() => setClosingId(undefined)} />
    )
  );
  return { ...(role === 'customer' ? ofCustomer() : ofTradesperson()), sheet };
}
