import type { Invoice } from '@tradesman/contract/api/invoices';
import type { Job } from '@tradesman/contract/api/jobs';
import { isOwnJob } from '@tradesman/contract/rules/booking-state';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../../data/connection';
import { useUser } from '../../../data/session';
import { useFormats } from '../../../text/formats';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { LinkSheet } from '../../jobs/links/link-sheet';
import type { MenuAction } from '../../people/reporting/person-menu';
import { CreditSheet } from './credit-sheet';

interface IssuerActions {
  /** For the menu. */
  actions: MenuAction[];
  /** An own client learns of an invoice only through their link. */
  offer?: ReactNode;
  sheet?: ReactNode;
}

/** What a tradesperson can do with their invoice, apart from its payments. */
export function useIssuerActions(invoice: Invoice, job: Job | undefined): IssuerActions {
  const { t } = useTranslation(['invoices', 'door']);
  const { role } = useUser();
  const disabled = !useOnline();
  const total = useFormats().money(invoice.total, invoice.currency);
  const [open, setOpen] = useState<'send' | 'credit' | 'correct'>();
  const close = (): void => setOpen(undefined);
  if (role !== 'tradesperson' || !job) return { actions: [] };

  const { id, kind, number, status, due } = invoice;
  const isCancelled = status === 'credited';
  const isOnLink = isOwnJob(job);
  const openCorrection = (): void => router.replace(`/pro/invoice/${job.id}?corrects=${id}`);
  const send = { icon: Share2, label: t('send.action'), disabled, onPress: () => setOpen('send') };
  const correct = {
    icon: Pencil,
    label: t(isCancelled ? 'correct.anew' : 'correct.action'),
    disabled,
    onPress: isCancelled ? openCorrection : () => setOpen('correct'),
  };
  const credit = {
    icon: Undo2,
    label: t('credit.action'),
    danger: true,
    disabled,
    onPress: () => setOpen('credit'),
  };

  const hello = t('door:texts.hello', { tradesperson: job.tradesperson.displayName });
  const sheets = {
    send: (
      <LinkSheet job={job} message={`${hello} ${t(`send.${kind}`, { number, total })}`} onClose={close} />
    ),
    credit: <CreditSheet invoice={invoice} purpose="credit" onIssued={close} onClose={close} />,
    correct: <CreditSheet invoice={invoice} purpose="correct" onIssued={openCorrection} onClose={close} />,
  };
  return {
    actions: [
      isOnLink && send,
      kind === 'invoice' && job.takesInvoices && correct,
      !isCancelled && credit,
    ].filter((action) => action !== false),
    offer: isOnLink && due > 0 && (
      <Banner
        icon={Share2}
        message={t('send.offer', { name: invoice.clientName })}
        trailing={
          <Button
            small
            variant="quiet"
            label={t('door:link.send')}
            disabled={disabled}
            onPress={send.onPress}
          />
        }
      />
    ),
    sheet: open && sheets[open],
  };
}
