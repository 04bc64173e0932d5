import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from '../../ui/field';
import { PickerField } from '../../ui/picker-field';
import { addressText, type Address } from './address';
import { AddressSheet, type AddressOptions } from './address-sheet';

interface AddressFieldProps extends FieldProps, AddressOptions {
  value: Address | null | undefined;
  onChange: (address: Address) => void;
}

export function AddressField(props: AddressFieldProps): ReactNode {
  const { value, onChange, acceptsTown, offersSaved, near, ...field } = props;
  const { t } = useTranslation('places');
  const [picking, setPicking] = useState(false);
  return (
    <>
      <PickerField
        {...field}
        icon={MapPin}
        text={value && addressText(value)}
        placeholder={t('choose')}
        actionLabel={value ? t('change') : undefined}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <AddressSheet
          title={field.label}
          acceptsTown={acceptsTown}
          offersSaved={offersSaved}
          near={near ?? value ?? undefined}
          onPick={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
