import Bike from 'lucide-react-native/icons/bike';
import Building from 'lucide-react-native/icons/building';
import Footprints from 'lucide-react-native/icons/footprints';
import TimerOff from 'lucide-react-native/icons/timer-off';
import Trees from 'lucide-react-native/icons/trees';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Choice } from '../../ui/choice';
import { bindToForm } from '../../ui/form-fields';
import { RadioGroup } from '../../ui/radio-group';

// Slower than the speedometer, since they are applied to a straight line.
const WAYS = [
  { name: 'foot', kmh: 4, icon: Footprints },
  { name: 'bike', kmh: 12, icon: Bike },
  { name: 'town', kmh: 20, icon: Building },
  { name: 'country', kmh: 45, icon: Trees },
] as const;

interface TravelFieldProps {
  /** Undefined until the question has been answered. */
  value: number | null | undefined;
  onChange: (kmh: number | null) => void;
  error?: string;
}

function TravelField(field: TravelFieldProps): ReactNode {
  const { t } = useTranslation('availability', { keyPrefix: 'travel' });
  const options: Choice<number | null>[] = [
    ...WAYS.map(({ name, kmh, icon }) => ({ value: kmh, label: t(name), hint: t('speed', { kmh }), icon })),
    { value: null, label: t('none'), icon: TimerOff },
  ];
  // The API takes any speed.
  if (field.value && !WAYS.some(({ kmh }) => kmh === field.value)) {
    options.push({ value: field.value, label: t('own'), hint: t('speed', { kmh: field.value }) });
  }
  return <RadioGroup label={t('label')} options={options} {...field} />;
}

export const FormTravelField = bindToForm(TravelField);
