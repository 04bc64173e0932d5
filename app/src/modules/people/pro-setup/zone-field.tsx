import { zoneNameParts } from '@tradesman/contract/text/zone-names';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTimezones } from '../../../data/tradespeople';
import { useDevice } from '../../../device/device';
import { useFormats } from '../../../text/formats';
import { bindToForm } from '../../../ui/form-fields';
import { SelectField } from '../../../ui/select-field';

interface ZoneFieldProps {
  value: string;
  onChange: (timezone: string) => void;
  error?: string;
}

function ZoneField(field: ZoneFieldProps): ReactNode {
  const { t } = useTranslation('tradespeople', { keyPrefix: 'edit' });
  const { locale } = useDevice();
  const { language } = useFormats();
  const known = useTimezones().data?.names ?? [];
  const options = [...new Set([field.value, locale.timezone, ...known])].map((name) => {
    const parts = zoneNameParts(name, language);
    return { value: name, label: parts.at(-1) ?? name, hint: parts.join('/') };
  });
  return (
    <SelectField icon={Globe} label={t('timezone')} hint={t('timezoneHint')} options={options} {...field} />
  );
}

export const FormZoneField = bindToForm(ZoneField);
