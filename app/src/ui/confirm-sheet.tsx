import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from './banner';
import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';

const OUTCOME_SHOWN_MS = 900;

interface ConfirmSheetProps {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  busy?: boolean;
  disabled?: boolean;
  error?: string | null;
  /** Shown in the button's place before the sheet closes itself, so that a second tap cannot land on the screen behind. */
  outcome?: ReactNode;
  onConfirm: () => unknown;
  onClose: () => void;
  /** What must be filled in first, such as a reason. */
  children?: ReactNode;
}

export function ConfirmSheet(props: ConfirmSheetProps): ReactNode {
  const { message, confirmLabel, cancelLabel, danger, busy, disabled, error, outcome } = props;
  const { title, onConfirm, onClose, children } = props;
  const { t } = useTranslation('ui');
  const isDone = !!outcome;
  const closeItself = useEffectEvent(onClose);
  useEffect(() => {
    if (!isDone) return undefined;
    const timer = setTimeout(() => closeItself(), OUTCOME_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [isDone]);

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Banner tone="danger" message={error} />
          {outcome || (
            <Button
              label={confirmLabel}
              variant={danger ? 'danger' : 'primary'}
              busy={busy}
              disabled={disabled}
              onPress={onConfirm}
            />
          )}
          <Button label={cancelLabel ?? t('notNow')} variant="quiet" disabled={isDone} onPress={onClose} />
        </>
      }
    >
      {!!message && <Text color="muted">{message}</Text>}
      {children}
    </Sheet>
  );
}
