import type { ExtraHours } from '@tradesman/contract/rules/working-hours';
import { sayPeriod } from '@tradesman/contract/text/working-week';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dotted, useFormats } from '../../text/formats';
import { Banner } from '../../ui/banner';
import { Chip } from '../../ui/chip';
import { Field } from '../../ui/field';
import { bindToForm } from '../../ui/form-fields';
import { Row } from '../../ui/row';
import { ExtraHoursSheet } from './extra-hours-sheet';
import { inOrder } from './periods';

interface ExtraHoursFieldProps {
  value: ExtraHours[];
  onChange: (extraHours: ExtraHours[]) => void;
  error?: string;
  blockedDates: string[];
}

function ExtraHoursField({ value: added, onChange, error, blockedDates }: ExtraHoursFieldProps): ReactNode {
  const { t } = useTranslation('availability', { keyPrefix: 'extra' });
  const formats = useFormats();
  const [adding, setAdding] = useState(false);
  const overruled = blockedDates.filter((blocked) => added.some(({ date }) => date === blocked));

  return (
    <Field label={t('title')} hideLabel={added.length === 0} error={error}>
      <Row wrap>
        {added.map((extra) => {
          const when = `${formats.shortDate(extra.date)}, ${sayPeriod(extra, formats)}`;
          return (
            <Chip
              key={when}
              selected
              icon={X}
              label={when}
              aria-label={t('remove', { when })}
              onPress={() => onChange(added.filter((kept) => kept !== extra))}
            />
          );
        })}
        <Chip icon={CalendarPlus} label={t('add')} onPress={() => setAdding(true)} />
      </Row>
      <Banner
        announce
        tone="waiting"
        message={
          overruled.length > 0 && t('overruled', { dates: dotted(...overruled.map(formats.shortDate)) })
        }
      />
      {adding && (
        <ExtraHoursSheet
          blockedDates={blockedDates}
          onClose={() => setAdding(false)}
          onDone={(extra) => {
            onChange(inOrder([...added, extra]));
            setAdding(false);
          }}
        />
      )}
    </Field>
  );
}

export const FormExtraHours = bindToForm(ExtraHoursField);
