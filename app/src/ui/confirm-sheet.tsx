import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from './banner';
import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';

interface ConfirmSheetProps {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  busy?: boolean;
  disabled?: boolean;
  error?: string | null;
  onConfirm: () => unknown;
  onClose: () => void;
  /** What must be filled in first, such as a reason. */
  children?: ReactNode;
}

export function ConfirmSheet(props: ConfirmSheetProps): ReactNode {
  const { message, confirmLabel, cancelLabel, danger, busy, disabled, error, onConfirm, children, ...sheet } =
    props;
  const { t } = useTranslation('ui');
  return (
    <Sheet
      {...sheet}
      footer={
        <>
          <Banner tone="danger" message={error} />
          <Button
            label={confirmLabel}
            variant={danger ? 'danger' : 'primary'}
            busy={busy}
            disabled={disabled}
            onPress={onConfirm}
          />
          <Button label={cancelLabel ?? t('notNow')} variant="quiet" onPress={sheet.onClose} />
        </>
      }
    >
      {!!message && <Text color="muted">{message}</Text>}
      {children}
    </Sheet>
  );
}
