import type { Takings } from '@tradesman/contract/api/invoices';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTakings } from '../../../data/invoices';
import { useFormats } from '../../../text/formats';
import { Badge } from '../../../ui/badge';
import { Card } from '../../../ui/card';
import { Icon } from '../../../ui/icon';
import { ListRow } from '../../../ui/list-row';
import { Loaded } from '../../../ui/loaded';
import { Row } from '../../../ui/row';
import { Skeleton } from '../../../ui/skeleton';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { space, useColors } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';

const MONTHS_DRAWN = 6;

/** A card for each currency, since they are never added together. */
export function TakingsCards(): ReactNode {
  const { t } = useTranslation('invoices', { keyPrefix: 'takings' });
  return (
    <Loaded query={useTakings()} skeleton={<Skeleton count={1} />}>
      {({ items }) =>
        items.length > 0 ? (
          items.map((takings) => (
            <Card key={takings.currency} divided>
              <ThisMonth takings={takings} />
              <OwedRow
                takings={takings}
                onPress={() => router.push(`/pro/invoices?tab=${takings.owed > 0 ? 'owed' : 'all'}`)}
              />
            </Card>
          ))
        ) : (
          <Card divided>
            <ListRow
              icon={FileText}
              title={t('title')}
              detail={t('purpose')}
              onPress={() => router.push('/pro/invoices?tab=all')}
            />
          </Card>
        )
      }
    </Loaded>
  );
}

function ThisMonth({ takings: { months, currency } }: { takings: Takings }): ReactNode {
  const { t } = useTranslation('invoices', { keyPrefix: 'takings' });
  const formats = useFormats();
  const colors = useColors();
  const drawn = months.slice(-MONTHS_DRAWN);
  const latest = drawn.at(-1);
  const top = Math.max(...drawn.map(({ paid }) => paid)) || 1;
  if (!latest) return null;
  return (
    <Touchable onPress={() => router.push('/pro/invoices?tab=months')}>
      <Row wrap justify="between" align="end" padY={3}>
        <Stack gap={0} style={styles.figure}>
          <Text variant="small" color="muted">
            {t('paidIn', { month: formats.monthName(`${latest.month}-01`) })}
          </Text>
          <Text variant="title" level="none">
            {formats.money(latest.paid, currency)}
          </Text>
        </Stack>
        <Row aria-hidden gap={1} align="end" style={styles.chart}>
          {drawn.map((each) => (
            <View
              key={each.month}
              style={[
                styles.bar,
                each !== latest && styles.past,
                { height: `${(100 * each.paid) / top}%`, backgroundColor: colors.primary },
              ]}
            />
          ))}
        </Row>
      </Row>
    </Touchable>
  );
}

export function OwedRow({ takings, onPress }: { takings: Takings; onPress?: () => void }): ReactNode {
  const { t } = useTranslation('invoices', { keyPrefix: 'takings' });
  const { owed, currency, unpaidInvoices, overdueInvoices } = takings;
  const amount = useFormats().money(owed, currency);
  return (
    <ListRow
      strong
      title={owed > 0 ? t('toCome', { amount }) : t('nothingOwed')}
      detail={owed > 0 ? t('invoices', { count: unpaidInvoices }) : null}
      aside={
        overdueInvoices > 0 && (
          <Badge tone="waiting" icon={Clock} label={t('overdue', { count: overdueInvoices })} />
        )
      }
      trailing={onPress && <Icon icon={ChevronRight} />}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  figure: { maxWidth: '100%' },
  chart: { height: space(11), marginBottom: space(1) },
  bar: {
    width: space(3.5),
    minHeight: space(0.5),
    borderTopLeftRadius: space(1),
    borderTopRightRadius: space(1),
  },
  past: { opacity: 0.3 },
});
