import type { Trade } from '@tradesman/contract/rules/trades';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUsedTradespeople } from '../../../data/bookings';
import { dotted, useFormats } from '../../../text/formats';
import { Card } from '../../../ui/card';
import { Chip } from '../../../ui/chip';
import { ListRow } from '../../../ui/list-row';
import { MoreButton } from '../../../ui/more-button';
import { itemsOf } from '../../../ui/paged-list';
import { Sheet } from '../../../ui/sheet';
import { PersonAvatar } from '../../photos/person-avatar';

/** A chip that lists the tradespeople whom the customer can book again. */
export function UsedTradespeople({ trade }: { trade: Trade | undefined }): ReactNode {
  const { t } = useTranslation('bookings', { keyPrefix: 'list' });
  const formats = useFormats();
  const [open, setOpen] = useState(false);
  const used = useUsedTradespeople(trade);
  const people = itemsOf(used.data);
  if (people.length === 0) return null;

  function visit(id: string): void {
    setOpen(false);
    router.push(`/tradesperson/${id}`);
  }
  return (
    <>
      <Chip label={t('usedShort')} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={t('used')} onClose={() => setOpen(false)}>
          <Card divided>
            {people.map(({ id, displayName, photoUrl, trades, completedJobs }) => (
              <ListRow
                key={id}
                leading={<PersonAvatar name={displayName} photoUrl={photoUrl} size="small" />}
                title={displayName}
                detail={dotted(formats.trades(trades), t('jobs', { count: completedJobs }))}
                onPress={() => visit(id)}
              />
            ))}
          </Card>
          <MoreButton query={used} />
        </Sheet>
      )}
    </>
  );
}
