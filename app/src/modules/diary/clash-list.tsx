import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useClashes } from '../../data/availability';
import { dotted, useFormats } from '../../text/formats';
import { Card } from '../../ui/card';
import { ErrorState } from '../../ui/error-state';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { MoreButton } from '../../ui/more-button';
import { Section } from '../../ui/section';

/** The bookings that saved hours, blocked dates or busy time now run into. Draws nothing when there are none. */
export function ClashList(): ReactNode {
  const { t } = useTranslation('availability', { keyPrefix: 'clashes' });
  const formats = useFormats();
  const query = useClashes();
  const clashes = query.data?.pages.flatMap((page) => page.items) ?? [];
  if (clashes.length === 0)
    return query.error && <ErrorState compact error={query.error} onRetry={query.refetch} />;

  return (
    <Section title={t('title')} hint={t('hint')}>
      <Card divided>
        {clashes.map(({ bookingId, localStart, serviceName, customerName, cause }) => (
          <ListRow
            key={bookingId}
            leading={<Icon icon={CircleAlert} color="waiting" />}
            title={formats.dateAndTime(localStart)}
            detail={dotted(t(cause), serviceName, customerName)}
            onPress={() => router.push(`/booking/${bookingId}`)}
          />
        ))}
      </Card>
      <MoreButton query={query} />
    </Section>
  );
}
