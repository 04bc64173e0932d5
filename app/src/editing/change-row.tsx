import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../ui/list-row';
import { Text } from '../ui/text';

interface ChangeRowProps extends Pick<
  ComponentProps<typeof ListRow>,
  'icon' | 'title' | 'detail' | 'onPress'
> {
  /** Tells screen readers what the icon shows. */
  label?: string;
}

/** A choice that has been made, and that a press reopens. */
export function ChangeRow({ label, ...row }: ChangeRowProps): ReactNode {
  const { t } = useTranslation('bookings');
  const change = t('calendar.change');
  return (
    <ListRow
      {...row}
      strong
      aria-label={[label, row.title, row.detail, change].filter(Boolean).join(', ')}
      aside={
        row.onPress && (
          <Text variant="smallStrong" color="primary">
            {change}
          </Text>
        )
      }
    />
  );
}
