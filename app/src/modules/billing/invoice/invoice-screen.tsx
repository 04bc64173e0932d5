import type { Invoice } from '@tradesman/contract/api/invoices';
import { otherParty } from '@tradesman/contract/rules/transitions';
import { router, useLocalSearchParams } from 'expo-router';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useInvoice } from '../../../data/invoices';
import { useJob } from '../../../data/jobs';
import { useUser } from '../../../data/session';
import { useFormats } from '../../../text/formats';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { Loaded, type QueryState } from '../../../ui/loaded';
import { LoadingScreen } from '../../../ui/loading-screen';
import { Row } from '../../../ui/row';
import { Screen } from '../../../ui/screen';
import { TitleAction } from '../../../ui/section';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { LinesCard } from '../../jobs/lines/lines-card';
import { usePdfButton } from '../../jobs/lines/use-pdf-button';
import { PersonMenu } from '../../people/reporting/person-menu';
import { InvoiceStatus } from '../invoice-status';
import { OverAgreedBanner } from '../over-agreed-banner';
import { useInvoiceWords } from '../use-invoice-words';
import { HowToPay, NoWayToPay } from './how-to-pay';
import { Payments } from './payments';
import { SaidPaidBanner } from './said-paid';
import { useIssuerActions } from './use-issuer-actions';
import { usePayingFooter } from './use-paying-footer';

/** An invoice or a credit note, for either party. */
export function InvoiceScreen(): ReactNode {
  const query = useInvoice(useLocalSearchParams<{ id: string }>().id);
  if (query.data) return <WholeInvoice key={query.data.id} invoice={query.data} query={query} />;
  return <LoadingScreen query={query} onRefresh={query.refetch} />;
}

function WholeInvoice({ invoice, query }: { invoice: Invoice; query: QueryState<Invoice> }): ReactNode {
  const { t } = useTranslation('invoices');
  const formats = useFormats();
  const { role } = useUser();
  const { name } = useInvoiceWords(invoice);
  const { jobId, kind, counterpart, currency, note } = invoice;
  const job = useJob(jobId).data;
  const issuer = useIssuerActions(invoice, job);
  const paying = usePayingFooter(invoice);
  const onlyVisit = job?.bookings.length === 1 ? job.bookings[0] : undefined;
  return (
    <Screen
      back
      title={name}
      onRefresh={query.refetch}
      footer={paying.footer}
      action={job && <PersonMenu person={job[otherParty(role)]} jobId={jobId} actions={issuer.actions} />}
    >
      <Loaded query={query}>{() => <Headline invoice={invoice} />}</Loaded>
      <OverAgreedBanner over={invoice.overAgreed} currency={currency} />
      <SaidPaidBanner invoice={invoice} />
      <NoWayToPay invoice={invoice} />
      {issuer.offer}
      {role === 'customer' && <HowToPay invoice={invoice} />}
      <LinesCard priced={invoice} />
      {!!note && (
        <Card>
          <Text>{note}</Text>
        </Card>
      )}
      <Payments invoice={invoice} />
      {role === 'tradesperson' && <HowToPay invoice={invoice} />}
      <Card divided>
        {counterpart && (
          <ListRow
            icon={Undo2}
            title={t(`counterpart.${kind}`, { number: counterpart.number })}
            onPress={() => router.replace(`/invoice/${counterpart.id}`)}
          />
        )}
        <ListRow
          icon={Wrench}
          title={invoice.title}
          detail={t('openJob')}
          onPress={() => router.navigate(onlyVisit ? `/booking/${onlyVisit.id}` : `/job/${jobId}`)}
        />
      </Card>
      {invoice.due > 0 && (
        <Text variant="small" color="muted">
          {t('issuedOn', { date: formats.dateWithYear(invoice.issuedOn) })}
        </Text>
      )}
      {issuer.sheet}
      {paying.sheet}
    </Screen>
  );
}

function Headline({ invoice }: { invoice: Invoice }): ReactNode {
  const { t } = useTranslation('invoices');
  const { role } = useUser();
  const { amount, standing } = useInvoiceWords(invoice);
  const pdf = usePdfButton('invoice', invoice.id, invoice.number);
  return (
    <Stack gap={1}>
      <Row justify="between" wrap>
        <Stack role="status">
          <InvoiceStatus invoice={invoice} />
        </Stack>
        <TitleAction>
          <Button {...pdf} />
        </TitleAction>
      </Row>
      <Text variant="title" level={2}>
        {amount}
      </Text>
      <Text variant="strong">
        {role === 'customer'
          ? t('from', { name: invoice.sellerName })
          : t('to', { name: invoice.clientName })}
      </Text>
      <Text color="muted">{standing}</Text>
    </Stack>
  );
}
