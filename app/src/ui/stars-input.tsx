import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, type FieldProps } from './field';
import { Row } from './row';
import { ONE_TO_FIVE, StarIcon } from './stars';
import { RADIUS, space } from './tokens';
import { Touchable } from './touchable';

interface StarsInputProps extends FieldProps {
  value: number | undefined;
  onChange: (stars: number) => void;
}

export function StarsInput({ value = 0, onChange, ...field }: StarsInputProps): ReactNode {
  const { t } = useTranslation('ui');
  return (
    <Field {...field}>
      <Row role="radiogroup" aria-label={field.label} gap={1} justify="center">
        {ONE_TO_FIVE.map((star) => (
          <Touchable
            key={star}
            role="radio"
            aria-checked={star === value}
            aria-label={t('stars', { count: star })}
            onPress={() => onChange(star)}
            style={{ padding: space(2), borderRadius: RADIUS.control }}
          >
            <StarIcon lit={star <= value} size="huge" />
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}
