import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSavedAddresses } from '../../../data/account';
import { Badge } from '../../../ui/badge';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { EmptyState } from '../../../ui/empty-state';
import { Loaded } from '../../../ui/loaded';
import { Screen } from '../../../ui/screen';
import { SavedAddressRow } from '../../places/saved-address-list';

export function SavedAddressesScreen(): ReactNode {
  const { t } = useTranslation('account');
  const addresses = useSavedAddresses();
  return (
    <Screen
      title={t('addresses.title')}
      back
      onRefresh={addresses.refetch}
      footer={
        <Button icon={Plus} label={t('addresses.add')} onPress={() => router.push('/account/address')} />
      }
    >
      <Loaded query={addresses}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState icon={MapPin} title={t('addresses.none')} message={t('addresses.noneHint')} />
          ) : (
            <Card divided>
              {items.map((address) => (
                <SavedAddressRow
                  key={address.id}
                  address={address}
                  icon={MapPin}
                  aside={
                    address.isDefault ? <Badge tone="primary" label={t('addresses.default')} /> : undefined
                  }
                  onPress={() => router.push(`/account/address?id=${address.id}`)}
                />
              ))}
            </Card>
          )
        }
      </Loaded>
    </Screen>
  );
}
