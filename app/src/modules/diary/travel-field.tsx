import Bike from 'lucide-react-native/icons/bike';
import Building from 'lucide-react-native/icons/building';
import Footprints from 'lucide-react-native/icons/footprints';
import TimerOff from 'lucide-react-native/icons/timer-off';
import Trees from 'lucide-react-native/icons/trees';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import type { Choice } from '../../ui/choice';
import { bindToForm } from '../../ui/form-fields';
import { RadioGroup } from '../../ui/radio-group';
import { SelectField } from '../../ui/select-field';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';

// Slower than the speedometer, since they are applied to a straight line.
const WAYS = [
  { name: 'foot', kmh: 4, icon: Footprints },
  { name: 'bike', kmh: 12, icon: Bike },
  { name: 'town', kmh: 20, icon: Building },
  { name: 'country', kmh: 45, icon: Trees },
] as const;

type Speed = number | null;

interface TravelFieldProps {
  value: Speed | undefined;
  onChange: (kmh: Speed) => void;
}

function useWays(kmh?: Speed): Choice<Speed>[] {
  const { t } = useTranslation('availability', { keyPrefix: 'travel' });
  const ways: Choice<Speed>[] = [
    ...WAYS.map((way) => ({
      value: way.kmh,
      label: t(way.name),
      hint: t('speed', { kmh: way.kmh }),
      icon: way.icon,
    })),
    { value: null, label: t('none'), icon: TimerOff },
  ];
  // The API takes any speed.
  if (kmh && !WAYS.some((way) => way.kmh === kmh))
    ways.push({ value: kmh, label: t('own'), hint: t('speed', { kmh }) });
  return ways;
}

function TravelField(field: TravelFieldProps): ReactNode {
  const { t } = useTranslation('availability', { keyPrefix: 'travel' });
  return <SelectField label={t('label')} options={useWays(field.value)} {...field} />;
}

export const FormTravelField = bindToForm(TravelField);

interface TravelSheetProps {
  onAnswer: (kmh: Speed) => void;
  onClose: () => void;
}

/** The last question of the set-up. It has no default, since a wrong speed would offer times that cannot be kept. */
export function TravelSheet({ onAnswer, onClose }: TravelSheetProps): ReactNode {
  const { t } = useTranslation(['availability', 'ui']);
  const [kmh, setKmh] = useState<Speed>();
  const save = (
    <Button
      label={t('ui:save')}
      disabled={kmh === undefined}
      onPress={() => kmh !== undefined && onAnswer(kmh)}
    />
  );
  return (
    <Sheet title={t('betweenJobs')} footer={save} onClose={onClose}>
      <Text color="muted">{t('travel.hint')}</Text>
      <RadioGroup label={t('travel.label')} options={useWays()} value={kmh} onChange={setKmh} />
    </Sheet>
  );
}
