import type { JobCost, PastJob } from '@tradesman/contract/api/logbook';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Image from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { dotted, useFormats } from '../../../text/formats';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Columns } from '../../../ui/columns';
import { Row } from '../../../ui/row';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { SIZE, space } from '../../../ui/tokens';
import { useCramped } from '../../../ui/use-cramped';
import { MAX_BUTTONS, type Action } from '../../jobs/bookings/action-button';
import { BookingSummary } from '../../jobs/bookings/booking-summary';
import { useNextSteps } from '../../jobs/bookings/next-steps';
import { useBookingWords } from '../../jobs/bookings/use-booking-words';
import { useSayExtent } from '../../jobs/visits/use-say-extent';
import { VisitStatuses } from '../../jobs/visits/visit-statuses';

const FIT_BESIDE_COST = 2;

const toButton = (action: Action): ReactNode => (
  <Button key={action.label} {...action} small variant="quiet" />
);

export function PastJobCard({ job, namesAddress }: { job: PastJob; namesAddress: boolean }): ReactNode {
  const { t } = useTranslation('logbook');
  const formats = useFormats();
  const isCramped = useCramped();
  const { other, when } = useBookingWords(job);
  const { status, series, entry } = job;
  const { note, photoCount, costs, invoiceIds } = entry;
  const extent = useSayExtent(series);
  const date = status === 'completed' ? formats.shortDate(job.localStart) : when;
  const invoices = {
    icon: FileText,
    label: t('invoices', { count: invoiceIds.length }),
    // The booking lists them all.
    onPress: () => router.push(invoiceIds.length > 1 ? `/booking/${job.id}` : `/invoice/${invoiceIds[0]}`),
  };
  const photos = {
    icon: Image,
    label: t('photos', { count: photoCount }),
    onPress: () => router.push(`/booking/${job.id}`),
  };
  const steps = Object.values(useNextSteps(job, true)).map(toButton);
  // The photos give way first, since the card itself opens the same screen.
  const kept = [...(invoiceIds.length > 0 ? [invoices] : []), ...(photoCount > 0 ? [photos] : [])]
    .slice(0, MAX_BUTTONS - steps.length)
    .map(toButton);
  const [beside, below] =
    kept.length + steps.length <= FIT_BESIDE_COST ? [[...kept, ...steps], []] : [kept, steps];
  return (
    <Card gap={0}>
      <BookingSummary booking={job}>
        <Text variant="small" color="muted">
          {dotted(other.displayName, date, extent, namesAddress && job.addressLabel)}
        </Text>
        {!!note && <Text numberOfLines={3}>{note}</Text>}
        {series?.nearby.some((visit) => visit.status !== status) && <VisitStatuses series={series} />}
      </BookingSummary>
      {beside.length + costs.length > 0 && (
        <Stack gap={0} style={styles.foot}>
          <Columns align="start">
            <Row wrap grow gap={0}>
              {beside}
            </Row>
            <Stack gap={0} justify="center" style={isCramped ? styles.costsBelow : styles.costs}>
              {costs.map((cost) => (
                <Cost key={cost.currency} {...cost} />
              ))}
            </Stack>
          </Columns>
          <Row wrap gap={0}>
            {below}
          </Row>
        </Stack>
      )}
    </Card>
  );
}

function Cost({ amount, currency, due }: JobCost): ReactNode {
  const { t } = useTranslation('logbook', { keyPrefix: 'cost' });
  const formats = useFormats();
  const isPartPaid = !!due && due !== amount;
  function standing(): string {
    if (due === null) return t('agreed');
    if (due === 0) return t('paid');
    return isPartPaid ? t('partDue', { amount: formats.money(due, currency) }) : t('due');
  }
  return (
    <Text variant="strong" align="right">
      {formats.money(amount, currency)}
      {isPartPaid ? '\n' : ' '}
      <Text variant="small" color={due ? 'waiting' : 'muted'}>
        {standing()}
      </Text>
    </Text>
  );
}

// The buttons' words line up with the card's, and their touch area takes in its padding.
const styles = StyleSheet.create({
  foot: { marginStart: -space(2), marginBottom: -space(3) },
  costsBelow: { marginStart: space(2), marginBottom: space(3) },
  costs: { minHeight: SIZE.touch, maxWidth: '50%' },
});
