import House from 'lucide-react-native/icons/house';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RadioGroup } from '../../../ui/radio-group';
import { AddressField } from '../../places/address-field';
import type { TypedProfile } from './profile-form';

export function BaseFields(): ReactNode {
  const { t } = useTranslation('tradespeople', { keyPrefix: 'edit' });
  const base = useController<TypedProfile, 'base'>({ name: 'base' });
  const kind = useController<TypedProfile, 'baseKind'>({ name: 'baseKind' });
  const address = base.field.value;
  return (
    <>
      <AddressField
        acceptsTown
        offersSaved={false}
        label={t('base')}
        error={base.fieldState.error?.message}
        value={address && { ...address, line: address.line || t('savedBase') }}
        onChange={(picked) => {
          base.field.onChange(picked);
          kind.field.onChange(null);
        }}
      />
      {address && kind.field.value !== 'as_saved' && (
        <RadioGroup
          label={t('baseKind')}
          value={kind.field.value}
          onChange={kind.field.onChange}
          error={kind.fieldState.error?.message}
          options={[
            { value: 'premises', label: t('premises'), hint: t('premisesHint'), icon: Store },
            { value: 'home', label: t('home'), hint: t('homeHint'), icon: House },
          ]}
        />
      )}
    </>
  );
}
